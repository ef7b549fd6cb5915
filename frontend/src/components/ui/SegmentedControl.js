import { View } from 'react-native';
import { createStyles, getShadow, radius, spacing, TOUCH_TARGET } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between two or three views. Each of `options` is `{value, label, icon?}`. */
export const SegmentedControl = ({ options, value, onChange, style }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text
              variant="smallStrong"
              color={color}
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.control + 2,
    backgroundColor: colors.mutedTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.card, ...getShadow(colors) },
}));
