/** Turns the bytes of an uploaded list into validated rows. It does not use the database. */
import { studentNameSchema } from '@chalklane/common/schemas/batches';
import { dateSchema } from '@chalklane/common/schemas/fields';
import { MAX_IMPORT_ROWS } from '@chalklane/common/schemas/rosterImport';
import { truncateText } from '@chalklane/common/text';
import { ValidationError } from '../../../platform/errors.js';
import { hasLetters } from './cells.js';
import { findColumns } from './columns.js';
import { getDefaultDateOrder, isAmbiguousDate, parseDateCell } from './dates.js';
import { pickFields } from './fields.js';
import { isRoundedNumber, parsePhoneCell } from './phones.js';
import { createTooManyRowsError, readSheet } from './sheets.js';

/**
 * @typedef {object} RosterRow
 * @property {number} line
 * @property {string} studentName
 * @property {string | null} studentPhone
 * @property {string | null} joinedAt
 * @property {'invalid' | 'skipped' | null} outcome null for a row that can be enrolled
 * @property {string | null} message
 */

const TITLE_WORDS =
  /^#|^student$|\b(?:names?|students|batch|class(?:es)?|list|roster|register|tuitions?|academy|(?:sub)?totals?|notes?|source|report|generated|exported|printed|page \d)\b/i;

const quote = (text) => `“${truncateText(text, 40)}”`;

const describeNameProblem = (nameText) => {
  if (/\?\?|\uFFFD/.test(nameText)) {
    return 'The letters of this name were lost when the file was saved. Save the original as “CSV UTF-8” or .xlsx.';
  }
  if (!hasLetters(nameText)) return 'The name is missing';
  if (!studentNameSchema.safeParse(nameText).success) return 'The name is over 80 characters long';
  return null;
};

const describePhoneProblem = (phoneText, phone) => {
  if (phone || !phoneText) return null;
  return isRoundedNumber(phoneText)
    ? `The spreadsheet shortened this phone number to ${phoneText}. Import the .xlsx file, or format the column as text.`
    : `${quote(phoneText)} is not a valid phone number. Check its digits; one from abroad needs + and its country code.`;
};

const describeDateProblem = (dateText, readings, date) => {
  if (!dateText || dateSchema.safeParse(date).success) return null;
  if (date) return `The joining date ${quote(dateText)} is not between 2000 and 2099`;
  return isAmbiguousDate(readings)
    ? `${quote(dateText)} could be day first or month first. Choose how this list writes dates.`
    : `${quote(dateText)} is not a valid date. Write it like 15 Jun 2026.`;
};

const resolveDate = (readings, dateOrder) => {
  if (dateOrder) return readings[dateOrder];
  return isAmbiguousDate(readings) ? null : (readings.dayFirst ?? readings.monthFirst);
};

const buildRow = (fields, readings, { country, dateOrder }) => {
  const { line, nameText, phoneText, dateText, unusedTexts = [] } = fields;
  const studentPhone = parsePhoneCell(phoneText, country);
  const joinedAt = resolveDate(readings, dateOrder);
  const row = { line, studentName: nameText, studentPhone, joinedAt: null };

  if (fields.skipReason) return { ...row, outcome: 'skipped', message: fields.skipReason };
  if (!studentPhone && TITLE_WORDS.test(nameText)) {
    return { ...row, outcome: 'skipped', message: 'This looks like a title or a total' };
  }
  const problem =
    describeNameProblem(nameText) ??
    describePhoneProblem(phoneText, studentPhone) ??
    describeDateProblem(dateText, readings, joinedAt);
  if (problem) return { ...row, outcome: 'invalid', message: problem };

  const message = unusedTexts.length > 0 ? `Left out: ${quote(unusedTexts.join(', '))}` : null;
  return { ...row, joinedAt, outcome: null, message };
};

const getHeadings = ({ header, name, phone, date }) => {
  const listHeadings = (indexes) =>
    indexes.map((index) => header.cells[index] || `Column ${index + 1}`);
  return { name: listHeadings(name), phone: listHeadings(phone), date: listHeadings(date) };
};

/**
 * @param {{country: string, sheetIndex?: number, dateOrder?: string}} options
 * @returns {Promise<{rows: RosterRow[]}>} with the other fields of `importResultSchema` that say how
 *   the file was read
 */
export const parseRoster = async (bytes, options) => {
  const { country } = options;
  const { rows: sheetRows, sheetNames, sheetIndex } = await readSheet(bytes, options.sheetIndex);
  const columns = findColumns(sheetRows, country);
  const rowFields = pickFields(sheetRows, columns);
  if (rowFields.length === 0) {
    throw new ValidationError({ file: 'This list has headings but no students below them' });
  }

  const dateReadings = rowFields.map(({ dateText }) => parseDateCell(dateText));
  const dateOrder = options.dateOrder ?? getDefaultDateOrder(country, dateReadings);
  const rows = rowFields.map((fields, index) =>
    buildRow(fields, dateReadings[index], { country, dateOrder }),
  );
  if (rows.filter(({ outcome }) => outcome !== 'skipped').length > MAX_IMPORT_ROWS) {
    throw createTooManyRowsError();
  }
  return {
    rows,
    headings: columns && getHeadings(columns),
    sheetNames,
    sheetIndex,
    dateOrder,
    hasAmbiguousDates: dateReadings.some(isAmbiguousDate),
    hasUndatedRows: rows.some(({ outcome, joinedAt }) => !outcome && !joinedAt),
  };
};
