import { decodeSpreadsheetText, LIMITS } from '@roadtill/core';
import Papa from 'papaparse';
import { MAX_HEADER_SEARCH_ROWS } from '../columns/findHeader.js';
import { createColumnLimitError, createRowLimitError, createUnreadableError, MAX_COLUMN_COUNT } from './fileErrors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
// Excel takes the delimiter from this line and does not show it as a row.
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?[,;\t ]*\n/i;

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createUnreadableError('This file is not UTF-8 text. Save it as “CSV UTF-8” or as an .xlsx workbook.');
  }
}

// Papa Parse guesses by cell counts, which title rows and decimal commas mislead, so known headings come first.
function findDelimiter(text, scoreHeadings) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const parseSample = (options) => Papa.parse(sample, { skipEmptyLines: 'greedy', ...options });
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(...parseSample({ delimiter }).data.slice(0, MAX_HEADER_SEARCH_ROWS).map(scoreHeadings)),
  );
  const bestScore = Math.max(...scores);
  if (bestScore > 0) return DELIMITERS[scores.indexOf(bestScore)];
  return parseSample({ delimitersToGuess: DELIMITERS }).meta.delimiter;
}

function cleanCell(cell) {
  // Papa Parse keeps the quotes of a cell that is typed after a space: `a, "b"`.
  const text = cell.match(/^ +"([^"]*)" *$/)?.[1] ?? cell;
  return decodeSpreadsheetText(text.trim()).trim();
}

/** Returns the non-empty rows as `[{ rowNumber, cells }]`. `scoreHeadings(cells)` counts a row's known headings. */
export function readCsv(bytes, scoreHeadings) {
  const fullText = decodeText(bytes).replace(/\r\n?/g, '\n');
  const [delimiterLine = '', declaredDelimiter] = fullText.match(DELIMITER_LINE_PATTERN) ?? [];
  const text = fullText.slice(delimiterLine.length);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: declaredDelimiter ?? findDelimiter(text, scoreHeadings),
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      // A broken quote swallows the rows after it, so no part of the file can be trusted.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw createUnreadableError(
          `Row ${rowNumber} has a quotation mark (") that is not closed at the end of its cell.`,
        );
      }
      if (data.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) throw createColumnLimitError();
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (rows.length > LIMITS.importRows + MAX_HEADER_SEARCH_ROWS) throw createRowLimitError();
    },
  });
  return rows;
}
