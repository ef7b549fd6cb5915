import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { useUnreadCounts } from '../hooks/notifications';
import { createStyles, radius, spacing } from '../styles/theme';

/** Tabs grow from the width of their labels, so five of them fit at 320 points without clipping. */
export const TabBar = ({ tabs, state, navigation, insets }) => {
  const styles = useStyles();
  const { threadCount } = useUnreadCounts();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon, isInbox }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        const unreadCount = isInbox ? threadCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View>
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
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
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: -4, left: 30 },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
