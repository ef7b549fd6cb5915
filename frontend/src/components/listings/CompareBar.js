import { MAX_COMPARED_LISTINGS, MIN_COMPARED_LISTINGS } from '@chalklane/common/compare';
import { useNavigation } from '@react-navigation/native';
import { useComparison } from '../../hooks/useComparison';
import { createStyles, spacing } from '../../styles/theme';
import { Button, Column, IconButton, Row, Text } from '../ui';

/** Shows the selection for Compare while there is one. Render it last in a Screen. */
export const CompareBar = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { comparedListings, clearComparison } = useComparison();
  if (comparedListings.length === 0) return null;

  const canCompare = comparedListings.length >= MIN_COMPARED_LISTINGS;
  return (
    <Row style={styles.bar}>
      <IconButton icon="close" label="Clear the comparison" onPress={clearComparison} />
      <Column fill style={styles.summary}>
        <Text variant="smallStrong">
          {comparedListings.length} of {MAX_COMPARED_LISTINGS} selected
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {canCompare ? comparedListings.map(({ name }) => name).join(', ') : 'Pick one more'}
        </Text>
      </Column>
      <Button
        title="Compare"
        size="small"
        disabled={!canCompare}
        onPress={() => navigation.navigate('Compare', undefined, { pop: true })}
      />
    </Row>
  );
};

const useStyles = createStyles((colors) => ({
  bar: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    backgroundColor: colors.primaryTint,
  },
  summary: { marginLeft: -spacing.sm },
}));
