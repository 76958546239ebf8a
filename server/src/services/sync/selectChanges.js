import { selectRows } from '../database/queries.js';
import { buildPublicJsonSql } from '../records/recordJson.js';
import { buildVisibilitySql, canSeeAllRecords, intersectScopes } from '../records/visibility.js';
import { listScopesSince } from './pullState.js';
import { buildWorkingSetSql, createPullParameters } from './workingSet.js';

/** Returns the condition for the rows that a device synced up to `since` lacks, or null if there are none. */
function buildMissingRowsSql(state, table, since, parameters) {
  if (!since) return buildWorkingSetSql(table);
  const scopes = listScopesSince(state, since);
  const hasRoleChanged = scopes.some(({ isManager }) => isManager !== state.scope.isManager);
  if (hasRoleChanged && table.sync.managerOnlyFields.length > 0) return 'TRUE';

  const changedSql = `updated_at > ${parameters.add(since, 'timestamptz')}`;
  const narrowestScope = intersectScopes(scopes);
  if (scopes.length > 1 && !canSeeAllRecords(table, narrowestScope)) {
    return `(${changedSql} OR ${buildVisibilitySql(table, narrowestScope, parameters)} IS NOT TRUE)`;
  }
  return state.lastChanges[table.collection] > since ? changedSql : null;
}

/** Returns the next records of `table` after `cursor`, as JSON texts in (updatedAt, id) order. */
export async function selectChanges(state, table, cursor, { maxRows, maxBytes }) {
  const { since, until, after } = cursor;
  if (!state.lastChanges[table.collection]) return [];
  const parameters = createPullParameters(state, cursor);
  const missingRowsSql = buildMissingRowsSql(state, table, since, parameters);
  if (!missingRowsSql) return [];

  const conditions = [
    'company_id = $companyId',
    `updated_at <= ${parameters.add(until, 'timestamptz')}`,
    buildVisibilitySql(table, state.scope, parameters),
    missingRowsSql,
  ];
  if (after) {
    const afterId = parameters.add(after.id, table.columnsByField.get('id').sqlType);
    conditions.push(`(updated_at, id) > (${parameters.add(after.updatedAt, 'timestamptz')}, ${afterId})`);
  }
  // PostgreSQL evaluates a WITH query only as far as it is read, so it builds no JSON past the byte limit.
  const sql = `
    WITH candidates AS MATERIALIZED (
      SELECT json_text, row_number() OVER running AS row_count, sum(octet_length(json_text)) OVER running AS byte_count
      FROM (
        SELECT updated_at, id, ${buildPublicJsonSql(table.collection, state.user, parameters)}::text AS json_text
        FROM ${table.name} WHERE ${conditions.join(' AND ')}
        ORDER BY updated_at, id LIMIT ${parameters.add(maxRows, 'bigint')}
      ) ordered_rows
      WINDOW running AS (ORDER BY updated_at, id ROWS UNBOUNDED PRECEDING)
    )
    SELECT json_text FROM candidates
    LIMIT (SELECT row_count FROM candidates WHERE byte_count >= ${parameters.add(maxBytes, 'bigint')} LIMIT 1)`;
  const rows = await selectRows(state.database, sql, parameters.values, state.transaction);
  return rows.map((row) => row.json_text);
}
