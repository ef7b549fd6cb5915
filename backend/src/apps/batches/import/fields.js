/** Picks the texts of a student's name, phone and joining date out of each row of a sheet. */
import { countDigits, hasLetters, isBlank, isPlainText, toAsciiDigits } from './cells.js';
import { isWrittenDate } from './dates.js';

/**
 * @typedef {object} RowFields
 * @property {number} line
 * @property {string} nameText
 * @property {string} phoneText empty if the row has none
 * @property {string} dateText empty if the row has none
 * @property {string[]} [unusedTexts] words of a row without a header that were not taken as the name
 * @property {boolean} [isAboveHeader]
 */

const LIST_MARKER = /^(?:\d{1,4}[.):]? *[-–]?|[-–•*]) *(?=\p{L})/u;
const INLINE_DATE =
  /\b(\d{4}[/.-]\d\d?[/.-]\d\d?|\d\d?[/.-]\d\d?[/.-](?:20)?\d\d|\d\d?(?:st|nd|rd|th)?[ -](?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*,?[ -](?:20)?\d\d)\b/i;
const INLINE_PHONE = /(\(?\+?\d[\d ().-]{3,}\d)/;
const PHONE_LABEL = /\b(?:ph|phone|mob|mobile|tel|whatsapp)(?: no)?[.: ]*(?=[+(\d])/i;
const OUTER_PUNCTUATION = /^[ ,;:|/)–—-]+|[ ,;:|/(–—-]+$/g;
const MIN_TYPED_PHONE_DIGITS = 5;

const isPhoneLike = (text) => countDigits(text) >= MIN_TYPED_PHONE_DIGITS && !text.includes('@');

/** Splits a typed cell, such as "1. Diya Rao - 98450 12345", into its name, phone and date. */
const splitTypedCell = (text) => {
  if (!/[\p{L}\p{M}]{2}/u.test(text) || text.includes('@') || isWrittenDate(text)) return [text];
  return toAsciiDigits(text)
    .replace(LIST_MARKER, '')
    .replace(PHONE_LABEL, '')
    .split(INLINE_DATE)
    .flatMap((part) => (INLINE_DATE.test(part) ? part : part.split(INLINE_PHONE)))
    .map((part) => part.replace(OUTER_PUNCTUATION, ''));
};

const pickFieldsByContent = ({ line, cells }) => {
  const texts = cells.flatMap(splitTypedCell).filter((text) => !isBlank(text));
  const dateTexts = texts.filter(
    (text) => text.match(INLINE_DATE)?.[0] === text || isWrittenDate(text),
  );
  const otherTexts = texts.filter((text) => !dateTexts.includes(text));
  const [phoneText = ''] = otherTexts
    .filter(isPhoneLike)
    .sort((first, second) => countDigits(second) - countDigits(first));
  const wordTexts = otherTexts.filter((text) => hasLetters(text) && !isPhoneLike(text));
  const nameText = wordTexts.find(isPlainText) ?? wordTexts[0] ?? '';
  return {
    line,
    nameText,
    phoneText,
    dateText: dateTexts[0] ?? '',
    unusedTexts: [...wordTexts.filter((text) => text !== nameText), ...dateTexts.slice(1)],
  };
};

const pickFieldsByColumn = ({ line, cells }, columns) => {
  const getFirstText = (indexes) =>
    indexes.map((index) => cells[index]).find((text) => !isBlank(text)) ?? '';
  const nameParts = columns.name.map((index) => cells[index] ?? '');
  return {
    line,
    nameText: nameParts.filter((part) => !/^(?:[-–—]?|n\/a)$/i.test(part)).join(' '),
    phoneText: getFirstText(columns.phone),
    dateText: getFirstText(columns.date),
  };
};

/**
 * Titles above the header and repeats of it are dropped. A row above it that has a phone number is
 * kept and flagged, since it may be a student.
 * @returns {RowFields[]}
 */
export const pickFields = (rows, columns) => {
  if (!columns) return rows.map(pickFieldsByContent);
  const header = pickFieldsByColumn(columns.header, columns);
  return rows
    .map((row) => ({ ...pickFieldsByColumn(row, columns), isAboveHeader: row.line < header.line }))
    .filter(
      ({ nameText, phoneText }) => nameText !== header.nameText || phoneText !== header.phoneText,
    )
    .filter(({ isAboveHeader, phoneText }) => !isAboveHeader || isPhoneLike(phoneText));
};
