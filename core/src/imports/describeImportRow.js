import { IMPORT_KINDS } from './importKinds.js';

// These are in the row's label.
const IDENTIFYING_FIELDS = ['code', 'sku', 'name'];

function formatValue({ type }, value, formatters) {
  if (value === null || value === '') return 'none';
  if (type === 'money' || type === 'limit') return formatters.formatPrice(value);
  if (type === 'quantity') return formatters.formatQuantity(value);
  if (type === 'date') return formatters.formatDate(value);
  if (type === 'boolean') return value ? 'yes' : 'no';
  return String(value);
}

/** Returns the reason for a row's status, or the values that it sets, such as "Price: $9.00 → $9.50". */
export function describeImportRow(kind, { message, before, after = {} }, formatters) {
  if (message) return message;
  return IMPORT_KINDS[kind].fields
    .filter(({ name }) => after[name] !== undefined && (before || !IDENTIFYING_FIELDS.includes(name)))
    .map((field) => {
      const versions = before ? [before, after] : [after];
      return `${field.label}: ${versions.map((values) => formatValue(field, values[field.name], formatters)).join(' → ')}`;
    })
    .join(' · ');
}
