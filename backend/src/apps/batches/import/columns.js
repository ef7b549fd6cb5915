/** Finds a sheet's header, and the columns that hold the name, the phone and the joining date. */
import { ValidationError } from '../../../platform/errors.js';
import { isBlank, isPhoneLike, isPlainText } from './cells.js';
import { isWrittenDate } from './dates.js';
import { parsePhoneCell } from './phones.js';

export const MAX_TITLE_ROWS = 20;
const SAMPLE_ROW_COUNT = 20;

// The patterns match a heading in lower case, without spaces, punctuation and bracketed remarks.
const STUDENT = '(?:student|child|children|kid|pupil|learner|candidate|छात्रा?|विद्यार्थी)s?';
const NAME_HEADING = new RegExp(
  `^(?:${STUDENT}|(?:${STUDENT})?(?:full|का)?(?:names?|नाम|नाव)(?:of(?:the)?${STUDENT})?)$`,
);
const NAME_PART_HEADINGS = ['first|given|fore', 'middle', 'last|sur|family'].map(
  (part) => new RegExp(`^(?:${STUDENT})?(?:${part})(?:name)?$`),
);
const PHONE_HEADING =
  /(?:phone|mobile|whatsapp|^mob|^cell|^tel|^ph)(?!.*name)|contact(?:no|num|number)\d?$|मोबा[इई]ल|फ़?ोन/;
const DATE_HEADING =
  /^(?:date(?:of)?)?(?:join(?:ed|ing)?|enrol+(?:ed|ment)|admi(?:ssion|tted)|start(?:ed|ing)?)(?:date|dt|on|at)?$|^(?:date|doj|since|दिनांक|तारीख|प्रवेश(?:तिथि|दिनांक))$/;
const IDENTIFIER_HEADING = /id$|roll|adm|reg|enrol|aadha|account/;

const getHeadingKey = (text = '') => text.toLowerCase().replace(/\(.*\)|[^\p{L}\p{M}\p{N}]/gu, '');

const matchHeadings = (cells) => {
  const keys = cells.map(getHeadingKey);
  const listIndexes = (pattern) => [...keys.keys()].filter((index) => pattern.test(keys[index]));
  const [first, middle, last] = NAME_PART_HEADINGS.map((pattern) => listIndexes(pattern)[0]);
  // Of "Student", which may hold a number, and "Student name", the longer heading is the name.
  const [whole] = listIndexes(NAME_HEADING).sort((a, b) => keys[b].length - keys[a].length);
  const start = first ?? whole;
  return {
    name: start === undefined ? [] : [start, middle, last].filter((index) => index !== undefined),
    phone: listIndexes(PHONE_HEADING),
    date: listIndexes(DATE_HEADING)
      .sort((a, b) => keys[b].length - keys[a].length)
      .slice(0, 1),
  };
};

/** Returns the row that has a name heading and the most known headings, or undefined. */
export const findKnownHeader = (rows) => {
  const scores = rows.slice(0, MAX_TITLE_ROWS).map(({ cells }) => {
    const { name, phone, date } = matchHeadings(cells);
    const isHeader = name.length > 0 && cells.filter(Boolean).length > 1;
    return isHeader ? name.length + phone.length + date.length : 0;
  });
  return rows[scores.indexOf(Math.max(1, ...scores))];
};

/** Lists the indexes of the columns in which most filled cells pass `isMatch`. */
const listColumnsByContent = (sample, isMatch) => {
  const columnCount = Math.max(0, ...sample.map(({ cells }) => cells.length));
  return [...Array(columnCount).keys()].filter((index) => {
    const texts = sample.map(({ cells }) => cells[index]).filter((text) => !isBlank(text));
    return texts.filter(isMatch).length > texts.length / 2;
  });
};

/** In any language, a header is the row of words that stands directly above the phone numbers. */
const findHeaderAbovePhones = (rows, isPhone) => {
  const sample = rows.slice(0, MAX_TITLE_ROWS);
  const rowIndex = sample.findIndex(({ cells }) => cells.some(isPhone));
  if (rowIndex === -1) return undefined;
  const phoneIndex = sample[rowIndex].cells.findIndex(isPhone);
  return sample
    .slice(0, rowIndex)
    .findLast(
      ({ cells }) => isPlainText(cells[phoneIndex]) && cells.filter(isPlainText).length > 1,
    );
};

const inferNameColumn = (header, sample) => {
  const indexes = listColumnsByContent(sample, isPlainText);
  if (indexes.length === 1) return indexes;
  throw new ValidationError({
    file: `It isn’t clear which column holds the students’ names. In line ${header.line}, give that column the heading “Name”.`,
  });
};

/**
 * @returns {object | null} the `header` row, whether it `isGuessed`, and the column indexes of `name`,
 *   `phone` and `date`; null if the sheet has no header
 */
export const findColumns = (rows, country) => {
  const isPhone = (text) => !isWrittenDate(text) && parsePhoneCell(text, country) !== null;
  const header = findKnownHeader(rows) ?? findHeaderAbovePhones(rows, isPhone);
  if (!header) return null;

  const sample = rows.filter(({ line }) => line > header.line).slice(0, SAMPLE_ROW_COUNT);
  const inferPhoneColumns = () =>
    listColumnsByContent(sample, isPhoneLike)
      .filter((index) => sample.some(({ cells }) => isPhone(cells[index] ?? '')))
      .filter((index) => !IDENTIFIER_HEADING.test(getHeadingKey(header.cells[index])));
  const { name, phone, date } = matchHeadings(header.cells);
  return {
    header,
    isGuessed: name.length === 0,
    name: name.length > 0 ? name : inferNameColumn(header, sample),
    phone: phone.length > 0 ? phone : inferPhoneColumns(),
    date,
  };
};
