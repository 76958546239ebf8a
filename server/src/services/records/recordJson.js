import { isManager } from '@roadtill/core';
import { getTable } from '../../models/index.js';

/** Returns SQL that formats a timestamptz `expression` as `Date.prototype.toISOString` does. */
export function buildIsoTimeSql(expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildJsonSql(table, omittedFields) {
  const selections = table.columns
    .filter(({ field }) => !omittedFields.includes(field))
    .map(({ field, name, sqlType }) => {
      const column = `${table.name}.${name}`;
      return `${sqlType === 'timestamptz' ? buildIsoTimeSql(column) : column} AS "${field}"`;
    });
  return `(SELECT row_to_json(fields) FROM (SELECT ${selections.join(', ')}) fields)`;
}

/** Returns a SQL expression over the unaliased table of `collection`: the whole record as JSON. */
export function buildStoredJsonSql(collection) {
  return buildJsonSql(getTable(collection), []);
}

/** Like `buildStoredJsonSql`, with only the fields that `user` may see. */
export function buildPublicJsonSql(collection, user, parameters) {
  const table = getTable(collection);
  const { serverOnlyFields, managerOnlyFields } = table.sync;
  const managerJson = buildJsonSql(table, serverOnlyFields);
  if (managerOnlyFields.length === 0 || isManager(user)) return managerJson;
  const repJson = buildJsonSql(table, [...serverOnlyFields, ...managerOnlyFields]);
  return `(CASE ${table.name}.id WHEN ${parameters.add(user.id, 'uuid')} THEN ${managerJson} ELSE ${repJson} END)`;
}
