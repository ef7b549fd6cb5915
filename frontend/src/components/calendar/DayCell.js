import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { formatDate } from '@chalklane/common/dates';
import { View } from 'react-native';
import { createStyles, radius, spacing, TOUCH_TARGET, useColors } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Icon, Text, Touchable } from '../ui';

const ICON_SIZE = 14;
const UNTINTED_STATUSES = ['none', 'upcoming'];

/**
 * A day with the icon of its `status`, a key of DAY_STATUSES. `heading` goes above the number.
 * Without `onSelect(date)` it is not a button.
 */
export const DayCell = ({ date, status, heading, isToday, isSelected, onSelect }) => {
  const styles = useStyles();
  const colors = useColors();
  const { label, tone, icon } = DAY_STATUSES[status];
  const description = [isToday && 'Today', formatDate(date), label, isSelected && 'selected']
    .filter(Boolean)
    .join(', ');
  const getColor = (color) => (isSelected ? 'onPrimary' : color);

  const content = (
    <View
      style={[
        styles.tile,
        !UNTINTED_STATUSES.includes(status) && { backgroundColor: colors[`${tone}Tint`] },
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {heading && (
        <Text
          variant="caption"
          color={getColor('muted')}
          maxFontSizeMultiplier={maxFontScales.grid}
        >
          {heading}
        </Text>
      )}
      <Text
        variant={status === 'none' && !isSelected ? 'small' : 'smallStrong'}
        color={getColor(status === 'none' ? 'muted' : 'text')}
        maxFontSizeMultiplier={maxFontScales.grid}
      >
        {Number(date.slice(8))}
      </Text>
      <View style={styles.iconSlot}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={getColor(tone)} />}
      </View>
    </View>
  );
  return onSelect ? (
    <Touchable aria-label={description} style={styles.target} onPress={() => onSelect(date)}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.target}>
      {content}
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  target: { alignSelf: 'stretch', padding: 2 },
  tile: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    paddingTop: 2,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  iconSlot: { height: ICON_SIZE + 2, justifyContent: 'center' },
}));
