import {
  CATEGORIES,
  getBoardLabel,
  getCategoryLabel,
  getExamLabel,
  getGenderLabel,
  getMediumLabel,
  getModeLabel,
  getSubcategoryLabel,
  pickEntries,
} from '../catalogue.js';
import { createLabelLookup } from '../catalogue/entries.js';
import { formatGrades } from '../listings/format.js';

/** The catalogue groups that people search for as a whole ("dance classes"): the `group` filter. */
export const SUBJECT_GROUPS = pickEntries(
  CATEGORIES.flatMap(({ key, groups }) => groups.map((group) => ({ ...group, category: key }))),
  ['music', 'dance', 'art', 'sports', 'martial-arts'],
);

/** In reading order: "Class 10 CBSE Maths". */
const LABEL_FORMATTERS = {
  grade: formatGrades,
  board: getBoardLabel,
  exam: getExamLabel,
  subcategory: getSubcategoryLabel,
  group: createLabelLookup(SUBJECT_GROUPS),
  category: getCategoryLabel,
  medium: (key) => `${getMediumLabel(key)} medium`,
  mode: getModeLabel,
  gender: (key) => `${getGenderLabel(key)} tutor`,
  freeDemo: () => 'Free demo',
  verified: () => 'Verified',
};

/** The search parameters that a typed query can set. */
export const FILTER_NAMES = Object.keys(LABEL_FORMATTERS);

/** Returns the text of a filter's chip, such as "Class 10" for `('grade', 10)`. */
export const getFilterLabel = (name, value) => LABEL_FORMATTERS[name](value);
