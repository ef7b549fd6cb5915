import writeWorkbook from 'write-excel-file/node';

/** Builds an xlsx file from `{sheetName: rows}`. Cells keep their type: text, number or Date. */
export const buildWorkbook = (rowsBySheet) =>
  writeWorkbook(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
