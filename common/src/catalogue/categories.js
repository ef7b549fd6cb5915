import { createLabelLookup } from './entries.js';
import { FITNESS_GROUPS } from './fitness.js';
import { HOBBY_GROUPS } from './hobby.js';
import { LANGUAGE_GROUPS } from './language.js';
import { PRESCHOOL_GROUPS } from './preschool.js';
import { TUITION_GROUPS } from './tuition.js';

const collectSubcategories = (parents) => [
  ...new Set(parents.flatMap((parent) => parent.subcategories)),
];

/** `key` is also the category's tone. `subcategories` holds the entries of all `groups`, once each. */
export const CATEGORIES = [
  {
    key: 'tuition',
    label: 'Tuition',
    description: 'School, college, exams and IT',
    icon: 'school-outline',
    aliases: ['tuitions', 'tution', 'education'],
    groups: TUITION_GROUPS,
  },
  {
    key: 'hobby',
    label: 'Hobbies',
    description: 'Music, dance, art and sports',
    icon: 'color-palette-outline',
    aliases: ['hobby'],
    groups: HOBBY_GROUPS,
  },
  {
    key: 'fitness',
    label: 'Fitness',
    description: 'Gym, yoga, Zumba and martial arts',
    icon: 'barbell-outline',
    aliases: ['exercise'],
    groups: FITNESS_GROUPS,
  },
  {
    key: 'language',
    label: 'Languages',
    description: 'English, foreign and Indian',
    icon: 'language-outline',
    aliases: ['language'],
    groups: LANGUAGE_GROUPS,
  },
  {
    key: 'preschool',
    label: 'Pre-schools',
    description: 'Play school, nursery to Class 12',
    icon: 'balloon-outline',
    aliases: ['preschool', 'pre school', 'play school', 'playschool'],
    groups: PRESCHOOL_GROUPS,
  },
].map((category) => ({ ...category, subcategories: collectSubcategories(category.groups) }));

/** Keys are unique. `categories` has two keys for a language that is also a school subject. */
export const SUBCATEGORIES = collectSubcategories(CATEGORIES).map((entry) => ({
  ...entry,
  categories: CATEGORIES.filter((category) => category.subcategories.includes(entry)).map(
    (category) => category.key,
  ),
}));

const subcategoriesByKey = new Map(SUBCATEGORIES.map((entry) => [entry.key, entry]));

export const getCategory = (key) => CATEGORIES.find((category) => category.key === key);

export const getSubcategory = (key) => subcategoriesByKey.get(key);

export const getCategoryLabel = createLabelLookup(CATEGORIES);

export const getSubcategoryLabel = createLabelLookup(SUBCATEGORIES);
