import { useQueries, useQuery } from '@tanstack/react-query';
import * as listingsApi from '../api/listings';

const getListingOptions = (listingId) => ({
  queryKey: ['listings', 'public', listingId],
  queryFn: () => listingsApi.getListing(listingId),
});

export const usePublicListing = (listingId) => useQuery(getListingOptions(listingId));

/** Returns one query for each of `listingIds`. */
export const usePublicListings = (listingIds) =>
  useQueries({ queries: listingIds.map(getListingOptions) });
