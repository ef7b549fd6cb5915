import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '../../styles/theme';
import { Button, Column, Text } from '../ui';
import { Overlay } from './Overlay';

/** Opened through `useConfirm`. */
export const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}) => (
  <Overlay label={title} justify="center" onClose={onCancel} style={styles.dialog}>
    <ScrollView contentContainerStyle={styles.content}>
      <Column gap="sm">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
      <Column gap="sm">
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button title={cancelLabel} variant="outline" onPress={onCancel} />
      </Column>
    </ScrollView>
  </Overlay>
);

const styles = StyleSheet.create({
  dialog: { margin: spacing.xl, maxHeight: '85%', borderRadius: radius.sheet },
  content: { gap: spacing.xl, padding: spacing.xl },
});
