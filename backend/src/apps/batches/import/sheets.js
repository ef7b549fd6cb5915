import { MAX_IMPORT_ROWS } from '@chalklane/common/schemas/rosterImport';
import { formatCount } from '@chalklane/common/text';
import { PayloadTooLargeError, ValidationError } from '../../../platform/errors.js';
import { findKnownHeader, MAX_TITLE_ROWS } from './columns.js';
import { parseDelimitedText } from './delimitedText.js';
import { parseWorkbook } from './workbook.js';

/** @typedef {{line: number, cells: string[]}} SheetRow `line` is the row's number in the file. */

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_COLUMNS = 100;
const MAX_CELL_LENGTH = 300;
// Leaves room for titles above the students and totals below them.
const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + 2 * MAX_TITLE_ROWS;

// Chat apps wrap phone numbers in direction marks. The joiners of Indic scripts are kept.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u2060\uFEFF\p{Bidi_Control}]/gu;
// Spreadsheets keep a number as text with ="…" or a leading apostrophe.
const TEXT_MARKER = /^=?"([^"]*)"$|^'(?=[\d+])/;

export const createTooManyRowsError = () =>
  new PayloadTooLargeError(
    `A list can have up to ${formatCount(MAX_IMPORT_ROWS, 'row')}. Split it and import each part.`,
  );

const cleanCell = (text) =>
  text
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .toWellFormed()
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(TEXT_MARKER, '$1')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Lists the non-empty rows, and stops at the first one past the limit. */
const listFilledRows = (cellRows) => {
  const rows = [];
  for (const [index, rawCells] of cellRows.entries()) {
    const cells = rawCells.slice(0, MAX_COLUMNS).map((text) => text && cleanCell(text));
    if (cells.some((text) => /[\p{L}\p{N}?]/u.test(text))) rows.push({ line: index + 1, cells });
    if (rows.length > MAX_SHEET_ROWS) break;
  }
  return rows;
};

/**
 * Reads one sheet of a file: the one at `requestedIndex` among the non-empty sheets, or else the
 * first that has a header, or else the first.
 * @returns {Promise<{rows: SheetRow[], sheetNames: string[], sheetIndex: number}>}
 */
export const readSheet = async (bytes, requestedIndex) => {
  const parsedSheets = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? await parseWorkbook(bytes)
    : [{ name: '', cellRows: parseDelimitedText(bytes) }];
  const sheets = parsedSheets
    .map(({ name, cellRows }) => ({ name, rows: listFilledRows(cellRows) }))
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) {
    throw new ValidationError({ file: 'This list is empty. Put one student on each line.' });
  }

  const headedIndex = sheets.findIndex(({ rows }) => findKnownHeader(rows));
  const sheetIndex = requestedIndex ?? Math.max(headedIndex, 0);
  const rows = sheets[sheetIndex]?.rows;
  if (!rows) throw new ValidationError({ sheetIndex: 'The file has no such sheet' });
  if (rows.length > MAX_SHEET_ROWS) throw createTooManyRowsError();
  return { rows, sheetNames: sheets.map(({ name }) => String(name)), sheetIndex };
};
