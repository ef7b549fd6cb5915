/**
 * A listing is indexed under several terms, and a search reads the narrowest one that all its
 * matches have: `*` (every listing), `c:` category, `s:` subject, `w:` the start of a word of the
 * name, or `n:` the whole name.
 */
import { SUBJECT_GROUPS } from '@chalklane/common/search/filters';
import { KNOWN_WORDS } from '@chalklane/common/search/vocabulary';

export const UNIVERSAL_TERM = '*';
export const WORD_PREFIX_LENGTH = 3;

const toWordTerm = (word) => `w:${[...word].slice(0, WORD_PREFIX_LENGTH).join('')}`;

const toNameTerm = (words) => `n:${words.join(' ')}`;

/** True for a name such as "The Dance Academy", which reads as a search for a subject. */
export const isGenericName = (words) => words.every((word) => KNOWN_WORDS.has(word));

export const listTerms = ({ category, subjects, nameWords }) => [
  UNIVERSAL_TERM,
  `c:${category}`,
  ...subjects.map((subject) => `s:${subject}`),
  ...new Set(nameWords.map(toWordTerm)),
  ...(isGenericName(nameWords) ? [toNameTerm(nameWords)] : []),
];

/** Prefers a word outside the vocabulary, which fewer names share, and then the longest. */
const pickRarestWord = (words) => {
  const indexedWords = words.filter((word) => [...word].length >= WORD_PREFIX_LENGTH);
  return (indexedWords.length > 0 ? indexedWords : words).toSorted(
    (first, second) =>
      KNOWN_WORDS.has(first) - KNOWN_WORDS.has(second) || second.length - first.length,
  )[0];
};

/** @param {Alternative} alternative */
export const pickTerm = ({ filters, words, nameMatch }) => {
  if (nameMatch === 'wholeName') return toNameTerm(words);
  if (nameMatch) return toWordTerm(pickRarestWord(words));
  if (filters.subcategory) return `s:${filters.subcategory}`;
  const category =
    filters.category ?? SUBJECT_GROUPS.find(({ key }) => key === filters.group)?.category;
  return category ? `c:${category}` : UNIVERSAL_TERM;
};
