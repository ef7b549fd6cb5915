import { formatCount } from '@chalklane/common/text';
import { ActivityIndicator } from 'react-native';
import { Chip, Row, Text } from '../../../components/ui';
import { createStyles, getShadow, radius, spacing, useColors } from '../../../styles/theme';

const describeStatus = ({ isPaused, data }) => {
  if (isPaused) return "You're offline";
  if (!data) return 'Searching…';
  if (data.total === 0) return 'Nothing here. Move the map or remove a filter.';
  return `${formatCount(data.total, 'result')} in view`;
};

export const MapStatus = ({ query }) => {
  const styles = useStyles();
  const colors = useColors();
  if (query.isError) {
    return (
      <Chip icon="refresh" label="Results didn’t load. Retry" onPress={() => query.refetch()} />
    );
  }
  return (
    <Row aria-live="polite" style={styles.pill}>
      {query.isFetching && <ActivityIndicator aria-label="Loading" color={colors.background} />}
      <Text variant="smallStrong" color="background" align="center">
        {describeStatus(query)}
      </Text>
    </Row>
  );
};

const useStyles = createStyles((colors) => ({
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    ...getShadow(colors),
  },
}));
