import { getDistanceKm } from '@chalklane/common/geo';
import { getThumbnailUrl } from '../uploads/service.js';
import { listStoredCards } from './indexQueries.js';

/** Adds to a stored card, in place, its cover's URL and its distance from `center` to the metre. */
export const completeCard = (context, card, center) => {
  card.coverUrl = card.coverId && getThumbnailUrl(context, card.coverId);
  if (center) card.distanceKm = Math.round(getDistanceKm(center, card) * 1000) / 1000;
  return card;
};

/** In a search by fee period, a card shows the plan that matched instead of its cheapest one. */
export const showFeePlan = (card, { fee }, planAmount) =>
  fee.period ? { ...card, feeFrom: planAmount, feePeriod: fee.period } : card;

/** Returns the cards of the published listings among `ids`, in that order. `center` is optional. */
export const listListingCards = async (context, ids, center) =>
  (await listStoredCards(context.db, ids)).map(({ card }) => completeCard(context, card, center));
