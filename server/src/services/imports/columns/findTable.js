import { LIMITS } from '@roadtill/core';
import { quoteCell, truncateCell } from '../cells/cellText.js';
import {
  createColumnLimitError,
  createRowLimitError,
  createUnreadableError,
  MAX_COLUMN_COUNT,
} from '../files/fileErrors.js';
import { findHeader } from './findHeader.js';

function getColumnLetters(index) {
  const prefix = index >= 26 ? getColumnLetters(Math.floor(index / 26) - 1) : '';
  return prefix + String.fromCharCode(65 + (index % 26));
}

function chooseSheet(sheets, questions) {
  if (sheets.length === 1) return sheets[0];
  const tables = sheets.filter(({ header }) => header.score >= 2);
  const sheetName = questions.ask({
    id: 'sheet',
    title: 'Which sheet do you want to import?',
    options: sheets.map(({ name }) => ({ value: name, label: name })),
    defaultValue: tables.length === 1 ? tables[0].name : undefined,
    changesColumns: true,
  });
  return sheets.find(({ name }) => name === sheetName);
}

function askAboutHeadings({ rowNumber, cells }, questions) {
  return questions.ask({
    id: 'headings',
    title: `Does row ${rowNumber} hold the column headings?`,
    message: `It reads ${quoteCell(cells.join(', '))}.`,
    options: [
      { value: 'yes', label: 'Yes, these are headings' },
      { value: 'no', label: 'No, import this row too' },
    ],
    changesColumns: true,
  });
}

function listColumns(headings, rows) {
  if (headings.findLastIndex((heading) => heading !== '') >= MAX_COLUMN_COUNT) {
    throw createColumnLimitError();
  }
  return headings
    .slice(0, MAX_COLUMN_COUNT)
    .map((heading, index) => {
      const example = rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index] ?? '';
      return { id: getColumnLetters(index), index, heading: truncateCell(heading), example: truncateCell(example) };
    })
    .filter(({ heading, example }) => heading !== '' || example !== '');
}

/** Returns `{ headings, columns, rows }` for the table to import, or undefined while a question about it is open. */
export function findTable(sheets, { scoreHeadings, questions }) {
  const scoredSheets = sheets.map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, scoreHeadings) }));
  const sheet = chooseSheet(scoredSheets, questions);
  if (!sheet) return undefined;
  const headerRow = sheet.rows[sheet.header.index];
  const headingsAnswer = sheet.header.score > 0 ? 'yes' : askAboutHeadings(headerRow, questions);
  if (!headingsAnswer) return undefined;

  const hasHeadings = headingsAnswer === 'yes';
  const rows = hasHeadings ? sheet.rows.slice(sheet.header.index + 1) : sheet.rows;
  if (rows.length === 0) throw createUnreadableError('This file has headings but no rows under them.');
  if (rows.length > LIMITS.importRows) throw createRowLimitError();
  const headings = headerRow.cells.map((cell) => (hasHeadings ? cell : ''));
  return { headings, columns: listColumns(headings, rows), rows };
}
