import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** Says why there is nothing to show and what to do next. Each action is a Button's props. */
export const EmptyState = ({ icon, tone, title, message, action, secondaryAction }) => (
  <Column gap="lg" align="center" justify="center" style={styles.container}>
    <IconCircle name={icon} tone={tone} size={80} />
    <Column gap="xs">
      <Text variant="subheading" align="center">
        {title}
      </Text>
      <Text variant="small" color="muted" align="center">
        {message}
      </Text>
    </Column>
    <Column gap="xs">
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
});
