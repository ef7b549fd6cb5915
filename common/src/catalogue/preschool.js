import { defineEntries } from './entries.js';

const EARLY_YEARS = defineEntries({
  playgroup: ['Playgroup', 'play group', 'pre nursery', 'toddler programme'],
  nursery: ['Nursery', 'pre kg'],
  kindergarten: ['Kindergarten', 'lkg', 'ukg', 'kg', 'pre primary'],
  montessori: ['Montessori'],
});

const SCHOOL_YEARS = defineEntries({
  'primary-school': ['Primary school', 'elementary school'],
  'middle-school': ['Middle school'],
  'secondary-school': ['Secondary school', 'high school'],
  'senior-secondary': ['Senior secondary', 'higher secondary', 'k-12', 'k12'],
});

const CARE = defineEntries({
  daycare: ['Day care', 'creche', 'child care'],
  'after-school': ['After-school care', 'after school'],
  'special-education': ['Special education', 'special needs'],
});

export const PRESCHOOL_GROUPS = [
  { key: 'early-years', label: 'Early years', subcategories: EARLY_YEARS },
  { key: 'school-years', label: 'Classes 1 to 12', subcategories: SCHOOL_YEARS },
  { key: 'care', label: 'Care and support', subcategories: CARE },
];
