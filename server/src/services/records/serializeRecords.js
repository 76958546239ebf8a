import { InvalidRecordError } from '../database/errors.js';

function hasNonFiniteNumber(value) {
  if (typeof value === 'number') return !Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return false;
  return (Array.isArray(value) ? value : Object.values(value)).some(hasNonFiniteNumber);
}

/** Throws InvalidRecordError if one of `records` has a field that `table` would lose. */
export function assertFieldsHaveColumns({ collection, columnsByField }, records) {
  for (const record of records) {
    for (const field in record) {
      if (!columnsByField.has(field)) throw new InvalidRecordError(`Field ${collection}.${field} has no column`);
    }
  }
}

function serializeValue({ collection }, { field, sqlType }, record) {
  const value = record[field] ?? null;
  const jsonText = sqlType === 'json' && value !== null ? JSON.stringify(value) : undefined;
  // JSON.stringify turns NaN and Infinity into null, and a numeric column would store them.
  const needsCheck = jsonText === undefined || jsonText.includes('null');
  if (needsCheck && hasNonFiniteNumber(value)) {
    throw new InvalidRecordError(`Field ${collection}.${field} of record ${record.id} holds NaN or Infinity`);
  }
  return jsonText ?? value;
}

/**
 * Returns a set-returning SQL expression for the values of `column` in `records`. PostgreSQL reads whole columns in a
 * third of the time that it takes to split JSON records into them.
 */
export function buildColumnValuesSql(table, column, records, parameters) {
  const values = records.map((record) => serializeValue(table, column, record));
  if (column.sqlType === 'text') return `unnest(${parameters.add(values, 'text[]')})`;
  // No other type's text is empty or holds a line break, so one value a line needs no escaping. Null joins as ''.
  const lines = Buffer.from(values.join('\n'));
  return `unnest(string_to_array(${parameters.add(lines, 'text')}, chr(10), ''))::${column.sqlType}`;
}
