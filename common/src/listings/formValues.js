/**
 * Converts between a Listing and the editor's form values. The form holds `timings` and `offerings`
 * as groups, and may hold blank rows, which are dropped on the way out.
 */
import { getCategory, SKILL_LEVELS } from '../catalogue.js';
import { DEFAULT_COUNTRY, formatPhone, normalizePhone } from '../phone.js';
import { isDetailRelevant } from './details.js';
import { fillFeeTitles } from './feePlans.js';
import { expandTimingGroups, groupTimings } from './format.js';
import {
  expandOfferingGroups,
  groupOfferings,
  listAllOfferings,
  listOfferedSubjects,
} from './offerings.js';

/** `kind` is the key of one of tuition's catalogue groups. */
export const BLANK_OFFERING = {
  kind: 'school',
  subjects: [],
  gradeFrom: null,
  gradeTo: null,
  level: null,
  boards: [],
  mediums: [],
  exams: [],
};

export const BLANK_TIMING = { days: [], start: '16:00', end: '18:00', label: '' };

export const BLANK_FEE_PLAN = { title: '', amount: null, period: 'month' };

const BLANK_LISTING = {
  type: 'tutor',
  name: '',
  about: '',
  category: null,
  subcategories: [],
  offerings: [],
  modes: ['at_center'],
  experienceYears: 0,
  facilities: [],
  qualifications: '',
  freeDemo: false,
  classFormats: [],
  ageGroups: [],
  tutorGender: null,
  travelKm: null,
  contactPhone: null,
  address: '',
  addressPrivate: true,
  lat: null,
  lng: null,
  locality: null,
  locationApproximate: false,
  country: DEFAULT_COUNTRY,
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
  timings: [],
  feePlans: [],
  photos: [],
};

const CONDITIONAL_FIELDS = ['modes', 'classFormats', 'ageGroups', 'tutorGender', 'travelKm'];

const getOfferingKind = ({ subjects, gradeFrom, boards, level, exams }) => {
  if (gradeFrom !== null || boards.length > 0) return 'school';
  if (exams.length > 0) return 'exams';
  if (level) return SKILL_LEVELS.some(({ key }) => key === level) ? 'career' : 'college';
  return getCategory('tuition').groups.find(({ subcategories }) =>
    subcategories.some(({ key }) => key === subjects[0]),
  ).key;
};

const ensureOneRow = (rows, blankRow) => (rows.length > 0 ? rows : [blankRow]);

const toOfferingGroups = (listing) => {
  if (listing.category !== 'tuition') return groupOfferings(listing.offerings);
  const groups = groupOfferings(listAllOfferings(listing));
  return ensureOneRow(
    groups.map((group) => ({ kind: getOfferingKind(group), ...group })),
    BLANK_OFFERING,
  );
};

/** Without a `listing`, returns the values of an empty form. */
export const toFormValues = (listing = BLANK_LISTING) => ({
  ...Object.fromEntries(Object.keys(BLANK_LISTING).map((field) => [field, listing[field]])),
  experienceYears: listing.experienceYears || null,
  contactPhone: listing.contactPhone ? formatPhone(listing.contactPhone) : '',
  offerings: toOfferingGroups(listing),
  timings: ensureOneRow(groupTimings(listing.timings), BLANK_TIMING),
  feePlans: ensureOneRow(
    listing.feePlans.map(({ title, amount, period }) => ({ title, amount, period })),
    BLANK_FEE_PLAN,
  ),
});

/** The form keeps a detail that it no longer shows, but neither validates nor saves it. */
export const resetHiddenFields = (values) => {
  const hiddenFields = CONDITIONAL_FIELDS.filter((field) => !isDetailRelevant(values, field));
  return {
    ...values,
    ...Object.fromEntries(hiddenFields.map((field) => [field, BLANK_LISTING[field]])),
  };
};

/** Returns the Listing's editable fields. `values` need not be valid, so a preview can use it too. */
export const toListingFields = (values) => {
  const offerings = expandOfferingGroups(values.offerings);
  const subcategories =
    values.category === 'tuition' ? listOfferedSubjects(offerings) : values.subcategories;
  return {
    ...resetHiddenFields(values),
    name: values.name.trim(),
    address: values.address.trim(),
    experienceYears: values.experienceYears || 0,
    contactPhone: normalizePhone(values.contactPhone, values.country),
    subcategories,
    offerings: offerings.filter(({ subject }) => subcategories.includes(subject)),
    timings: expandTimingGroups(values.timings),
    feePlans: fillFeeTitles(values.feePlans.filter(({ amount }) => Number.isInteger(amount))),
  };
};
