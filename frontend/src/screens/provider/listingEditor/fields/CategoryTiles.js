import { CATEGORIES } from '@chalklane/common/catalogue';
import { Field } from '../../../../components/forms';
import { Card, Column, Icon, IconCircle, MaxFontScale, Row, Text } from '../../../../components/ui';
import { createStyles, spacing } from '../../../../styles/theme';
import { maxFontScales } from '../../../../styles/typography';

/** The five categories as radio cards. The first, tuition, spans the full width. */
export const CategoryTiles = ({ value, onChange }) => {
  const styles = useStyles();
  return (
    <Field label="Category">
      <MaxFontScale value={maxFontScales.compact}>
        <Row role="radiogroup" aria-label="Category" wrap align="stretch">
          {CATEGORIES.map(({ key, label, description, icon }, index) => {
            const isSelected = key === value;
            const isWide = index === 0;
            return (
              <Card
                key={key}
                role="radio"
                aria-checked={isSelected}
                isPadded={false}
                onPress={() => onChange(key)}
                style={[styles.tile, isWide && styles.wideTile, isSelected && styles.selectedTile]}
              >
                <IconCircle name={icon} tone={key} />
                <Column fill={isWide}>
                  <Text variant="bodyStrong">{label}</Text>
                  <Text variant="caption" color="muted">
                    {description}
                  </Text>
                </Column>
                {isSelected && (
                  <Icon
                    name="checkmark-circle"
                    size={22}
                    color="primary"
                    style={styles.checkmark}
                  />
                )}
              </Card>
            );
          })}
        </Row>
      </MaxFontScale>
    </Field>
  );
};

const useStyles = createStyles((colors) => ({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  wideTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selectedTile: { borderColor: colors.primary },
  checkmark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
