import { DAY_MS } from '@chalklane/common/durations';
import { getHolidaysOptions } from '../hooks/classCalendar';
import { OWN_LISTINGS_OPTIONS } from '../hooks/listings';
import { getPromotionOptions } from '../hooks/promotion';
import { createPagedOptions } from '../hooks/queryHelpers';
import { getSentUpdatesOptions } from '../hooks/updates';
import { getVerificationStateOptions } from '../hooks/verification';
import { getInsightsOptions, getTrendsOptions } from './attendanceCache';

/** Caches the queries of `listing` that seldom change, each at most once a day. */
const prefetchDailyQueries = async (queryClient, { id, published }, hasSeveralListings) => {
  const isOutdated = ({ queryKey }) =>
    Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > DAY_MS;
  const queries = [
    getHolidaysOptions(id),
    getVerificationStateOptions(id),
    published && getPromotionOptions(id),
    hasSeveralListings && getTrendsOptions(id),
  ].filter(Boolean);
  const sentUpdatesOptions = createPagedOptions(getSentUpdatesOptions(id));

  await Promise.all(queries.filter(isOutdated).map((options) => queryClient.query(options)));
  if (isOutdated(sentUpdatesOptions)) await queryClient.infiniteQuery(sentUpdatesOptions);
};

/** Caches the provider's listings, and the screens that show one listing at a time. */
export const prefetchListingData = async (queryClient) => {
  const { items: listings } = await queryClient.query(OWN_LISTINGS_OPTIONS);
  const hasSeveralListings = listings.length > 1;
  for (const listing of listings) {
    if (hasSeveralListings) await queryClient.query(getInsightsOptions(listing.id));
    await prefetchDailyQueries(queryClient, listing, hasSeveralListings);
  }
};
