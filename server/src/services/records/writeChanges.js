import { setImmediate } from 'node:timers/promises';
import { BindParameters } from '../database/queries.js';
import { assertFieldsHaveColumns, buildColumnValuesSql } from './serializeRecords.js';
import { mapInTimeSlices } from './timeSlices.js';

// The statement sets these itself, so that no record can name another company or commit.
const IMPLIED_FIELDS = ['companyId', 'updatedAt'];

const listWrittenColumns = (table) => table.columns.filter(({ field }) => !IMPLIED_FIELDS.includes(field));

function buildInsertSql(table, records, parameters) {
  assertFieldsHaveColumns(table, records);
  const columns = listWrittenColumns(table);
  const selections = columns.map((column) => buildColumnValuesSql(table, column, records, parameters));
  return `
    INSERT INTO ${table.name} (company_id, updated_at, ${columns.map(({ name }) => name).join(', ')})
    SELECT $companyId::uuid, $timestamp::timestamptz, ${selections.join(', ')}`;
}

function buildUpsertSql(table, records, parameters) {
  const names = ['updated_at', ...listWrittenColumns(table).map(({ name }) => name)];
  return `${buildInsertSql(table, records, parameters)}
    ON CONFLICT (company_id, id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`;
}

function buildDeleteSql(table, ids, parameters) {
  const idArray = parameters.add(ids, `${table.columnsByField.get('id').sqlType}[]`);
  return `DELETE FROM ${table.name} WHERE company_id = $companyId::uuid AND id = ANY(${idArray})`;
}

// In the next two statements, a conflict means a second flush in one transaction. Only the first row describes a
// state that was ever committed.
function buildTombstonesSql(tombstones, parameters) {
  return `
    INSERT INTO tombstones (company_id, removed_at, collection, record_id, owner_ids)
    SELECT $companyId::uuid, $timestamp::timestamptz, *
    FROM json_to_recordset(${parameters.add(JSON.stringify(tombstones), 'json')})
      AS (collection text, "recordId" text, "ownerIds" uuid[])
    ON CONFLICT DO NOTHING`;
}

function buildEndedScopesSql(scopes, parameters) {
  return `
    INSERT INTO previous_scopes (company_id, ended_at, user_id, is_manager, owner_ids)
    SELECT $companyId::uuid, $timestamp::timestamptz, *
    FROM json_to_recordset(${parameters.add(JSON.stringify(scopes), 'json')})
      AS ("userId" uuid, "isManager" boolean, "ownerIds" uuid[])
    ON CONFLICT DO NOTHING`;
}

function listUpdateClauses({ tableChanges, tombstones, endedScopes }, parameters) {
  const clauses = [];
  for (const { table, records, removedIds } of tableChanges) {
    if (removedIds.length > 0) clauses.push(buildDeleteSql(table, removedIds, parameters));
    if (records.length > 0) clauses.push(buildUpsertSql(table, records, parameters));
  }
  if (tombstones.length > 0) clauses.push(buildTombstonesSql(tombstones, parameters));
  if (endedScopes.length > 0) clauses.push(buildEndedScopesSql(endedScopes, parameters));
  return clauses;
}

// An upsert would cost an extra index probe and WAL record for each new row.
function listInsertClauses({ tableChanges }, parameters) {
  const insertions = tableChanges.filter(({ newRecords }) => newRecords.length > 0);
  return mapInTimeSlices(insertions, ({ table, newRecords }) => buildInsertSql(table, newRecords, parameters));
}

/** Writes a set of changes in at most two statements. See changeSet.js for its parts. */
export async function writeChanges({ database, companyId, timestamp, transaction }, changeSet) {
  async function buildStatement(listClauses) {
    const parameters = new BindParameters({ companyId, timestamp });
    return { clauses: await listClauses(changeSet, parameters), bind: parameters.values };
  }
  async function executeStatement({ clauses, bind }) {
    const namedClauses = clauses.map((clause, index) => `write_${index} AS (${clause})`);
    if (clauses.length > 0) await database.query(`WITH ${namedClauses.join(', ')} SELECT 1`, { bind, transaction });
  }

  // The new records, which are most of the bytes, are serialized while PostgreSQL executes the updates.
  const [, insertStatement] = await Promise.all([
    buildStatement(listUpdateClauses).then(executeStatement),
    setImmediate().then(() => buildStatement(listInsertClauses)),
  ]);
  await executeStatement(insertStatement);
}
