import { COLLECTIONS } from '@roadtill/core';
import { DataTypes, Utils } from 'sequelize';
import { importDirectory } from '../importDirectory.js';

/*
 * Each file in this directory exports `model`: `{ name, attributes, options? }`, the arguments of `sequelize.define`.
 *
 * A model that stores one of core's collections also names its `collection`. Its `attributes` map each field to a
 * bare data type; `companyId`, `id` (UUID unless declared) and `updatedAt` are implied. Its table needs the primary
 * key (company_id, id). If devices receive it, it needs an index on (company_id, updated_at, id) and a `sync` policy:
 *
 * - `isEssential`: a first download sends it before the documents.
 * - `serverOnlyFields` are never sent.
 * - `managerOnlyFields` are sent to Managers, and to the user whose id is the record's id.
 * - `ownerFields` hold user or warehouse ids. A rep sees a record only if one of them is that rep or an assigned
 *   warehouse. When one changes, the previous owner receives the id in `removed`. Default: everyone sees the record.
 * - `isPrivate`: `ownerFields` restrict Managers too.
 * - `workingSet({ isRecent })` returns the SQL condition for a first download. Default: every visible record. It may
 *   use $companyId, $userId, $isManager, $today and $recentSince. `isRecent(userColumn?)` returns the condition for
 *   recently changed rows, which for a rep also requires `userColumn` to be that rep.
 * - `related` maps other collections to the SQL condition for the records that GET /records adds. Each field of the
 *   record is bound under its name.
 */

const SQL_TYPES = {
  BIGINT: 'bigint',
  BOOLEAN: 'boolean',
  DATE: 'timestamptz',
  DATEONLY: 'date',
  DECIMAL: 'numeric',
  'DOUBLE PRECISION': 'float8',
  INTEGER: 'integer',
  JSON: 'json',
  TEXT: 'text',
  UUID: 'uuid',
};

const DEFAULT_SYNC_POLICY = {
  isEssential: false,
  serverOnlyFields: [],
  managerOnlyFields: [],
  ownerFields: [],
  isPrivate: false,
  workingSet: () => 'TRUE',
  related: {},
};

function describeTable({ name, collection, attributes, sync }) {
  const types = { id: DataTypes.UUID, ...attributes, updatedAt: DataTypes.DATE };
  const columns = Object.entries(types).map(([field, type]) => {
    if (!SQL_TYPES[type.key]) throw new TypeError(`Attribute ${name}.${field} has an unsupported data type`);
    return { field, type, name: `"${Utils.underscore(field)}"`, sqlType: SQL_TYPES[type.key] };
  });
  return {
    collection,
    name: Utils.underscore(collection),
    columns,
    columnsByField: new Map(columns.map((column) => [column.field, column])),
    sync: sync && { ...DEFAULT_SYNC_POLICY, ...sync },
  };
}

const models = (await importDirectory(new URL('.', import.meta.url))).map(({ model }) => model);

const tablesByCollection = new Map(
  models.filter((model) => model.collection).map((model) => [model.collection, describeTable(model)]),
);

/** The tables that devices receive, in download order. */
export const SYNCED_TABLES = Object.keys(COLLECTIONS)
  .map((collection) => tablesByCollection.get(collection))
  .filter((table) => table?.sync)
  .sort((left, right) => Number(right.sync.isEssential) - Number(left.sync.isEssential));

export function listTables() {
  return [...tablesByCollection.values()];
}

/** Returns `{ collection, name, columns, columnsByField, sync }`. A column is `{ field, name (quoted), sqlType }`. */
export function getTable(collection) {
  const table = tablesByCollection.get(collection);
  if (!table) throw new TypeError(`Collection "${collection}" has no model`);
  return table;
}

function defineCollectionModel(database, modelName, table) {
  const attributes = Object.fromEntries(
    table.columns.map(({ field, type }) => [field, { type, primaryKey: field === 'id' }]),
  );
  const companyId = { type: DataTypes.UUID, primaryKey: true };
  database.define(modelName, { ...attributes, companyId }, { tableName: table.name });
}

export function defineModels(database) {
  for (const { name, collection, attributes, options } of models) {
    if (collection) defineCollectionModel(database, name, getTable(collection));
    else database.define(name, attributes, { ...options });
  }
}
