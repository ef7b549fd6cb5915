import { getToday } from '@chalklane/backend/platform/clock';
import { listDates, shiftDate } from '@chalklane/common/dates';
import { PROMOTION_DAY_COUNT } from '@chalklane/common/schemas/promotion';
import { createRandom } from '../random.js';

/** Adds slowly rising daily views to the listings of the demo tutor and institute. */
export const seedRecords = async (context, { tutorListing, instituteListings }) => {
  const random = createRandom('promotion');
  const views = [tutorListing, ...instituteListings].flatMap((listing) => {
    const today = getToday(context, listing.timeZone);
    const typicalCount = listing === tutorListing ? 6 : 14;
    return listDates(shiftDate(today, 1 - PROMOTION_DAY_COUNT), today).map((date, dayIndex) => ({
      listingId: listing.id,
      date,
      viewCount: random.getInteger(1, typicalCount) + Math.floor(dayIndex / 6),
    }));
  });
  await context.db('listingViews').insert(views);
};
