import { dequal } from 'dequal';

/** Returns a copy of `record` with the defined fields of `changes`. */
export function mergeChanges(record, changes) {
  const merged = { ...record };
  for (const [field, value] of Object.entries(changes)) {
    if (value !== undefined) merged[field] = value;
  }
  return merged;
}

/** Returns the fields of `values` that differ from `original`. Edits send only these, so concurrent edits merge. */
export function pickChangedFields(original, values) {
  return Object.fromEntries(Object.entries(values).filter(([field, value]) => !dequal(original[field], value)));
}
