import { LEAD_STATUSES } from '@chalklane/common/leads/status';
import { MAX_STATUS_COUNT } from '@chalklane/common/schemas/leads';
import { View } from 'react-native';
import { LEAD_STATUS_BADGES } from '../../../components/leads/LeadStatusBadge';
import { Text, Touchable } from '../../../components/ui';
import { createStyles, spacing, TOUCH_TARGET } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const formatStatusCount = (count) => {
  if (count === undefined) return '–';
  return count < MAX_STATUS_COUNT ? `${count}` : `${MAX_STATUS_COUNT.toLocaleString('en-IN')}+`;
};

const listTabs = (counts) => [
  { label: 'All', count: counts && Object.values(counts).reduce((sum, count) => sum + count) },
  ...LEAD_STATUSES.map((status) => ({
    status,
    label: LEAD_STATUS_BADGES[status].label,
    count: counts?.[status],
  })),
];

/** Shows every status with its count at once. `value` is a status, or undefined for all of them. */
export const StatusTabs = ({ counts, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {listTabs(counts).map(({ status, label, count }) => {
        const isSelected = status === value;
        const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.grid };
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={count === undefined ? label : `${label}, ${formatStatusCount(count)}`}
            aria-selected={isSelected}
            onPress={() => onChange(status)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'} {...textProps}>
              {formatStatusCount(count)}
            </Text>
            <Text variant="caption" color={isSelected ? 'primary' : 'muted'} {...textProps}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minWidth: TOUCH_TARGET,
    paddingVertical: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.background,
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
