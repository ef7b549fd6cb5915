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
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </ScrollView>
    <Column gap="sm" style={styles.buttons}>
      <Button
        title={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button title={cancelLabel} variant="outline" onPress={onCancel} />
    </Column>
  </Overlay>
);

const styles = StyleSheet.create({
  dialog: { margin: spacing.xl, maxHeight: '85%', borderRadius: radius.sheet },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  buttons: { padding: spacing.xl, paddingTop: spacing.lg },
});
