import { getSubcategory } from '../catalogue.js';
import { getFilterLabel } from './filters.js';
import { formatSearchQuery } from './formatQuery.js';
import { parseSearchQuery } from './parseQuery.js';
import { PHRASES, STOP_WORDS } from './vocabulary.js';
import { splitWords } from './words.js';

const MAX_SUGGESTION_COUNT = 6;
const MAX_COMPLETED_WORD_COUNT = 3;
const MIN_ALIAS_PREFIX_LENGTH = 3;

const phrases = [...PHRASES.values()].map((phrase) => ({
  ...phrase,
  isLabel: phrase.text === splitWords(getFilterLabel(phrase.name, phrase.value)).join(' '),
}));

/** Returns one Phrase per filter value: an exact match, then labels, then aliases and later words. */
const listCompletions = (prefix) => {
  const matches = [
    ...phrases.filter(({ text }) => text === prefix),
    ...phrases.filter(({ text, isLabel }) => isLabel && text.startsWith(prefix)),
  ];
  if (prefix.length >= MIN_ALIAS_PREFIX_LENGTH) {
    matches.push(
      ...phrases.filter(({ text }) => text.startsWith(prefix)),
      ...phrases.filter(({ text, isLabel }) => isLabel && text.includes(` ${prefix}`)),
    );
  }
  return [...new Map(matches.map((phrase) => [`${phrase.name}:${phrase.value}`, phrase])).values()];
};

/** Returns the texts that complete the longest possible run of words at the end of `words`. */
const completeLastWords = (words) => {
  for (let count = Math.min(MAX_COMPLETED_WORD_COUNT, words.length); count > 0; count--) {
    const prefix = words.slice(-count).join(' ');
    if (words.length > 1 && STOP_WORDS.has(prefix)) return [];
    const completions = listCompletions(prefix);
    if (completions.length > 0) {
      return completions.map(({ text }) => [...words.slice(0, -count), text].join(' '));
    }
  }
  return [];
};

/** False for a class, board or exam beside a subject that has none, as in "NEET Guitar". */
const isPlausible = ({ subcategory, group, grade, board, exam }) => {
  if (!grade && !board && !exam) return true;
  if (!subcategory) return !group;
  const { categories } = getSubcategory(subcategory);
  return categories.includes('tuition') || categories.includes('language');
};

/**
 * Completes a partly typed search from the catalogue: "10th cbse ma" gives "Class 10 CBSE Maths".
 * @returns {{text: string, filters: object}[]} best first; `text` is both the label and the `q`
 */
export const suggestSearches = (text) => {
  const suggestions = new Map();
  for (const candidate of [text, ...completeLastWords(splitWords(text))]) {
    const { filters, words } = parseSearchQuery(candidate);
    const suggestedText = formatSearchQuery({ filters });
    if (suggestedText && words.length === 0 && isPlausible(filters)) {
      suggestions.set(suggestedText, { text: suggestedText, filters });
    }
  }
  return [...suggestions.values()].slice(0, MAX_SUGGESTION_COUNT);
};
