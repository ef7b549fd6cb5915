import { View } from 'react-native';
import { createStyles, radius, spacing, useColors } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A status label. Wrap it in a Row so that it keeps its own width. */
export const Badge = ({ label, icon, tone = 'primary' }) => {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
};

/** An unread count. It renders nothing for zero. */
export const CountBadge = ({ count, style }) => {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={maxFontScales.grid}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.sheet,
  },
  count: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
