import { decodeSpreadsheetText, RuleError } from '@roadtill/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { assertSheetSize } from './assertSheetSize.js';
import { listDisplayFormats, restoreDisplayedText } from './displayedText.js';
import { createUnreadableError } from './fileErrors.js';

const MAX_UNZIPPED_MEGABYTES = 150;

// fflate never writes more than an entry's declared size, so the declared sizes bound memory.
function unzipXmlEntries(bytes) {
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      totalBytes += Math.max(size, originalSize);
      if (totalBytes <= MAX_UNZIPPED_MEGABYTES * 1024 * 1024) return true;
      const message = `A workbook can hold at most ${MAX_UNZIPPED_MEGABYTES} MB once unzipped. Save the sheet as CSV.`;
      throw new RuleError('limit_exceeded', message);
    },
  });
}

function prepareWorkbook(bytes, currency) {
  const entries = unzipXmlEntries(bytes);
  const displayFormats = listDisplayFormats(strFromU8(entries['xl/styles.xml'] ?? new Uint8Array()), currency);
  for (const name of Object.keys(entries).filter((path) => path.startsWith('xl/worksheets/'))) {
    const sheetXml = strFromU8(entries[name]);
    assertSheetSize(sheetXml);
    entries[name] = strToU8(restoreDisplayedText(sheetXml, displayFormats));
  }
  return zipSync(entries, { level: 0 });
}

function convertCell(value) {
  if (typeof value === 'number') return value;
  // A date cell is returned in UTC. Rounding to the second removes float noise around midnight.
  if (value instanceof Date) return new Date(Math.round(value / 1000) * 1000).toJSON()?.slice(0, 10) ?? '#NUM!';
  return decodeSpreadsheetText(String(value ?? '')).trim();
}

/** Returns `[{ name, rows: [{ rowNumber, cells }] }]` without empty rows. A cell is a string or a number. */
export async function readWorkbook(bytes, currency) {
  let sheets;
  try {
    sheets = await readExcelFile(prepareWorkbook(bytes, currency));
  } catch (error) {
    if (error instanceof RuleError) throw error;
    throw createUnreadableError('This file is damaged or is not an .xlsx workbook. Save it again as .xlsx or CSV.');
  }
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) =>
      values.some((value) => value !== null) ? [{ rowNumber: index + 1, cells: values.map(convertCell) }] : [],
    ),
  }));
}
