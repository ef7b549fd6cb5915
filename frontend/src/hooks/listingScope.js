import { getListingLabel } from '@chalklane/common/listings/labels';
import { useListingScope } from '../context/ListingScopeContext';
import { useBatches } from './batches';

/** Returns the batches' `query`, and the `batches` of the selected listing, or of all listings. */
export const useScopedBatches = () => {
  const { listingId } = useListingScope();
  const query = useBatches();
  const batches = (query.data?.items ?? []).filter(
    (batch) => !listingId || batch.listingId === listingId,
  );
  return { query, batches };
};

/** Returns `getListingCaption(listingId)`: the listing's label while several are shown, else null. */
export const useListingCaption = () => {
  const { listings, listingId: selectedId } = useListingScope();
  const showsSeveralListings = !selectedId && listings.length > 1;
  return (listingId) => {
    const listing = showsSeveralListings && listings.find(({ id }) => id === listingId);
    return listing ? getListingLabel(listing, listings) : null;
  };
};

/** Like `useListingCaption`, by the id of a batch. */
export const useBatchListingCaption = () => {
  const getListingCaption = useListingCaption();
  const { batches } = useScopedBatches();
  return (batchId) => getListingCaption(batches.find(({ id }) => id === batchId)?.listingId);
};
