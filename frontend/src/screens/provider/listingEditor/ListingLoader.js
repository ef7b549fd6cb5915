import { useState } from 'react';
import { Screen } from '../../../components/layout';
import { hasUsableData, QueryStatus } from '../../../components/layout/QueryView';
import { useEditableListing, useNewListingId, useStoredEdits } from '../../../hooks/listings';

/**
 * Renders `children(listing)` once the stored edits are read and the listing is as fresh as the
 * connection allows. `listing` is undefined for a draft that the server has not seen.
 */
export const ListingLoader = ({ title, listingId, children }) => {
  const newListingId = useNewListingId();
  const storedEdits = useStoredEdits(listingId);
  const isNew = newListingId.value === listingId;
  const query = useEditableListing(listingId, { enabled: newListingId.isLoaded && !isNew });
  const hasListing = isNew || (hasUsableData(query) && !query.isFetching);

  // Latched, so that a later refetch does not unmount the form.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && hasListing && newListingId.isLoaded && storedEdits.isLoaded) setIsReady(true);

  if (isReady) return children(isNew ? undefined : query.data);
  return (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
};
