import { CATEGORIES } from '@chalklane/common/catalogue';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, MaxFontScale, Row, Text, Touchable } from '../../../components/ui';
import { radius, spacing, useColors } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const LARGE_TILE_COUNT = 2;

const CategoryTile = ({ category: { key, label, description, icon }, isLarge, onSelect }) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onSelect(key)}
      style={[
        styles.tile,
        isLarge ? styles.large : styles.small,
        { backgroundColor: colors[`${key}Tint`] },
      ]}
    >
      {isLarge && <Icon name={icon} size={84} color={key} style={styles.watermark} />}
      <View style={[styles.iconDisc, { backgroundColor: colors[key] }]}>
        <Icon name={icon} color="onPrimary" />
      </View>
      <Column style={styles.texts}>
        <Text
          variant={isLarge ? 'bodyStrong' : 'smallStrong'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </Text>
        {isLarge && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
};

export const CategoryTiles = ({ onSelect }) => (
  <MaxFontScale value={maxFontScales.grid}>
    <Column gap="sm">
      <Row align="stretch">
        {CATEGORIES.slice(0, LARGE_TILE_COUNT).map((category) => (
          <CategoryTile key={category.key} category={category} isLarge onSelect={onSelect} />
        ))}
      </Row>
      <Row align="stretch">
        {CATEGORIES.slice(LARGE_TILE_COUNT).map((category) => (
          <CategoryTile key={category.key} category={category} onSelect={onSelect} />
        ))}
      </Row>
    </Column>
  </MaxFontScale>
);

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
  texts: { maxWidth: '100%' },
  large: { padding: spacing.md },
  small: { alignItems: 'center', paddingVertical: spacing.md },
  iconDisc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  watermark: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.md,
    opacity: 0.12,
    transform: [{ rotate: '12deg' }],
  },
});
