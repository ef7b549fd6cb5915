import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../styles/theme';
import { Icon, Text } from '../ui';

const PIN_SIZE = 40;

/** The padding below the icon puts its tip at the centre of the marker. */
export const PinMarker = () => (
  <Icon name="location" size={PIN_SIZE} color="primary" style={useStyles().pin} />
);

export const SearchPointMarker = () => {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
};

export const PriceMarker = ({ price, isSelected }) => {
  const styles = useStyles();
  return (
    <View style={[styles.price, isSelected && styles.selectedPrice]}>
      <Text
        variant="captionStrong"
        color={isSelected ? 'background' : 'text'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {price}
      </Text>
    </View>
  );
};

export const ClusterMarker = ({ count }) => (
  <View style={useStyles().cluster}>
    <Text variant="smallStrong" color="onPrimary" numberOfLines={1} allowFontScaling={false}>
      {count > 999 ? '999+' : count}
    </Text>
  </View>
);

const useStyles = createStyles((colors) => ({
  pin: { lineHeight: PIN_SIZE, paddingBottom: PIN_SIZE - spacing.xs },
  halo: { padding: 5, borderRadius: radius.round, backgroundColor: colors.tuitionTint },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.tuition,
  },
  price: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selectedPrice: { borderColor: colors.text, backgroundColor: colors.text },
  cluster: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
