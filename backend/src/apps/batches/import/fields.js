/** Picks the texts of a student's name, phone and joining date out of each row of a sheet. */
import {
  countDigits,
  hasLetters,
  isBlank,
  isPhoneLike,
  isPlainText,
  toAsciiDigits,
} from './cells.js';
import { isWrittenDate } from './dates.js';

/**
 * @typedef {object} RowFields
 * @property {number} line
 * @property {string} nameText
 * @property {string} phoneText empty if the row has none
 * @property {string} dateText empty if the row has none
 * @property {string[]} [unusedTexts] words of a row without a header that were not taken as the name
 * @property {string} [skipReason]
 */

const LIST_MARKER = /^(?:\d{1,4}[.):]? *[-–]?|[-–•*]) *(?=\p{L})/u;
const INLINE_DATE =
  /\b(\d{4}[/.-]\d\d?[/.-]\d\d?|\d\d?[/.-]\d\d?[/.-](?:20)?\d\d|\d\d?(?:st|nd|rd|th)?[ -](?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*,?[ -](?:20)?\d\d)\b/i;
const INLINE_PHONE = /(\(?\+?\d[\d ().-]{3,}\d)/;
const NAME_LABEL = /^name *: */i;
const PHONE_LABEL = /\b(?:ph|phone|mob|mobile|tel|whatsapp)(?: no)?[.: ]*(?=[+(\d])/i;
const OUTER_PUNCTUATION = /^[ ,;:|/)–—-]+|[ ,;:|/(–—-]+$/g;
const MAX_TEXTS_PER_ROW = 12;

/** Splits a typed cell, such as "1. Diya Rao - 98450 12345", into its name, phone and date. */
const splitTypedCell = (text) => {
  if (!/[\p{L}\p{M}]{2}/u.test(text) || text.includes('@') || isWrittenDate(text)) return [text];
  return toAsciiDigits(text)
    .replace(LIST_MARKER, '')
    .replace(NAME_LABEL, '')
    .replace(PHONE_LABEL, '')
    .split(INLINE_DATE)
    .flatMap((part) => (INLINE_DATE.test(part) ? part : part.split(INLINE_PHONE)))
    .map((part) => part.replace(OUTER_PUNCTUATION, ''));
};

const listLeadingTexts = (texts) =>
  texts.filter((text) => !isBlank(text)).slice(0, MAX_TEXTS_PER_ROW);

const pickFieldsByContent = ({ line, cells }) => {
  const texts = listLeadingTexts(listLeadingTexts(cells).flatMap(splitTypedCell));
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
 * Titles, the header and repeats of it are dropped. A row that may be a student is kept with a
 * `skipReason`: one above the header that has a phone number, or a header that was guessed.
 * @returns {RowFields[]}
 */
export const pickFields = (rows, columns) => {
  if (!columns) return rows.map(pickFieldsByContent);
  const header = pickFieldsByColumn(columns.header, columns);
  const otherRows = rows
    .map((row) => pickFieldsByColumn(row, columns))
    .filter((row) => row.nameText !== header.nameText || row.phoneText !== header.phoneText);
  return [
    ...otherRows
      .filter(({ line, phoneText }) => line < header.line && isPhoneLike(phoneText))
      .map((row) => ({ ...row, skipReason: 'This line is above the column headings' })),
    ...(columns.isGuessed ? [{ ...header, skipReason: 'This looks like column headings' }] : []),
    ...otherRows.filter(({ line }) => line > header.line),
  ];
};
