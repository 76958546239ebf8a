import { selectRows } from '../database/queries.js';
import { buildIsoTimeSql, buildStoredJsonSql } from '../records/recordJson.js';
import { getScope } from '../records/visibility.js';

const PULL_STATE_SQL = `
  SELECT
    ${buildStoredJsonSql('users')} AS "user",
    ${buildIsoTimeSql('last_commit_at')} AS "lastCommitAt",
    last_changes AS "lastChanges",
    last_removals AS "lastRemovals",
    (SELECT time_zone FROM companies WHERE company_id = $companyId) AS "timeZone",
    (SELECT coalesce(json_agg(scopes), '[]') FROM (
      SELECT ${buildIsoTimeSql('ended_at')} AS "endedAt", is_manager AS "isManager", owner_ids AS "ownerIds"
      FROM previous_scopes WHERE company_id = $companyId AND user_id = $userId
    ) scopes) AS "previousScopes"
  FROM users JOIN commit_counters USING (company_id)
  WHERE company_id = $companyId AND id = $userId`;

/** Reads what decides a page's content. The user is read again, so that visibility matches the snapshot. */
export async function selectPullState(database, { id: userId, companyId }, transaction) {
  const [state] = await selectRows(database, PULL_STATE_SQL, { companyId, userId }, transaction);
  return { ...state, database, transaction, scope: getScope(state.user) };
}

/** Returns every scope that the user has had after `since`, including the current one. */
export function listScopesSince({ scope, previousScopes }, since) {
  return [scope, ...previousScopes.filter(({ endedAt }) => endedAt > since)];
}
