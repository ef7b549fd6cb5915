import { correctSpelling } from './spelling.js';
import { AMBIGUOUS_PHRASES, GENERIC_WORDS, PHRASES, STOP_WORDS } from './vocabulary.js';
import { splitWords } from './words.js';

const MAX_PHRASE_LENGTH = Math.max(...[...PHRASES.keys()].map((text) => text.split(' ').length));

const findLongestPhrase = (words, startIndex) => {
  for (let length = Math.min(MAX_PHRASE_LENGTH, words.length - startIndex); length > 0; length--) {
    const phrase = PHRASES.get(words.slice(startIndex, startIndex + length).join(' '));
    if (phrase) return { phrase, length };
  }
  return { phrase: null, length: 1 };
};

/** Splits `words` into the Phrases that they hold and the other words, less the stop words. */
const matchPhrases = (words) => {
  const phrases = [];
  const otherWords = [];
  let index = 0;
  while (index < words.length) {
    const { phrase, length } = findLongestPhrase(words, index);
    if (phrase) phrases.push(phrase);
    else if (!STOP_WORDS.has(words[index])) otherWords.push(words[index]);
    index += length;
  }
  return { phrases, otherWords };
};

/** Returns the Phrases of `words` after correcting typos, or null if any word stays unexplained. */
const matchWholeQuery = (words) => {
  const { phrases, otherWords } = matchPhrases(words.map(correctSpelling));
  const ambiguousPhrases = otherWords
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => AMBIGUOUS_PHRASES.get(word));
  if (phrases.length === 0 || ambiguousPhrases.includes(undefined)) return null;
  return [...phrases, ...ambiguousPhrases];
};

/** The first value of each filter wins. A subject replaces the category: "guitar tuition". */
const toFilters = (phrases) => {
  const hasSubject = phrases.some(({ name }) => name === 'subcategory' || name === 'group');
  const hasSubcategory = phrases.some(({ name }) => name === 'subcategory');
  const filters = {};
  for (const { name, value } of phrases) {
    if ((name === 'category' && hasSubject) || (name === 'group' && hasSubcategory)) continue;
    filters[name] ??= value;
  }
  return filters;
};

/**
 * Reads a typed search: "10th cbse maths sharma" gives the filters `{grade: 10, board: 'cbse',
 * subcategory: 'mathematics'}` and the words `['sharma']`, which are matched against names.
 * Typos are corrected only if that explains the whole text, so "Little Stars" is not Statistics.
 *
 * Send the typed text itself as `q`, since the server also looks for it among providers' names.
 * @returns {{filters: object, words: string[]}} `filters` has the names of the search parameters
 */
export const parseSearchQuery = (text) => {
  const words = splitWords(text);
  const wholeQueryPhrases = matchWholeQuery(words);
  if (wholeQueryPhrases) return { filters: toFilters(wholeQueryPhrases), words: [] };
  const { phrases, otherWords } = matchPhrases(words);
  return { filters: toFilters(phrases), words: otherWords };
};
