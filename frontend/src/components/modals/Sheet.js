import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { KeyboardScrollView } from '../layout/KeyboardScrollView';
import { Column, IconButton, Row, Text } from '../ui';
import { Overlay } from './Overlay';

/** A bottom sheet, open while it is mounted. `isTall` keeps it at full height, for search results. */
export const Sheet = ({ title, onClose, footer, isTall, isPadded = true, children }) => {
  const insets = useSafeAreaInsets();
  const insetStyle = { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom };
  return (
    <Overlay
      label={title}
      justify="flex-end"
      onClose={onClose}
      style={[styles.sheet, insetStyle, isTall && styles.tall]}
    >
      <Row justify="space-between" style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <KeyboardScrollView contentContainerStyle={[styles.content, isPadded && styles.padded]}>
        {children}
      </KeyboardScrollView>
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  tall: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
});
