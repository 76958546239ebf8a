import { InvalidRecordError } from '../database/errors.js';

// JSON.stringify would silently turn NaN and Infinity into null.
function hasNonFiniteNumber(value) {
  if (typeof value === 'number') return !Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return false;
  return (Array.isArray(value) ? value : Object.values(value)).some(hasNonFiniteNumber);
}

function assertStorable({ collection, columnsByField }, record) {
  for (const field in record) {
    if (!columnsByField.has(field)) throw new InvalidRecordError(`Field ${collection}.${field} has no column`);
    if (hasNonFiniteNumber(record[field])) {
      throw new InvalidRecordError(`Field ${collection}.${field} of record ${record.id} holds NaN or Infinity`);
    }
  }
}

/** Returns `records` as a JSON array. Throws InvalidRecordError if `table` would lose part of one. */
export function serializeRecords(table, records) {
  for (const record of records) assertStorable(table, record);
  return JSON.stringify(records);
}
