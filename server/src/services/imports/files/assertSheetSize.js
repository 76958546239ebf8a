import { createCellLimitError, MAX_CELL_COUNT } from './fileErrors.js';

const MAX_SPREADSHEET_ROW = 1_048_576;

const ROW_PATTERN = /<row [^<>]*?\br="(\d+)"/g;
const FILLED_CELL_PATTERN = /<c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

const toColumnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** read-excel-file allocates the whole rectangle up to the furthest filled cell, however few cells there are. */
export function assertSheetSize(sheetXml) {
  for (const [, rowNumber] of sheetXml.matchAll(ROW_PATTERN)) {
    if (Number(rowNumber) > MAX_SPREADSHEET_ROW) throw createCellLimitError();
  }
  let columnCount = 0;
  for (const [, letters, rowNumber] of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    columnCount = Math.max(columnCount, toColumnNumber(letters));
    if (columnCount * Number(rowNumber) > MAX_CELL_COUNT) throw createCellLimitError();
  }
}
