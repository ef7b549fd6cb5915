/** Reads CSV, other delimited text and pasted lines into rows of cells. */
import Papa from 'papaparse';
import { PayloadTooLargeError, ValidationError } from '../../../platform/errors.js';

// In order of preference: a comma inside a cell is far more common than a tab.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
// Spreadsheets save thousands of empty rows below a list, so this is far above the import's limit.
const MAX_LINES = 100_000;

const createEncodingError = () =>
  new ValidationError({
    file: 'This file is not UTF-8 text or an .xlsx workbook. Open it in your spreadsheet app and save it as “CSV UTF-8” or .xlsx, without a password.',
  });

const decodeText = (bytes) => {
  // NUL is valid UTF-8, but is never part of text.
  if (bytes.includes(0)) throw createEncodingError();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
};

/** Papa Parse's own guess needs rows of equal length, which a title or a missing phone breaks. */
const chooseDelimiter = (text) => {
  const splitRowCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter });
    return data.filter((cells) => cells.filter(Boolean).length > 1).length;
  });
  const highestCount = Math.max(...splitRowCounts);
  return highestCount === 0 ? ',' : DELIMITERS[splitRowCounts.indexOf(highestCount)];
};

/** @returns {string[][]} */
export const parseDelimitedText = (bytes) => {
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.(?=\n)/, '');
  if (text.split('\n', MAX_LINES + 1).length > MAX_LINES) {
    throw new PayloadTooLargeError(
      'This file has too many lines, counting the empty ones. Copy the students into a new one.',
    );
  }
  const { data, errors } = Papa.parse(text, { delimiter: chooseDelimiter(text) });
  if (errors.length > 0) {
    throw new ValidationError({
      file: `Line ${errors[0].row + 1} has a quotation mark (") that is unclosed or out of place. Remove it and try again.`,
    });
  }
  return data;
};
