import { getDateInZone } from '@roadtill/core';
import { SYNCED_TABLES } from '../../models/index.js';
import { BindParameters, selectRows } from '../database/queries.js';
import { buildVisibilitySql } from '../records/visibility.js';

const MILLISECONDS_PER_DAY = 86_400_000;
const REP_RECENT_DAYS = 14;
const MANAGER_RECENT_DAYS = 2;

function isRecent(userColumn) {
  if (!userColumn) return 'updated_at >= $recentSince';
  return `(updated_at >= $recentSince AND ($isManager OR ${userColumn} = $userId))`;
}

/** Returns the bind parameters that a model's `workingSet` may use. */
export function createPullParameters({ user, scope, timeZone }, { startedAt }) {
  const recentDays = scope.isManager ? MANAGER_RECENT_DAYS : REP_RECENT_DAYS;
  return new BindParameters({
    companyId: user.companyId,
    userId: user.id,
    isManager: scope.isManager,
    today: getDateInZone(startedAt, timeZone),
    recentSince: new Date(Date.parse(startedAt) - recentDays * MILLISECONDS_PER_DAY).toISOString(),
  });
}

export function buildWorkingSetSql(table) {
  return `(${table.sync.workingSet({ isRecent })})`;
}

export async function countWorkingSet(state, cursor) {
  const parameters = createPullParameters(state, cursor);
  const counts = SYNCED_TABLES.map(
    (table) => `(
      SELECT count(*) FROM ${table.name}
      WHERE company_id = $companyId AND ${buildVisibilitySql(table, state.scope, parameters)}
        AND ${buildWorkingSetSql(table)})`,
  );
  const sql = `SELECT (${counts.join(' + ')})::integer AS count`;
  const [{ count }] = await selectRows(state.database, sql, parameters.values, state.transaction);
  return count;
}
