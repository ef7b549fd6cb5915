import { MAX_RADIUS_KM } from '@chalklane/common/schemas/search';
import { toCard } from './cards.js';
import { createCriteria } from './criteria.js';

const NEIGHBOUR_COUNT = 15;

/** Gives a fee range that names no currency the one that most of the nearest listings use. */
export const addDefaultCurrency = async (context, query, findMatches) => {
  const { lat, lng, currency, feeMin, feeMax } = query;
  if (currency || (feeMin === undefined && feeMax === undefined)) return query;
  const criteria = createCriteria({ lat, lng, radius: MAX_RADIUS_KM, sort: 'distance' });
  const neighbours = await findMatches(context, criteria, { limit: NEIGHBOUR_COUNT });
  const currencies = neighbours.map((match) => toCard(context, match).currency);
  const countUses = (code) => currencies.filter((other) => other === code).length;
  const [mostUsed] = currencies.toSorted((first, second) => countUses(second) - countUses(first));
  return { ...query, currency: mostUsed };
};
