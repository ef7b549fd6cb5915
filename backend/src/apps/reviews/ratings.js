import { STAR_VALUES } from '@chalklane/common/reviews';
import { setListingRating } from '../listings/service.js';
import * as queries from './queries.js';

/** Computes the mean, the count and the count of each star value from the stored reviews. */
export const summarizeRatings = async ({ db }, listingId) => {
  const rows = await queries.countReviewsByStars(db, listingId);
  const ratingCount = rows.reduce((sum, { count }) => sum + count, 0);
  const starTotal = rows.reduce((sum, { stars, count }) => sum + stars * count, 0);
  return {
    ratingAvg: ratingCount === 0 ? null : starTotal / ratingCount,
    ratingCount,
    starCounts: STAR_VALUES.toReversed().map((stars) => ({
      stars,
      count: rows.find((row) => row.stars === stars)?.count ?? 0,
    })),
  };
};

/** The caller must hold the listing's lock, so that no concurrent review is left out of the mean. */
export const recomputeRating = async (context, listingId) => {
  const { ratingAvg, ratingCount } = await summarizeRatings(context, listingId);
  await setListingRating(context, listingId, { ratingAvg, ratingCount });
};
