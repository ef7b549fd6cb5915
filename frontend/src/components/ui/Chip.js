import { ScrollView, View } from 'react-native';
import { createStyles, radius, spacing, TOUCH_TARGET } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill inside a full-height touch target. Pass `role` "radio" or "checkbox" for a choice. */
export const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  ...props
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant={isSelected ? 'smallStrong' : 'small'} color={color} numberOfLines={2}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

/** Lays chips out over as many lines as they need. */
export const ChipGroup = (props) => <View style={useStyles().group} {...props} />;

/** One line of chips that scrolls sideways, edge to edge. Render it directly in a Screen. */
export const ChipBar = ({ children }) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
};

/** A ChipBar that selects one of `options`, each `{value, label, count?}`. */
export const FilterChips = ({ options, value, onChange }) => (
  <ChipBar>
    {options.map((option) => (
      <Chip
        key={option.label}
        role="radio"
        label={option.count ? `${option.label} · ${option.count}` : option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipBar>
);

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
