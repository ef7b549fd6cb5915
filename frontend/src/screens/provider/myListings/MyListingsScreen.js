import { toFormValues, toListingFields } from '@chalklane/common/listings/formValues';
import { Screen } from '../../../components/layout';
import { List } from '../../../components/lists/List';
import { Fab } from '../../../components/ui';
import { useNewListingId, useOwnListings, useStoredEdits } from '../../../hooks/listings';
import { OwnListingCard } from './OwnListingCard';

/** Returns the draft that was started offline and has not reached the server, if there is one. */
const useLocalDraft = (listings) => {
  const id = useNewListingId().value;
  const edits = useStoredEdits(id).value;
  if (!edits || listings.some((listing) => listing.id === id)) return null;
  return { ...toListingFields({ ...toFormValues(), ...edits }), id, status: 'local' };
};

export const MyListingsScreen = ({ navigation }) => {
  const query = useOwnListings();
  const listings = query.data?.items ?? [];
  const localDraft = useLocalDraft(listings);
  const items = localDraft ? [...listings, localDraft] : listings;
  const startListing = () => navigation.navigate('ListingEditor');

  return (
    <Screen title="My listings">
      <List
        query={query}
        items={items}
        hasFab
        renderItem={({ item }) => <OwnListingCard listing={item} />}
        empty={{
          icon: 'storefront-outline',
          title: 'List your classes for free',
          message: 'It takes about three minutes, and we never charge a commission.',
          action: { title: 'Create a listing', onPress: startListing },
        }}
      />
      {items.length > 0 && <Fab label="Add a listing" onPress={startListing} />}
    </Screen>
  );
};
