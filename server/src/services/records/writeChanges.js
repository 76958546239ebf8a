import { BindParameters } from '../database/queries.js';
import { serializeRecords } from './serializeRecords.js';

// The statement sets these itself, so that no record can name another company or commit.
const IMPLIED_FIELDS = ['companyId', 'updatedAt'];

function buildUpsertSql(table, records, parameters) {
  const columns = table.columns.filter(({ field }) => !IMPLIED_FIELDS.includes(field));
  const names = ['updated_at', ...columns.map(({ name }) => name)];
  const definitions = columns.map(({ field, sqlType }) => `"${field}" ${sqlType}`);
  return `
    INSERT INTO ${table.name} (company_id, ${names.join(', ')})
    SELECT $companyId::uuid, $timestamp::timestamptz, *
    FROM json_to_recordset(${parameters.add(serializeRecords(table, records), 'json')}) AS (${definitions.join(', ')})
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

/** Writes a non-empty set of changes in one statement. See changeSet.js for its parts. */
export async function writeChanges(
  { database, companyId, timestamp, transaction },
  { tableChanges, tombstones, endedScopes },
) {
  const parameters = new BindParameters({ companyId, timestamp });
  const statements = [];
  for (const { table, records, removedIds } of tableChanges) {
    if (removedIds.length > 0) statements.push(buildDeleteSql(table, removedIds, parameters));
    if (records.length > 0) statements.push(buildUpsertSql(table, records, parameters));
  }
  if (tombstones.length > 0) statements.push(buildTombstonesSql(tombstones, parameters));
  if (endedScopes.length > 0) statements.push(buildEndedScopesSql(endedScopes, parameters));
  const clauses = statements.map((statement, index) => `write_${index} AS (${statement})`);
  await database.query(`WITH ${clauses.join(', ')} SELECT 1`, { bind: parameters.values, transaction });
}
