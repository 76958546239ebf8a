/**
 * Declares a lookup for `records.find(index, ...values)`. The declaration is data, so a device answers it from
 * memory and the server translates it to SQL.
 *
 * @param {object} index
 * @param {string} index.collection
 * @param {string[]} index.fields Fields that must equal the `values` given to `find`, in order.
 * @param {object} [index.where] Fields that must equal a constant.
 * @param {string} [index.positiveField] A field that must be greater than 0.
 * @param {string} [index.minimumField] A field that must be at least the extra, last value given to `find`.
 */
export function defineIndex({ collection, fields, where = {}, positiveField, minimumField }) {
  return { collection, fields, where, positiveField, minimumField };
}

export function joinIndexKey(values) {
  return values.length === 1 ? values[0] : values.join('\n');
}

/** Returns the key under which `index` lists `record`, or undefined when the index excludes it. */
export function getIndexKey({ fields, where, positiveField }, record) {
  if (positiveField && !(record[positiveField] > 0)) return undefined;
  for (const field in where) {
    if (record[field] !== where[field]) return undefined;
  }
  return joinIndexKey(fields.map((field) => record[field]));
}
