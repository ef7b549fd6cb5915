/** Stored keys are built with these functions, so a change here needs the places to be reloaded. */

const ABBREVIATIONS = new Map([
  ['cantt', 'cantonment'],
  ['ext', 'extension'],
  ['extn', 'extension'],
  ['ngr', 'nagar'],
  ['rd', 'road'],
  ['saint', 'st'],
  ['sec', 'sector'],
]);

export const removeDiacritics = (text) => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');

/** Splits `text` into lowercase words and numbers: "Sec-6, 5th Rd" is sector, 6, 5, road. */
export const splitWords = (text) => {
  const words = removeDiacritics(text)
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/['’]|(?<=\d)(st|nd|rd|th)\b/g, '')
    .match(/[\p{L}\p{M}]+|\d+/gu);
  return (words ?? []).map((word) => ABBREVIATIONS.get(word) ?? word);
};

/**
 * Joins `words` into a search key that ignores spaces and the usual differences between
 * transliterations: "Thiru Vanmiyoor" and "Tiruvanmiyur" have the same key.
 */
export const joinKey = (words) =>
  words
    .join('')
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replace(/([bdgjkt])h/g, '$1')
    .replace(/([a-z])\1+/g, '$1');

export const toPlaceKey = (text) => joinKey(splitWords(text));
