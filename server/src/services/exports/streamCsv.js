import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import Papa from 'papaparse';
import { readSnapshot, selectRows } from '../database/queries.js';

const BATCH_ROW_COUNT = 1000;
const STALLED_CLIENT_TIMEOUT_MS = 90_000;
const DISCONNECT_ERROR_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

// An export holds a connection for as long as its client reads, so the rest of the pool is kept for sync.
const limitConcurrency = pLimit(3);

// Where a spreadsheet's separator is a semicolon or tab, an unquoted one would start a new cell.
const CSV_OPTIONS = { newline: '\r\n', quotes: (cell) => /[\t;]/.test(cell) };

const formatCsv = (rows) => Papa.unparse(rows, CSV_OPTIONS) + CSV_OPTIONS.newline;

async function* generateCsv({ headings, formatRow }, firstRows, fetchRows) {
  yield Papa.BYTE_ORDER_MARK + formatCsv([headings]);
  for (let rows = firstRows; rows.length > 0; rows = await fetchRows()) {
    yield formatCsv(rows.map(formatRow));
  }
}

async function sendRows(database, csvExport, response, transaction) {
  await database.query(`DECLARE export NO SCROLL CURSOR FOR ${csvExport.sql}`, { bind: csvExport.bind, transaction });
  const fetchRows = () => selectRows(database, `FETCH ${BATCH_ROW_COUNT} FROM export`, undefined, transaction);
  // Until the first write, a failure can still be answered with an error status.
  const firstRows = await fetchRows();
  response.attachment(csvExport.fileName);
  response.setTimeout(STALLED_CLIENT_TIMEOUT_MS, () => response.destroy());
  await pipeline(Readable.from(generateCsv(csvExport, firstRows, fetchRows), { objectMode: false }), response);
}

/** Writes the result of `prepareExport` to `response`, reading rows only as fast as the client takes them. */
export function streamCsv(database, csvExport, response) {
  return limitConcurrency(async () => {
    if (response.destroyed) return;
    try {
      await readSnapshot(database, (transaction) => sendRows(database, csvExport, response, transaction));
    } catch (error) {
      if (!DISCONNECT_ERROR_CODES.includes(error.code)) throw error;
    }
  });
}
