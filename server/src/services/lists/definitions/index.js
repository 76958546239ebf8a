import { createListQuerySchema } from '@roadtill/core';
import { importDirectory } from '../../../importDirectory.js';

/*
 * Each file in this directory exports `definition`:
 *
 * - `list` comes from core's `defineList`.
 * - `columns` are those of its CSV export (see exports/csvColumns.js).
 * - `stateSql` optionally maps a state to a SQL condition that needs other tables.
 */
export const LIST_DEFINITIONS = (await importDirectory(new URL('.', import.meta.url))).map(({ definition }) => ({
  ...definition,
  name: definition.list.name,
  querySchema: createListQuerySchema(definition.list),
}));
