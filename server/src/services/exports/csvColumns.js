import { encodeSpreadsheetText } from '@roadtill/core';
import { buildLookupSql } from './lookupSql.js';

/*
 * A CSV column is `{ title, sql, type?, labels?, lookup? }`:
 *
 * - `type` is text (the default), amount, number, date, time or boolean.
 * - `labels` maps a stored value, or each value of a JSON array, to the words that users see.
 * - `lookup` says that `sql` is the id of another record, and which of its fields to show (see lookupSql.js).
 */

/** Figures leave PostgreSQL as text, so they never pass through binary floating point. */
export function buildCellSql({ sql, type, lookup }, { decimals }) {
  if (lookup) return buildLookupSql(lookup, sql);
  if (type === 'amount') return `round(${sql}, ${decimals})::text`;
  // A direct cast from float8 to numeric would keep only 15 digits of a coordinate.
  if (type === 'number') return `trim_scale((${sql})::text::numeric)::text`;
  if (type === 'date') return `to_char(${sql}, 'YYYY-MM-DD')`;
  return sql;
}

function createTimeFormatter(timeZone) {
  // Swedish writes "2027-03-31 14:05", which spreadsheets read in every locale.
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return format;
}

/** Returns the function that converts a value of `buildCellSql`, other than null, to the text of its cell. */
export function createCellFormatter({ type = 'text', labels }, { timeZone }) {
  if (labels) return (value) => formatLabels(value, labels);
  if (type === 'text') return encodeSpreadsheetText;
  if (type === 'time') return createTimeFormatter(timeZone);
  if (type === 'boolean') return (value) => (value ? 'Yes' : 'No');
  return String;
}

function formatLabels(value, labels) {
  const texts = [value].flat().map((key) => labels[key] ?? key);
  return encodeSpreadsheetText(texts.join(', '));
}
