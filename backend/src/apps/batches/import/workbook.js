/** Reads an xlsx file into sheets of text, within bounds that read-excel-file does not set. */
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { ApiError, PayloadTooLargeError, ValidationError } from '../../../platform/errors.js';

const MAX_UNPACKED_BYTES = 10 * 1024 * 1024;
const MAX_FILE_COUNT = 1000;
const MAX_CELL_COUNT = 1_000_000;
// Deflate expands about a thousandfold at most, so one chunk unpacks to about 4 MB.
const CHUNK_BYTES = 4096;

const EMPTY_CELL = /<(?:\w+:)?c\s[^<>]*\/>/g;
const EMPTY_ROW = /<((?:\w+:)?row)\s[^<>]*(?:\/>|>\s*<\/\1>)/g;
// Matches every attribute named r, except the namespace declaration xmlns:r.
const ROW_OR_CELL_REFERENCE = /[\s:"']r\s*=\s*["'](?!http)([A-Z]*)([^"'<>]*)/g;

const createTooLargeError = () =>
  new PayloadTooLargeError(
    'This workbook is too large to read. Copy the students into a new one and try again.',
  );

/** Counts the bytes as they are inflated, since the sizes that a zip file declares can be false. */
const unpackXmlFiles = (bytes) => {
  const chunksByPath = new Map();
  let unpackedBytes = 0;
  let fileCount = 0;
  const unzip = new Unzip((file) => {
    fileCount += 1;
    if (!/\.(xml|rels)$/.test(file.name)) return;
    chunksByPath.set(file.name, []);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunksByPath.get(file.name).push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES || fileCount > MAX_FILE_COUNT)
      throw createTooLargeError();
  }
  return [...chunksByPath].map(([path, chunks]) => [path, Buffer.concat(chunks).toString()]);
};

const getColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** read-excel-file allocates the whole rectangle from A1 to the last used row and column. */
const countSpannedCells = (sheetXml) => {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters, digits] of sheetXml.matchAll(ROW_OR_CELL_REFERENCE)) {
    if (!/^[1-9]\d*$/.test(digits)) throw new Error('Malformed cell reference');
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
};

/** Returns an uncompressed copy of the workbook, without the cells that hold only formatting. */
const repackWithinLimits = (bytes) => {
  const files = {};
  let cellCount = 0;
  for (const [path, xml] of unpackXmlFiles(bytes)) {
    const isSheet = xml.includes('sheetData');
    const content = isSheet ? xml.replace(EMPTY_CELL, '').replace(EMPTY_ROW, '') : xml;
    if (isSheet) cellCount += countSpannedCells(content);
    files[path] = Buffer.from(content);
  }
  if (cellCount > MAX_CELL_COUNT) throw createTooLargeError();
  return zipSync(files, { level: 0 });
};

const formatCell = (value) =>
  value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '####') : String(value ?? '');

/** @returns {Promise<{name: string, cellRows: string[][]}[]>} */
export const parseWorkbook = async (bytes) => {
  try {
    const sheets = await readWorkbook(repackWithinLimits(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      cellRows: data.map((values) => values.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ValidationError({
      file: 'This file is damaged, or is not an Excel workbook. Save it again as .xlsx or “CSV UTF-8”.',
    });
  }
};
