import { useQueries, useQuery } from '@tanstack/react-query';
import * as listingsApi from '../api/listings';

/** A listing that is gone also leaves the lists that still show its card. */
const fetchListing = async (queryClient, listingId) => {
  try {
    return await listingsApi.getListing(listingId);
  } catch (error) {
    if (error.status === 404) {
      for (const root of ['search', 'shortlist'])
        queryClient.invalidateQueries({ queryKey: [root] });
    }
    throw error;
  }
};

const getListingOptions = (listingId) => ({
  queryKey: ['listings', 'public', listingId],
  queryFn: ({ client }) => fetchListing(client, listingId),
});

export const usePublicListing = (listingId) => useQuery(getListingOptions(listingId));

/** Returns one query for each of `listingIds`. */
export const usePublicListings = (listingIds) =>
  useQueries({ queries: listingIds.map(getListingOptions) });
