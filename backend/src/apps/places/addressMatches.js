import { distance as getEditDistance } from 'fastest-levenshtein';
import { splitWords, toPlaceKey } from './placeKeys.js';
import * as queries from './queries.js';

/**
 * @typedef {object} Match A place that a phrase of an address may name.
 * @property {object} place a row of `place_names`, with its region
 * @property {Phrase} phrase
 * @property {number} weight the phrase's weight, reduced for an inexact match
 */

const MIN_INEXACT_WEIGHT = 0.55;
const MAX_INEXACT_PHRASES = 12;
const MIN_PREFIX_LENGTH = 3;
const MIN_INEXACT_LENGTH = 4;
const MIN_TYPO_LENGTH = 6;

const QUALITIES = { exact: 1, variant: 0.9, inexact: 0.7, prefix: 0.6 };

/** Returns "Dwarka" for the key of "dwarka" and the place "Dwarka Sector 6", else undefined. */
const findLeadingPart = (key, { name }) =>
  Array.from(name.matchAll(/[ -]/g), ({ index }) => name.slice(0, index)).find(
    (part) => toPlaceKey(part) === key,
  );

const createMatch = (place, phrase, quality) => ({
  place,
  phrase,
  weight: phrase.weight * quality,
});

const matchExactly = (place, phrase) => {
  const isSpeltAlike = phrase.isPostcode || splitWords(place.name).join('') === phrase.text;
  return createMatch(place, phrase, isSpeltAlike ? QUALITIES.exact : QUALITIES.variant);
};

const matchInexactly = (place, phrase, isIncomplete) => {
  const { key, isLast } = phrase;
  if (place.key === key) return null;
  const isPrefix = place.key.startsWith(key);
  const leadingPart = isPrefix && findLeadingPart(key, place);
  if (leadingPart) {
    // An address in Dwarka is not labelled with a sector that it does not name.
    const name = place.precision === 'town' ? place.name : leadingPart;
    return createMatch({ ...place, name }, phrase, QUALITIES.inexact);
  }
  if (key.length >= MIN_TYPO_LENGTH && getEditDistance(key, place.key) === 1) {
    return createMatch(place, phrase, QUALITIES.inexact);
  }
  return isPrefix && isIncomplete && isLast ? createMatch(place, phrase, QUALITIES.prefix) : null;
};

/**
 * Finds the places that `phrases` name, in one query. `isIncomplete` allows for an unfinished last word.
 * @returns {Promise<Match[]>}
 */
export const listMatches = async (db, phrases, { country = null, isIncomplete = false }) => {
  const inexactPhrases = phrases
    .filter(({ key, weight, isPostcode, isLast }) => {
      const minLength = isIncomplete && isLast ? MIN_PREFIX_LENGTH : MIN_INEXACT_LENGTH;
      return !isPostcode && weight >= MIN_INEXACT_WEIGHT && key.length >= minLength;
    })
    // "Sector 45" is one edit from "Sector 46".
    .filter(({ key }) => !/\d/.test(key))
    .slice(-MAX_INEXACT_PHRASES);
  const places = await queries.listNamesByKeys(db, {
    keys: phrases.map(({ key }) => key),
    inexactKeys: inexactPhrases.map(({ key }) => key),
    country,
  });

  return places.flatMap((place) => [
    ...phrases.filter(({ key }) => key === place.key).map((phrase) => matchExactly(place, phrase)),
    ...inexactPhrases.map((phrase) => matchInexactly(place, phrase, isIncomplete)).filter(Boolean),
  ]);
};
