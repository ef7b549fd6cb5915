import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../ui';

/** A control's label above it, and its error or hint below it. */
export const Field = ({ label, isOptional, hint, error, counter, children }) => (
  <Column gap="xs">
    <Row justify="space-between">
      <Text variant="smallStrong">
        {label}
        {isOptional && (
          <Text variant="small" color="muted">
            {' '}
            (optional)
          </Text>
        )}
      </Text>
      {counter && (
        <Text variant="caption" color="muted" style={styles.counter}>
          {counter}
        </Text>
      )}
    </Row>
    {children}
    {error && (
      <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
        <Icon name="alert-circle" size={18} color="danger" />
        <Text variant="small" color="danger">
          {error}
        </Text>
      </Row>
    )}
    {!error && Boolean(hint) && (
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    )}
  </Column>
);

const styles = StyleSheet.create({ counter: { flexShrink: 0 } });
