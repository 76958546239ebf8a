import { BindParameters, selectRows } from '../database/queries.js';
import { buildVisibilitySql, canSeeAllRecords, uniteScopes } from '../records/visibility.js';
import { listScopesSince } from './pullState.js';

/**
 * Returns the next ids of `table` after `cursor` that the user could see at some time after `since` and cannot see
 * now, as JSON texts in id order.
 */
export async function selectRemovals(state, table, { since, after }, { maxRows }) {
  if (!since) return [];
  const { database, transaction, user, scope, lastRemovals } = state;
  const { collection } = table;
  const scopes = listScopesSince(state, since);
  const mayHaveLostAccess = scopes.length > 1 && !canSeeAllRecords(table, scope);
  const hasTombstones = lastRemovals[collection] > since;
  if (!mayHaveLostAccess && !hasTombstones) return [];

  const parameters = new BindParameters({
    companyId: user.companyId,
    collection,
    since,
    afterId: after?.id ?? '',
    maxRows,
  });
  const widestScope = uniteScopes(scopes);
  const wasOwnerSql = canSeeAllRecords(table, widestScope)
    ? 'TRUE'
    : `owner_ids && ${parameters.add(widestScope.ownerIds, 'uuid[]')}`;
  const wasVisibleSql = mayHaveLostAccess ? buildVisibilitySql(table, widestScope, parameters) : 'FALSE';
  const sql = `
    SELECT record_id FROM (
      SELECT record_id FROM tombstones
      WHERE company_id = $companyId AND collection = $collection AND removed_at > $since AND ${wasOwnerSql}
      UNION SELECT id::text FROM ${table.name} WHERE company_id = $companyId AND ${wasVisibleSql}
    ) candidates
    WHERE record_id > $afterId AND NOT EXISTS (
      SELECT FROM ${table.name}
      WHERE company_id = $companyId AND id = candidates.record_id::${table.columnsByField.get('id').sqlType}
        AND ${buildVisibilitySql(table, scope, parameters)}
    )
    ORDER BY record_id LIMIT $maxRows`;
  const rows = await selectRows(database, sql, parameters.values, transaction);
  return rows.map((row) => JSON.stringify(row.record_id));
}
