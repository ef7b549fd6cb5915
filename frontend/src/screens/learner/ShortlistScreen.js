import { formatCount } from '@chalklane/common/text';
import { Screen } from '../../components/layout';
import { CompareBar } from '../../components/listings/CompareBar';
import { ListingCard } from '../../components/listings/ListingCard';
import { List } from '../../components/lists/List';
import { useShortlist } from '../../hooks/shortlist';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useAddDistance } from '../../hooks/useSearchPoint';

const describeShortlist = (listingCount) =>
  listingCount > 1 ? `${formatCount(listingCount, 'listing')} · tick 2 or 3 to compare` : undefined;

export const ShortlistScreen = ({ navigation }) => {
  const shortlistQuery = useShortlist();
  useRefetchOnFocus('shortlist');
  const addDistance = useAddDistance();
  const listings = shortlistQuery.data?.items.map(addDistance);
  return (
    <Screen title="Shortlist" subtitle={describeShortlist(listings?.length)}>
      <List
        query={shortlistQuery}
        items={listings}
        empty={{
          icon: 'heart-outline',
          title: 'Nothing shortlisted yet',
          message:
            'Tap the heart on a tutor or a class to keep it here, then compare your favourites.',
          action: { title: 'Find classes', onPress: () => navigation.navigate('Home') },
        }}
        renderItem={({ item }) => <ListingCard listing={item} />}
      />
      <CompareBar />
    </Screen>
  );
};
