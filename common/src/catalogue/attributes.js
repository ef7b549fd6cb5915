/** The fixed choices of a listing's other fields. */
import { createLabelLookup } from './entries.js';

export const LISTING_TYPES = [
  { key: 'tutor', label: 'Tutor', icon: 'person-outline' },
  { key: 'institute', label: 'Institute', icon: 'business-outline' },
  { key: 'center', label: 'Centre', icon: 'storefront-outline' },
];

export const MODES = [
  { key: 'at_center', label: 'At centre', icon: 'storefront-outline' },
  { key: 'home_visit', label: 'Home visit', icon: 'home-outline' },
  { key: 'online', label: 'Online', icon: 'laptop-outline' },
];

export const FEE_PERIODS = [
  { key: 'session', label: 'Per session', shortLabel: 'Session' },
  { key: 'month', label: 'Per month', shortLabel: 'Month' },
  { key: 'term', label: 'Per term', shortLabel: 'Term' },
  { key: 'course', label: 'Per course', shortLabel: 'Course' },
];

export const CLASS_FORMATS = [
  { key: 'one_to_one', label: 'One-to-one', icon: 'person-outline' },
  { key: 'group', label: 'Group', icon: 'people-outline' },
];

export const AGE_GROUPS = [
  { key: 'toddlers', label: 'Under 5' },
  { key: 'children', label: 'Ages 5–12' },
  { key: 'teens', label: 'Teens' },
  { key: 'adults', label: 'Adults' },
  { key: 'seniors', label: 'Seniors' },
];

export const GENDERS = [
  { key: 'female', label: 'Female' },
  { key: 'male', label: 'Male' },
  { key: 'other', label: 'Other' },
];

export const getListingTypeLabel = createLabelLookup(LISTING_TYPES);
export const getModeLabel = createLabelLookup(MODES);
export const getFeePeriodLabel = createLabelLookup(FEE_PERIODS);
export const getClassFormatLabel = createLabelLookup(CLASS_FORMATS);
export const getAgeGroupLabel = createLabelLookup(AGE_GROUPS);
export const getGenderLabel = createLabelLookup(GENDERS);
