import { FILTER_NAMES, getFilterLabel } from './filters.js';

/**
 * The inverse of `parseSearchQuery`: returns a text such as "Class 10 CBSE Maths sharma". Use it for
 * the new `q` after a chip is removed.
 */
export const formatSearchQuery = ({ filters, words = [] }) =>
  [
    ...FILTER_NAMES.filter((name) => filters[name]).map((name) =>
      getFilterLabel(name, filters[name]),
    ),
    ...words,
  ].join(' ');
