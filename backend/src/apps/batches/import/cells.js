/** What a cell's text looks like, before it is known which column it belongs to. */

const PLACEHOLDER =
  /^(?:[\p{P}0 ]*|#?n[/.]?a\.?|nan|nil|null|none|no(?: phone| number)?|not available)$/iu;

const MIN_TYPED_PHONE_DIGITS = 5;

// The zero of the Arabic, Urdu, nine Indic, Thai and full-width digits. Each is followed by 1 to 9.
const ZERO_CODES = [...'٠۰०০੦૦୦௦౦೦൦๐０'].map((zero) => zero.codePointAt(0));

/** True for an empty cell and for what people type in place of a value: "-", "N/A", "nil". */
export const isBlank = (text = '') => PLACEHOLDER.test(text);

export const hasLetters = (text) => /\p{L}/u.test(text);

export const isPlainText = (text = '') =>
  hasLetters(text) && !/[\p{N}@]/u.test(text) && !isBlank(text);

export const countDigits = (text) => text.match(/\p{Nd}/gu)?.length ?? 0;

/** True for what was meant as a phone number, valid or not. */
export const isPhoneLike = (text) =>
  countDigits(text) >= MIN_TYPED_PHONE_DIGITS && !text.includes('@');

export const toAsciiDigits = (text) =>
  text.replace(/\p{Nd}/gu, (digit) => {
    const code = digit.codePointAt(0);
    const zeroCode = ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
    return zeroCode ? String(code - zeroCode) : digit;
  });
