import { listDates, shiftDate } from '@chalklane/common/dates';
import { summarizeListing } from '@chalklane/common/listings/format';
import { PROMOTION_DAY_COUNT } from '@chalklane/common/schemas/promotion';
import { getToday } from '../../platform/clock.js';
import { getEditableListing } from '../listings/service.js';
import * as queries from './queries.js';

const buildShareText = (listing) =>
  [
    listing.name,
    summarizeListing(listing),
    listing.locality,
    `See fees and timings: ${listing.publicUrl}`,
  ]
    .filter(Boolean)
    .join('\n');

/** Returns the link and the recent figures of a listing that `user` owns. */
export const getPromotion = async (context, user, listingId) => {
  const listing = await getEditableListing(context, user, listingId);
  const to = getToday(context, listing.timeZone);
  const from = shiftDate(to, 1 - PROMOTION_DAY_COUNT);
  const views = await queries.listDailyViews(context.db, listingId, { from, to });
  return {
    publicUrl: listing.publicUrl,
    shareText: buildShareText(listing),
    ...(await queries.countActivity(context.db, listing, { from, to })),
    viewCount: views.reduce((sum, { viewCount }) => sum + viewCount, 0),
    dailyViews: listDates(from, to).map(
      (date) => views.find((view) => view.date === date) ?? { date, viewCount: 0 },
    ),
  };
};
