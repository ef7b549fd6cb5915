import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { IconCircle, Row, Text, Touchable } from '../ui';

/** A row of labelled icons. Each of `shortcuts` is `{label, icon, tone, onPress}`; falsy ones are skipped. */
export const ShortcutBar = ({ shortcuts }) => (
  <Row align="flex-start" gap="xs">
    {shortcuts.filter(Boolean).map(({ label, icon, tone, onPress }) => (
      <Touchable key={label} onPress={onPress} style={styles.shortcut}>
        <IconCircle name={icon} tone={tone} />
        <Text variant="captionStrong" align="center" maxFontSizeMultiplier={maxFontScales.compact}>
          {label}
        </Text>
      </Touchable>
    ))}
  </Row>
);

const styles = StyleSheet.create({ shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs } });
