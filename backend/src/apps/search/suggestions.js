import { MAX_RADIUS_KM } from '@chalklane/common/schemas/search';
import { splitWords } from '@chalklane/common/search/words';
import { toCard } from './cards.js';
import { createAlternative, createCriteria } from './criteria.js';
import { findMatches } from './pageQueries.js';

const SUGGESTION_COUNT = 5;

/** Returns the cards of the nearest listings whose names have words that start like those of `q`. */
export const suggestListings = async (context, { q, lat, lng }) => {
  const words = splitWords(q);
  if (words.length === 0) return [];
  const criteria = {
    ...createCriteria({ lat, lng, radius: MAX_RADIUS_KM, sort: 'distance' }),
    alternatives: [createAlternative({}, words)],
  };
  const matches = await findMatches(context, criteria, { limit: SUGGESTION_COUNT });
  return matches.map((match) => toCard(context, match, criteria.center));
};
