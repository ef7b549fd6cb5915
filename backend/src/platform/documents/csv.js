import Papa from 'papaparse';

// Without a byte order mark, Excel reads UTF-8 as the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern skips cells that contain a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Serializes `rows` (arrays of cells) as CSV lines in which no cell is a spreadsheet formula. */
export const buildCsvRows = (rows) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;

/** Serializes `rows` as a whole CSV file, or as the start of one that `buildCsvRows` continues. */
export const buildCsv = (rows) => BYTE_ORDER_MARK + buildCsvRows(rows);
