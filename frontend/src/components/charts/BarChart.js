import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Column, Row, Text } from '../ui';

const PLOT_HEIGHT = 88;

/**
 * A small chart of up to about eight `bars`, each `{label, value, valueLabel}`, scaled to `maxValue`
 * or to the largest value. A null value draws an empty slot.
 */
export const BarChart = ({ title, bars, maxValue, tone = 'primary' }) => {
  const colors = useColors();
  const scaleMax = maxValue ?? Math.max(1, ...bars.map(({ value }) => value));
  const description = bars.map(({ label, valueLabel }) => `${label}: ${valueLabel}`).join(', ');
  return (
    <Row accessible role="img" aria-label={`${title}. ${description}`} align="flex-end" gap="xs">
      {bars.map(({ label, value, valueLabel }) => (
        <Column key={label} fill gap="xs" align="center">
          <Text
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.grid}
          >
            {valueLabel}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: (value / scaleMax) * PLOT_HEIGHT,
                backgroundColor: value ? colors[tone] : colors.divider,
              },
            ]}
          />
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.grid}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { width: '60%', maxWidth: 32, minHeight: 3, borderRadius: spacing.xs },
});
