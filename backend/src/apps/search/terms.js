/**
 * A listing is indexed under several terms, and a search reads the narrowest one that all its
 * matches have. Term 0 holds every listing. A positive term is a category or a subject. A negative
 * one is the hash of a word's start or of a whole name; a collision only adds rows to filter out.
 */
import { crc32 } from 'node:zlib';
import { SUBJECT_GROUPS } from '@chalklane/common/search/filters';
import { KNOWN_WORDS } from '@chalklane/common/search/vocabulary';
import { getFacetIndex } from './facets.js';

export const UNIVERSAL_TERM = 0;
const WORD_PREFIX_LENGTH = 3;

const toFacetTerm = (name, value) => getFacetIndex(name, value) + 1;

const toTextTerm = (text) => -1 - (crc32(text) % 2 ** 31);

const toWordTerm = (word) => toTextTerm([...word].slice(0, WORD_PREFIX_LENGTH).join(''));

const toNameTerm = (words) => toTextTerm(`=${words.join(' ')}`);

/** A shorter word has the term of that very word, not of the words that start with it. */
export const canMatchAsPrefix = (word) => [...word].length >= WORD_PREFIX_LENGTH;

/** True for a name such as "The Dance Academy", which reads as a search for a subject. */
export const isGenericName = (words) => words.every((word) => KNOWN_WORDS.has(word));

/** A subject that has left the catalogue has no term. */
export const listTerms = ({ category, subjects, nameWords }) => [
  ...new Set([
    UNIVERSAL_TERM,
    toFacetTerm('category', category),
    ...subjects.map((subject) => toFacetTerm('subcategory', subject)).filter(Number.isInteger),
    ...nameWords.map(toWordTerm),
    ...(isGenericName(nameWords) ? [toNameTerm(nameWords)] : []),
  ]),
];

/** Prefers a word outside the vocabulary, which fewer names share, and then the longest. */
const pickRarestWord = (words) =>
  words.toSorted(
    (first, second) =>
      canMatchAsPrefix(second) - canMatchAsPrefix(first) ||
      KNOWN_WORDS.has(first) - KNOWN_WORDS.has(second) ||
      second.length - first.length,
  )[0];

/**
 * @param {Alternative} alternative
 * @returns {{term: number, impliedFilter?: string}} with the filter that all of the term's rows pass
 */
export const pickTerm = ({ filters, words, nameMatch }) => {
  if (nameMatch === 'wholeName') return { term: toNameTerm(words) };
  if (nameMatch) return { term: toWordTerm(pickRarestWord(words)) };
  const impliedFilter = ['subcategory', 'category'].find((name) => filters[name]);
  if (impliedFilter) {
    return { term: toFacetTerm(impliedFilter, filters[impliedFilter]), impliedFilter };
  }
  const group = SUBJECT_GROUPS.find(({ key }) => key === filters.group);
  return { term: group ? toFacetTerm('category', group.category) : UNIVERSAL_TERM };
};
