import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { createStyles, radius, spacing } from '../styles/theme';

/** Tabs grow from the width of their labels, so five of them fit at 320 points without clipping. */
export const TabBar = ({ tabs, state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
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
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
