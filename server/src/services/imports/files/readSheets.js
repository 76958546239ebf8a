import { createUnreadableError } from './fileErrors.js';
import { readCsv } from './readCsv.js';
import { readWorkbook } from './readWorkbook.js';

const ZIP_SIGNATURE = '504b0304';
// The container of both an .xls workbook and a password-protected .xlsx one.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Returns the file's non-empty sheets as `[{ name, rows }]`. The content decides the format, whatever the name. */
export async function readSheets(bytes, { currency, scoreHeadings }) {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createUnreadableError(
      'This is an old .xls workbook, or one with a password. Save it as a plain .xlsx or as CSV.',
    );
  }
  const sheets =
    signature === ZIP_SIGNATURE ? await readWorkbook(bytes, currency) : [{ rows: readCsv(bytes, scoreHeadings) }];
  const filledSheets = sheets.filter(({ rows }) => rows.length > 0);
  if (filledSheets.length === 0) throw createUnreadableError('This file is empty.');
  return filledSheets;
}
