// Latin accents only: the combining marks of Indic scripts are vowels, and are kept.
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES_AND_JOINERS = /['’]|\u200c|\u200d/g;
const DOT_BETWEEN_INITIALS = /\b([a-z])\.(?=[a-z]\b)/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Splits `text`, in any script, into lower-case words: "R.K. Iyer’s Café" is rk, iyers, cafe. */
export const splitWords = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(APOSTROPHES_AND_JOINERS, '')
    .replace(DOT_BETWEEN_INITIALS, '$1')
    .replaceAll('c++', 'cpp')
    .match(WORD) ?? [];
