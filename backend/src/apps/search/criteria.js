/**
 * @typedef {object} Criteria What a search asks for, independent of how listings are stored.
 * @property {{lat: number, lng: number}} center
 * @property {number} radiusKm
 * @property {'distance' | 'fee' | 'rating'} sort
 * @property {{min: number, max: number, period?: string, currency?: string}} fee
 * @property {Alternative[]} alternatives a listing must satisfy one of them
 *
 * @typedef {object} Alternative
 * @property {object} filters by the names of FILTER_NAMES
 * @property {string[]} words
 * @property {'prefixes' | 'wholeWords' | 'wholeName' | null} nameMatch how the name holds `words`
 * @property {Alternative} [excluded] its matches are left out, so that no listing matches twice
 */
import { MAX_AMOUNT } from '@chalklane/common/money';
import { FILTER_NAMES } from '@chalklane/common/search/filters';
import { parseSearchQuery } from '@chalklane/common/search/parseQuery';
import { splitWords } from '@chalklane/common/search/words';
import { canMatchAsPrefix, isGenericName } from './terms.js';

// Unicode decomposition can multiply a name's length, and an index row holds 2,704 bytes.
const MAX_NAME_TEXT_LENGTH = 240;

export const createAlternative = (filters, words) => {
  if (words.length === 0) return { filters, words, nameMatch: null };
  return { filters, words, nameMatch: words.some(canMatchAsPrefix) ? 'prefixes' : 'wholeWords' };
};

/** Returns the stored form of a name, which `listNamePatterns` matches. */
export const toNameText = (words) =>
  ` ${[...words.join(' ')].slice(0, MAX_NAME_TEXT_LENGTH).join('')} `;

/** Returns LIKE patterns. They need no escaping, since words hold letters and digits only. */
export const listNamePatterns = ({ words, nameMatch }) => {
  if (nameMatch === 'wholeName') return [toNameText(words)];
  return words.map((word) => (nameMatch === 'prefixes' ? `% ${word}%` : `% ${word} %`));
};

/**
 * Reads `text` in two ways: as filters plus other words, and as a provider's name. So "Sharma Maths
 * Academy" is found even if it teaches English alone. A text of known words only must be the whole
 * name, or "maths" would find that academy too.
 */
const listAlternatives = (filters, text) => {
  if (!text) return [createAlternative(filters, [])];
  const words = splitWords(text);
  const asName = isGenericName(words)
    ? { filters, words, nameMatch: 'wholeName' }
    : createAlternative(filters, words);
  if (words.length === 0) return [asName];

  const parsed = parseSearchQuery(text);
  const asFilters = createAlternative({ ...parsed.filters, ...filters }, parsed.words);
  if (Object.keys(parsed.filters).length === 0) return [asFilters];
  return [asFilters, { ...asName, excluded: asFilters }];
};

/** @returns {Criteria} for parameters that `searchQuerySchema` has parsed */
export const createCriteria = (query) => {
  const filters = {};
  for (const name of FILTER_NAMES) {
    if (query[name]) filters[name] = query[name];
  }
  return {
    center: { lat: query.lat, lng: query.lng },
    radiusKm: query.radius,
    sort: query.sort,
    fee: {
      min: query.feeMin ?? 0,
      max: query.feeMax ?? MAX_AMOUNT,
      period: query.feePeriod,
      currency: query.currency,
    },
    alternatives: listAlternatives(filters, query.q),
  };
};
