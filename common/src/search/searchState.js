/**
 * @typedef {object} SearchState What the app searches for: the search parameters without the point,
 *   including the filters that `q` names, and `words`, the rest of `q`. Unset filters are absent.
 */
import { getFeePeriodLabel } from '../catalogue.js';
import { formatMoney } from '../money.js';
import { searchQuerySchema } from '../schemas/search.js';
import { FILTER_NAMES, getFilterLabel } from './filters.js';
import { formatSearchQuery } from './formatQuery.js';
import { parseSearchQuery } from './parseQuery.js';

const SUBJECT_NAMES = ['category', 'group', 'subcategory'];
const TOPIC_NAMES = [...SUBJECT_NAMES, 'grade', 'board', 'exam', 'medium'];
const FEE_NAMES = ['feeMin', 'feeMax', 'feePeriod', 'currency'];
const PARAMETER_NAMES = ['q', 'radius', 'sort', ...FILTER_NAMES, ...FEE_NAMES];

/** Every filter as null, which is how a form holds an unset one. */
export const EMPTY_FILTERS = Object.fromEntries(
  [...FILTER_NAMES, ...FEE_NAMES].map((name) => [name, null]),
);

const MODE_PHRASES = { home_visit: 'at home', at_center: 'at your centre', online: 'online' };

const isSet = (value) => ![undefined, null, false, ''].includes(value);

const filterEntries = (object, isKept) =>
  Object.fromEntries(Object.entries(object).filter(([name, value]) => isKept(name, value)));

const omitNames = (object, names) => filterEntries(object, (name) => !names.includes(name));

/** Reads a SearchState from a route's text params. Invalid values, as in a mistyped link, are ignored. */
export const readSearchState = (routeParams = {}) => {
  const parameters = {};
  for (const name of PARAMETER_NAMES) {
    const schema = searchQuerySchema.shape[name];
    const value = schema.safeParse(routeParams[name]).data ?? schema.parse(undefined);
    if (isSet(value)) parameters[name] = value;
  }
  const { filters, words } = parseSearchQuery(parameters.q ?? '');
  const search = { ...filters, ...parameters, words };
  return search.currency ? search : omitNames(search, ['feeMin', 'feeMax']);
};

/**
 * The inverse of `readSearchState`: text params for a route or for the API. The typed `q` is kept
 * until one of its filters or its words change, and is then rewritten from what remains.
 */
export const toSearchParams = (search) => {
  const typed = parseSearchQuery(search.q ?? '');
  const remaining = {
    filters: filterEntries(typed.filters, (name, value) => search[name] === value),
    words: search.words,
  };
  const remainingText = formatSearchQuery(remaining);
  const parameters = {
    ...omitNames(search, Object.keys(remaining.filters)),
    q: remainingText === formatSearchQuery(typed) ? search.q : remainingText,
  };
  const setNames = PARAMETER_NAMES.filter((name) => isSet(parameters[name]));
  return Object.fromEntries(setNames.map((name) => [name, String(parameters[name])]));
};

/** Replaces the typed text. One that names a subject or a provider also replaces the chosen topic. */
export const replaceSearchText = (search, q) => {
  const { filters, words } = parseSearchQuery(q);
  const isNewTopic = words.length > 0 || SUBJECT_NAMES.some((name) => name in filters);
  const previousNames = Object.keys(parseSearchQuery(search.q ?? '').filters);
  const replacedNames = isNewTopic ? [...previousNames, ...TOPIC_NAMES] : previousNames;
  return { ...omitNames(search, replacedNames), ...filters, q, words };
};

export const clearSearchFilters = ({ radius, sort }) => ({ radius, sort, words: [] });

const formatFeeRange = ({ feeMin, feeMax, currency }) => {
  if (!isSet(feeMin)) return `Up to ${formatMoney(feeMax, currency)}`;
  if (!isSet(feeMax)) return `From ${formatMoney(feeMin, currency)}`;
  return `${formatMoney(feeMin, currency)} – ${formatMoney(feeMax, currency)}`;
};

const formatFeeFilter = (search) => {
  const { feeMin, feeMax, feePeriod } = search;
  if (!isSet(feeMin) && !isSet(feeMax)) return feePeriod && getFeePeriodLabel(feePeriod);
  return feePeriod ? `${formatFeeRange(search)} / ${feePeriod}` : formatFeeRange(search);
};

/** @returns {{label: string, searchWithout: SearchState}[]} one removable chip per active filter */
export const listSearchChips = (search) =>
  [
    ...FILTER_NAMES.filter((name) => isSet(search[name])).map((name) => ({
      label: getFilterLabel(name, search[name]),
      searchWithout: omitNames(search, [name]),
    })),
    {
      label: search.words.length > 0 && `“${search.words.join(' ')}”`,
      searchWithout: { ...search, words: [] },
    },
    { label: formatFeeFilter(search), searchWithout: omitNames(search, FEE_NAMES) },
  ].filter(({ label }) => label);

/** "Class 10 CBSE Maths, at home", to start an enquiry with; undefined for a broad search. */
export const summarizeSearch = ({ grade, board, exam, subcategory, mode }) => {
  if (!subcategory && !exam && !grade) return undefined;
  const topic = formatSearchQuery({ filters: { grade, board, exam, subcategory } });
  return mode ? `${topic}, ${MODE_PHRASES[mode]}` : topic;
};
