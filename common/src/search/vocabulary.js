/**
 * @typedef {object} Phrase One way to name a filter value.
 * @property {string} text words from `splitWords`, joined by spaces
 * @property {string} name the filter
 * @property {string | number | boolean} value
 */
import { BOARDS, CATEGORIES, EXAMS, GRADES, MEDIUMS, SUBCATEGORIES } from '../catalogue.js';
import { getFilterLabel, SUBJECT_GROUPS } from './filters.js';
import { splitWords } from './words.js';

const ORDINALS = splitWords('1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th 11th 12th');
const ROMAN_NUMERALS = splitWords('i ii iii iv v vi vii viii ix x xi xii');
const ORDINAL_WORDS = splitWords(
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
);
const GRADE_NOUNS = ['class', 'grade', 'std', 'standard'];
const GRADE_ALIASES = {
  11: ['plus one', 'plus 1', '1st puc', 'first puc'],
  12: ['plus two', 'plus 2', '2nd puc', 'second puc'],
};
const GROUP_ALIASES = {
  dance: ['dancing'],
  art: ['art', 'arts', 'arts and crafts'],
  sports: ['sport'],
};

/** Words that never narrow a search. */
export const STOP_WORDS = new Set(
  splitWords(`
    a affordable an and around at best by cheap child children class classes coach coaches coaching
    course courses daughter find for good i in kid kids learn lesson lessons looking me my near
    nearby need of private son teacher teachers the to top trainer trainers training tutor tutoring
    tutors want with`),
);

/** Words that are ignored in "dance academy", but are part of the name in "Sharma Academy". */
export const GENERIC_WORDS = new Set(
  splitWords(`
    academy adults all beginner beginners board center centers centre centres club entrance exam
    exams foundation institute institutes prep preparation school schools student students studio
    subject subjects syllabus tutorial tutorials`),
);

const definePhrases = (name, value, texts) =>
  texts.map((text) => ({ text: splitWords(text).join(' '), name, value }));

const defineFilterPhrases = (name, value, aliases = []) =>
  definePhrases(name, value, [getFilterLabel(name, value), ...aliases]);

const defineCataloguePhrases = (name, entries) =>
  entries.flatMap(({ key, aliases }) => defineFilterPhrases(name, key, [key, ...aliases]));

const listNumerals = (grade) => [`${grade}`, ROMAN_NUMERALS[grade - 1], ORDINAL_WORDS[grade - 1]];

const defineGradePhrases = (grade) => {
  const numerals = [ORDINALS[grade - 1], ...listNumerals(grade)];
  return defineFilterPhrases('grade', grade, [
    ORDINALS[grade - 1],
    ...(GRADE_ALIASES[grade] ?? []),
    ...GRADE_NOUNS.flatMap((noun) => [
      `${noun}${grade}`,
      ...numerals.flatMap((numeral) => [`${noun} ${numeral}`, `${numeral} ${noun}`]),
    ]),
  ]);
};

/** Maps each text to its first Phrase. */
const indexPhrases = (phrases) => {
  const phrasesByText = new Map();
  for (const phrase of phrases) {
    if (!phrasesByText.has(phrase.text)) phrasesByText.set(phrase.text, phrase);
  }
  return phrasesByText;
};

/** @type {Map<string, Phrase>} in the order in which they are suggested */
export const PHRASES = indexPhrases([
  ...defineCataloguePhrases('subcategory', SUBCATEGORIES),
  ...SUBJECT_GROUPS.flatMap(({ key }) => defineFilterPhrases('group', key, GROUP_ALIASES[key])),
  ...defineCataloguePhrases('category', CATEGORIES),
  ...defineCataloguePhrases('board', BOARDS),
  ...defineCataloguePhrases('exam', EXAMS),
  ...GRADES.flatMap(defineGradePhrases),
  ...MEDIUMS.flatMap(({ key }) => defineFilterPhrases('medium', key)),
  ...defineFilterPhrases('mode', 'home_visit', ['at home', 'home tutor', 'home tutors']),
  ...defineFilterPhrases('mode', 'at_center', ['at center', 'offline']),
  ...defineFilterPhrases('mode', 'online'),
  ...defineFilterPhrases('gender', 'female', ['female', 'lady']),
  ...defineFilterPhrases('gender', 'male', ['male']),
  ...defineFilterPhrases('freeDemo', true, ['free trial', 'demo']),
  ...defineFilterPhrases('verified', true, ['certified']),
]);

/** Single words that name a filter only beside another one, as in "maths 10" or "home tuition". */
export const AMBIGUOUS_PHRASES = indexPhrases([
  ...GRADES.flatMap((grade) => definePhrases('grade', grade, listNumerals(grade))),
  ...definePhrases('mode', 'home_visit', ['home']),
]);

const PHRASE_WORDS = new Set([...PHRASES.keys()].flatMap((text) => text.split(' ')));

/** Every word that the parser knows. Any other is a misspelling or part of a provider's name. */
export const KNOWN_WORDS = new Set([...PHRASE_WORDS, ...STOP_WORDS, ...GENERIC_WORDS]);
