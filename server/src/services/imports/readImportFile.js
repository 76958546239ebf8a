import { findTable } from './columns/findTable.js';
import { createHeadingScorer, findNegatedField } from './columns/matchColumns.js';
import { resolveMapping } from './columns/resolveMapping.js';
import { readSheets } from './files/readSheets.js';
import { QuestionList } from './QuestionList.js';
import { readRows } from './rows/readRows.js';

/**
 * Reads a CSV file or workbook without touching the database. Returns
 * `{ columns, mapping, mappingErrors, questions, rowCount, rows }`; `rows` is null until nothing is left to ask.
 */
export async function readImportFile(bytes, { kind, currency, mapping = {}, answers = {} }) {
  const questions = new QuestionList(answers);
  const scoreHeadings = createHeadingScorer(kind, currency);
  const table = findTable(await readSheets(bytes, { currency, scoreHeadings }), { scoreHeadings, questions });
  if (!table)
    return { columns: [], mapping: {}, mappingErrors: {}, questions: questions.items, rowCount: 0, rows: null };

  const { columnsByField, mappingErrors } = resolveMapping(table.columns, mapping, { kind, currency });
  const rows = readRows(table, { kind, currency, columnsByField, questions });
  const isResolved = Object.keys(mappingErrors).length === 0 && !questions.hasUnanswered;
  return {
    columns: table.columns.map(({ id, heading, example }) => ({
      id,
      heading,
      example,
      negatedField: findNegatedField(heading, currency),
    })),
    mapping: Object.fromEntries(
      Object.entries(columnsByField).map(([name, columns]) => [name, columns.map(({ id }) => id)]),
    ),
    mappingErrors,
    questions: questions.items,
    rowCount: rows.length,
    rows: isResolved ? rows : null,
  };
}
