import { MIN_COMPARED_LISTINGS } from '@chalklane/common/compare';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Screen, ScrollBody, Toolbar } from '../../../components/layout';
import { hasUsableData, QueryStatus } from '../../../components/layout/QueryView';
import { ListingCover } from '../../../components/listings/ListingCover';
import { Button, EmptyState, Icon, Text, Touchable } from '../../../components/ui';
import { usePublicListings } from '../../../hooks/publicListings';
import { useOpenEnquiry } from '../../../hooks/signedInRoutes';
import { useComparison } from '../../../hooks/useComparison';
import { useAddDistance } from '../../../hooks/useSearchPoint';
import { createStyles, radius, spacing, TOUCH_TARGET } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';
import { Columns, CompareTable } from './CompareTable';

const ColumnHeader = ({ listing }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { toggleCompared } = useComparison();
  const { id, name, category, coverUrl } = listing;
  return (
    <>
      <Touchable onPress={() => navigation.push('ListingDetail', { listingId: id })}>
        <ListingCover name={name} category={category} photoUrl={coverUrl} style={styles.cover} />
        <Text
          variant="smallStrong"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScales.grid}
          style={styles.name}
        >
          {name}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Remove ${name}`}
        onPress={() => toggleCompared(listing)}
        style={styles.removeTarget}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </>
  );
};

const Comparison = ({ listings }) => {
  const { comparedListings } = useComparison();
  const openEnquiry = useOpenEnquiry();
  const renderEnquireButton = ({ id, name }, index) => (
    <Button
      title="Enquire"
      aria-label={`Enquire at ${name}`}
      size="small"
      onPress={() => openEnquiry(id, comparedListings[index].searchSummary)}
    />
  );
  return (
    <Screen
      title="Compare"
      footer={<Columns listings={listings} renderCell={renderEnquireButton} />}
    >
      <Toolbar>
        <Columns listings={listings} renderCell={(listing) => <ColumnHeader listing={listing} />} />
      </Toolbar>
      <ScrollBody>
        <CompareTable listings={listings} />
      </ScrollBody>
    </Screen>
  );
};

/** The state of the first listing that can't be shown yet, or any more. */
const UnloadedListing = ({ listing, query }) => {
  const { toggleCompared } = useComparison();
  if (query.error?.status !== 404) return <QueryStatus query={query} />;
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="muted"
      title="No longer listed"
      message={`${listing.name} has been taken off Chalklane.`}
      action={{ title: 'Remove from the comparison', onPress: () => toggleCompared(listing) }}
    />
  );
};

export const CompareScreen = ({ navigation }) => {
  const { comparedListings } = useComparison();
  const queries = usePublicListings(comparedListings.map(({ id }) => id));
  const addDistance = useAddDistance();
  const unloadedIndex = queries.findIndex((query) => !hasUsableData(query));

  if (comparedListings.length < MIN_COMPARED_LISTINGS) {
    return (
      <Screen title="Compare">
        <EmptyState
          icon="git-compare-outline"
          title="Pick two or three"
          message="Tick “Compare” on the listings that you’d like to see side by side."
          action={{ title: 'Choose listings', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (unloadedIndex >= 0) {
    return (
      <Screen title="Compare">
        <UnloadedListing listing={comparedListings[unloadedIndex]} query={queries[unloadedIndex]} />
      </Screen>
    );
  }
  return <Comparison listings={queries.map(({ data }) => addDistance(data))} />;
};

const useStyles = createStyles((colors) => ({
  cover: { height: 60, borderRadius: radius.control },
  name: { paddingTop: spacing.xs, paddingLeft: spacing.sm },
  removeTarget: {
    position: 'absolute',
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: spacing.xs,
    alignItems: 'flex-end',
  },
  removeDisc: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.card },
}));
