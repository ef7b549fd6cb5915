/** A facet is one value of one filter, such as board=cbse. A set of them is stored as a bit string. */
import {
  BOARDS,
  CATEGORIES,
  EXAMS,
  GENDERS,
  GRADES,
  MEDIUMS,
  MODES,
  SUBCATEGORIES,
} from '@chalklane/common/catalogue';
import { SUBJECT_GROUPS } from '@chalklane/common/search/filters';

const listKeys = (entries) => entries.map(({ key }) => key);

/** The filters that one and the same offering must satisfy. */
const OFFERING_FACET_VALUES = {
  subcategory: listKeys(SUBCATEGORIES),
  group: listKeys(SUBJECT_GROUPS),
  grade: GRADES,
  board: listKeys(BOARDS),
  exam: listKeys(EXAMS),
  medium: listKeys(MEDIUMS),
};

export const FACET_VALUES = {
  category: listKeys(CATEGORIES),
  mode: listKeys(MODES),
  gender: listKeys(GENDERS),
  freeDemo: [true],
  verified: [true],
  ...OFFERING_FACET_VALUES,
};

const bitIndexes = new Map(
  Object.entries(FACET_VALUES)
    .flatMap(([name, values]) => values.map((value) => `${name}=${value}`))
    .map((facet, index) => [facet, index]),
);

export const getFacetIndex = (name, value) => bitIndexes.get(`${name}=${value}`);

export const isOfferingFilter = (name) => name in OFFERING_FACET_VALUES;

/**
 * Encodes the union of `valueSets`, such as `{grade: [9, 10], board: 'cbse'}`, as a PostgreSQL bit
 * string in hexadecimal. Values that no search can ask for are left out.
 */
export const encodeFacets = (...valueSets) => {
  const bytes = Buffer.alloc(Math.ceil(bitIndexes.size / 8));
  for (const [name, values] of valueSets.flatMap(Object.entries)) {
    for (const value of Array.isArray(values) ? values : [values]) {
      const index = getFacetIndex(name, value);
      if (index !== undefined) bytes[Math.floor(index / 8)] |= 1 << (index % 8);
    }
  }
  return `x${bytes.toString('hex')}`;
};
