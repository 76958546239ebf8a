import { IMPORT_KINDS } from '@roadtill/core';
import { truncateCell } from '../cells/cellText.js';
import { createColumnReader } from '../cells/createColumnReader.js';
import { findDuplicates } from './findDuplicates.js';
import { createLayoutCheck } from './rowLayout.js';
import { resolveRowQuestions } from './rowQuestions.js';

const LABEL_FIELDS = ['code', 'sku', 'name', 'number', 'customer'];

function readEntry(row, fieldReaders) {
  const values = {};
  const errors = {};
  for (const { field, readers } of fieldReaders) {
    const readings = readers.map((read) => read(row));
    const failedReading = readings.find(({ error }) => error);
    const parts = readings.map(({ value }) => value).filter((value) => value !== undefined);
    if (failedReading) errors[field.name] = failedReading.error;
    else if (parts.length > 0) values[field.name] = field.isMultiple ? parts.join(', ') : parts[0];
    if (parts.length > 0 && parts.length < readings.length) values.isAddressPartial = true;
  }
  return { rowNumber: row.rowNumber, values, errors };
}

function findRefusal({ values, errors }, fields) {
  const messages = fields.flatMap(({ name, label, isRequired }) => {
    if (errors[name]) return [errors[name]];
    return isRequired && values[name] === undefined ? [`${label} is missing.`] : [];
  });
  return messages.length > 0 ? { status: 'refused', message: messages.join(' ') } : undefined;
}

/** Returns `{ rowNumber, label, values }` for each readable row of `table`, and `status` and `message` for the others. */
export function readRows(table, context) {
  const { kind, columnsByField } = context;
  const fields = IMPORT_KINDS[kind].fields.filter(({ name }) => columnsByField[name].length > 0);
  const checkLayout = createLayoutCheck(table, fields, columnsByField);
  const outcomes = new Map(table.rows.map((row) => [row.rowNumber, checkLayout(row)]));

  // Only well-formed rows are evidence of a column's convention.
  const rows = table.rows.filter(({ rowNumber }) => !outcomes.get(rowNumber));
  const fieldReaders = fields.map((field) => ({
    field,
    readers: columnsByField[field.name].map((column) => createColumnReader(field, column, { ...context, rows })),
  }));
  const entries = rows.map((row) => readEntry(row, fieldReaders));
  resolveRowQuestions(entries, context);
  const duplicates = findDuplicates(kind, entries);
  for (const entry of entries) {
    outcomes.set(
      entry.rowNumber,
      findRefusal(entry, fields) ?? duplicates.get(entry.rowNumber) ?? { values: entry.values },
    );
  }

  const labelIndexes = [...new Set(LABEL_FIELDS.map((name) => columnsByField[name]?.[0]?.index))];
  return table.rows.map(({ rowNumber, cells }) => {
    const label = labelIndexes
      .map((index) => truncateCell(cells[index] ?? ''))
      .filter(Boolean)
      .join(' · ');
    return { rowNumber, label, ...outcomes.get(rowNumber) };
  });
}
