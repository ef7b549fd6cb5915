import { Column, Row } from './Layout';
import { Button } from './Button';
import { Text } from './Text';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';

/** A titled part of a screen. `action` is `{title, onPress}`. */
export const Section = ({ title, action, children }) => (
  <Column gap="md">
    <Row justify="space-between">
      <Text role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
