import { countImportStatuses, describeImportRow, IMPORT_KINDS } from '@roadtill/core';
import { OPTIONS_BY_QUESTION } from './parseOptions.js';

const describeColumn = ({ id, heading }) => heading || `column ${id}`;

function describeQuestion({ id, title, message, options }) {
  const optionName = OPTIONS_BY_QUESTION[id.split('.')[0]];
  const choices = options.map(
    ({ value, label }) => `  --${optionName} ${/^[\w-]+$/.test(value) ? value : JSON.stringify(value)}: ${label}`,
  );
  return [[title, message].filter(Boolean).join(' '), ...choices];
}

/** Lists what must be answered before the file can be imported, each with the option that answers it. */
export function describeOpenQuestions({ columns, mappingErrors, questions }) {
  const lines = Object.entries(mappingErrors).flatMap(([field, message]) => [message, `  --column ${field}=COLUMN`]);
  if (lines.length > 0) lines.push(`The file’s columns: ${columns.map(describeColumn).join(', ')}`);
  return [...lines, ...questions.filter(({ value }) => value === null).flatMap(describeQuestion)].join('\n');
}

export function printColumns(kind, { columns, mapping }) {
  const getColumn = (id) => columns.find((column) => column.id === id);
  for (const { name, label } of IMPORT_KINDS[kind].fields) {
    if (mapping[name].length > 0)
      console.log(`${label} ← ${mapping[name].map(getColumn).map(describeColumn).join(' + ')}`);
  }
  const mappedIds = Object.values(mapping).flat();
  const unusedColumns = columns.filter(({ id }) => !mappedIds.includes(id));
  if (unusedColumns.length > 0) console.log(`Not imported: ${unusedColumns.map(describeColumn).join(', ')}`);
}

export function printProgress(action, { doneCount, totalCount }) {
  if (!process.stderr.isTTY) return;
  clearProgress();
  process.stderr.write(`${action === 'apply' ? 'Importing' : 'Checking'}: ${doneCount} of ${totalCount} rows`);
}

export function clearProgress() {
  if (!process.stderr.isTTY) return;
  process.stderr.clearLine(0);
  process.stderr.cursorTo(0);
}

export function printRows(rows, { kind, isDryRun, formatters }) {
  const listedStatuses = isDryRun ? ['added', 'changed', 'skipped', 'refused'] : ['skipped', 'refused'];
  for (const row of rows.filter(({ status, message }) => message || listedStatuses.includes(status))) {
    const line = `Row ${row.rowNumber} ${row.status}${row.label && ` (${row.label})`}: ${describeImportRow(kind, row, formatters)}`;
    // A file's text must not reach the terminal as control sequences.
    console.log(line.replace(/\p{Cc}+/gu, ' '));
  }
  const counts = Object.entries(countImportStatuses(rows)).map(([status, count]) => `${count} ${status}`);
  console.log(`${isDryRun ? 'Dry run, nothing written' : 'Done'}: ${counts.join(', ')}.`);
}
