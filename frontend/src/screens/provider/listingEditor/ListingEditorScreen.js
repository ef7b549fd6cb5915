import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { Screen } from '../../../components/layout';
import { Spinner } from '../../../components/ui';
import { useNewListingId } from '../../../hooks/listings';
import { Editor } from './Editor';
import { ListingLoader } from './ListingLoader';

/** Without a `listingId`, it resumes the draft that never reached the server, or else starts one. */
export const ListingEditorScreen = ({ navigation, route }) => {
  const listingId = route.params?.listingId;
  const { value: newListingId, setValue: setNewListingId, isLoaded } = useNewListingId();

  useEffect(() => {
    if (listingId || !isLoaded) return;
    if (newListingId) navigation.setParams({ listingId: newListingId });
    else setNewListingId(randomUUID());
  }, [listingId, isLoaded, newListingId, setNewListingId, navigation]);

  if (!listingId) {
    return (
      <Screen title="New listing">
        <Spinner />
      </Screen>
    );
  }
  return (
    <ListingLoader key={listingId} title="Listing" listingId={listingId}>
      {(listing) => <Editor listingId={listingId} listing={listing} />}
    </ListingLoader>
  );
};
