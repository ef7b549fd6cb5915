import { distance } from 'fastest-levenshtein';
import { KNOWN_WORDS } from './vocabulary.js';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_LENGTH_FOR_TRANSPOSITION = 4;

const knownWordsByInitial = new Map();
for (const word of KNOWN_WORDS) {
  knownWordsByInitial.set(word[0], [...(knownWordsByInitial.get(word[0]) ?? []), word]);
}

const findTransposition = (word) => {
  if (word.length < MIN_LENGTH_FOR_TRANSPOSITION) return undefined;
  for (let index = 1; index < word.length - 1; index += 1) {
    const candidate = word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
    if (KNOWN_WORDS.has(candidate)) return candidate;
  }
  return undefined;
};

const findWithinEdits = (word, maxEditCount, minLength) => {
  if (word.length < minLength) return undefined;
  return knownWordsByInitial
    .get(word[0])
    ?.find(
      (candidate) =>
        Math.abs(candidate.length - word.length) <= maxEditCount &&
        distance(word, candidate) <= maxEditCount,
    );
};

/** Returns the known word that `word` misspells, or `word`. The first letter must be right. */
export const correctSpelling = (word) => {
  if (KNOWN_WORDS.has(word) || /\d/.test(word)) return word;
  return (
    findTransposition(word) ??
    findWithinEdits(word, 1, MIN_LENGTH_FOR_ONE_EDIT) ??
    findWithinEdits(word, 2, MIN_LENGTH_FOR_TWO_EDITS) ??
    word
  );
};
