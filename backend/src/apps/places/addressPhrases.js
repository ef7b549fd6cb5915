import { joinKey, splitWords } from './placeKeys.js';

/**
 * @typedef {object} Phrase Consecutive words of an address that may name a place.
 * @property {string} key
 * @property {string} text its words, joined without changes of spelling
 * @property {number} start the index of its first word in the address
 * @property {number} end the index after its last word
 * @property {number} weight 0 to 1: how likely it is to name the place of the address
 * @property {boolean} isPostcode
 * @property {boolean} isLast true if the address ends with it
 */

const MAX_PHRASE_WORDS = 4;
const MAX_SEGMENTS = 12;
const MAX_SEGMENT_WORDS = 16;

const WEIGHTS = { wholeSegment: 1, qualified: 0.85, segmentEnd: 0.7, inner: 0.45, street: 0.25 };
const LANDMARK_FACTOR = 0.7;
const GENERIC_NAME_FACTOR = 0.7;
const DECAY_PER_SEGMENT = 0.03;

/** The data lacks these postcodes, but their formats tell the country. */
const POSTCODE_FORMATS = {
  GB: /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[ABD-HJLNP-UW-Z]{2}\b(?=\D*$)/,
  CA: /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b(?=\D*$)/,
};

const createWordSet = (text) => new Set(text.split(/\s+/));

const STREET_WORDS = createWordSet(`road street st marg avenue ave highway expressway lane drive dr
  boulevard blvd way salai sarani bypass flyover main link`);

/** Words that come before a street's name, as in "Rue de Lyon". */
const STREET_PREFIXES = createWordSet('rue boulevard avenue avenida calle rua via jalan jl');

const LANDMARK_WORDS = createWordSet('near opposite opp behind beside next off above');

/** Words that can be added to a place's name without naming another place. */
const QUALIFIERS =
  createWordSet(`east west north south e w central block phase stage sector extension
  post po village grama gam city town district dist area pin pincode code cbd`);

const GENERIC_WORDS = new Set([
  ...STREET_WORDS,
  ...LANDMARK_WORDS,
  ...QUALIFIERS,
  ...createWordSet(`the and of at in to no new old upper lower first second third ground floor level
    shop plot flat house home unit suite building tower towers complex mall plaza market bazar bazaar
    hotel hospital school college bank temple church park garden gardens colony nagar layout cross
    circle square chowk centre center station railway metro bus stand gate office industrial estate
    national high place corner court airport lake hill hills`),
]);

const isNumber = (word) => /^\d/.test(word);

const isQualifier = (word) => isNumber(word) || QUALIFIERS.has(word) || LANDMARK_WORDS.has(word);

const isDistinctive = (word) => word.length > 1 && !isNumber(word) && !GENERIC_WORDS.has(word);

// Short words after a name are usually its state, as in "Sydney NSW 2000".
const isSuffix = (word) => isQualifier(word) || word.length <= 3;

const isPlaceName = (words, isWholeSegment) => {
  if (words.length === 2 && words[0] === 'sector' && isNumber(words[1])) return true;
  // "Park Street" and "New Town" are places, although each of their words is generic.
  if (isWholeSegment && words.length > 1 && !words.some(isNumber)) return true;
  return words.some(isDistinctive);
};

const getNameWeight = (wordsBefore, wordsAfter) => {
  if (wordsBefore.length === 0 && wordsAfter.every(isNumber)) return WEIGHTS.wholeSegment;
  // "Mysore Road" leads to Mysore, and is somewhere else.
  if (wordsAfter.slice(0, 2).some((word) => STREET_WORDS.has(word))) return WEIGHTS.street;
  if (STREET_PREFIXES.has(wordsBefore.find((word) => !isNumber(word)))) return WEIGHTS.street;
  if (!wordsAfter.every(isSuffix)) return WEIGHTS.inner;
  return wordsBefore.every(isQualifier) ? WEIGHTS.qualified : WEIGHTS.segmentEnd;
};

/** A five-digit number at the start of "10115 Main Street" is a house number. */
const isPostcodeAt = (words, index) =>
  /^\d{6}$/.test(words[index]) ||
  (/^\d{5}$/.test(words[index]) && (index > 0 || words.every(isNumber)));

function* listSegmentPhrases(words) {
  for (let start = 0; start < words.length; start += 1) {
    if (isPostcodeAt(words, start)) {
      yield { start, end: start + 1, weight: 1, isPostcode: true };
      continue;
    }
    const wordsBefore = words.slice(0, start);
    const landmarkFactor = LANDMARK_WORDS.has(words[0]) ? LANDMARK_FACTOR : 1;
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_PHRASE_WORDS); end += 1) {
      const nameWords = words.slice(start, end);
      if (!isPlaceName(nameWords, nameWords.length === words.length)) continue;
      const nameFactor = nameWords.every((word) => GENERIC_WORDS.has(word))
        ? GENERIC_NAME_FACTOR
        : 1;
      const weight = landmarkFactor * nameFactor * getNameWeight(wordsBefore, words.slice(end));
      yield { start, end, weight, isPostcode: false };
    }
  }
}

/** The end of an address names its place, so a very long one loses its beginning. */
const splitSegments = (address) =>
  Object.values(POSTCODE_FORMATS)
    .reduce((text, format) => text.replace(format, ','), address)
    .replace(/\b([1-9]\d\d) (\d{3})(?=\W*(india\W*)?$)/i, '$1$2')
    .split(/[,;\n/]| - /)
    .map((segment) => splitWords(segment).slice(-MAX_SEGMENT_WORDS))
    .filter((words) => words.length > 0)
    .slice(-MAX_SEGMENTS);

/** @returns {Phrase[]} */
export const listPhrases = (address) => {
  const segments = splitSegments(address);
  const wordCount = segments.flat().length;
  return segments.flatMap((words, segmentIndex) => {
    const offset = segments.slice(0, segmentIndex).flat().length;
    const decay = 1 - DECAY_PER_SEGMENT * (segments.length - 1 - segmentIndex);
    return Array.from(listSegmentPhrases(words), ({ start, end, weight, isPostcode }) => ({
      key: joinKey(words.slice(start, end)),
      text: words.slice(start, end).join(''),
      start: offset + start,
      end: offset + end,
      weight: weight * decay,
      isPostcode,
      isLast: offset + end === wordCount,
    }));
  });
};

/** Returns the country whose kind of postcode `address` has, or undefined. */
export const findPostcodeCountry = (address) =>
  Object.keys(POSTCODE_FORMATS).find((country) => POSTCODE_FORMATS[country].test(address));

export const arePhrasesOverlapping = (first, second) =>
  first.start < second.end && second.start < first.end;
