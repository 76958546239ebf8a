import { HttpError } from '../../middlewares/HttpError.js';
import { selectRows } from '../database/queries.js';

/** The NOTIFY channel on which each commit is announced as `{ companyId, timestamp, hasUserChanges }`. */
export const COMMIT_CHANNEL = 'roadtill_commits';

const SELECT_COUNTER_SQL = 'SELECT last_commit_at FROM commit_counters WHERE company_id = $companyId';

const RECORD_COMMIT_SQL = `
  WITH counter AS (
    UPDATE commit_counters
    SET last_commit_at = $timestamp, last_changes = last_changes || $changes, last_removals = last_removals || $removals
    WHERE company_id = $companyId
  ), log_entry AS (
    INSERT INTO commits (company_id, committed_at) VALUES ($companyId, $timestamp)
  )
  SELECT pg_notify('${COMMIT_CHANNEL}', $notification)`;

/** Locks the company's counter row until `transaction` ends. Returns the timestamp of the last commit. */
export async function lockCommitCounter(database, companyId, transaction) {
  const [counter] = await selectRows(database, `${SELECT_COUNTER_SQL} FOR UPDATE`, { companyId }, transaction);
  if (counter) return counter.last_commit_at.toISOString();
  const insertSql = 'INSERT INTO commit_counters (company_id) VALUES ($companyId) ON CONFLICT DO NOTHING';
  await database.query(insertSql, { bind: { companyId }, transaction });
  return lockCommitCounter(database, companyId, transaction);
}

export async function selectLastCommitAt(database, companyId, transaction) {
  const [counter] = await selectRows(database, SELECT_COUNTER_SQL, { companyId }, transaction);
  return counter.last_commit_at.toISOString();
}

/** Returns `now`, or one millisecond after `lastCommitAt` if the clock has not passed it. */
export function getNextTimestamp(lastCommitAt, now) {
  return new Date(Math.max(now.getTime(), Date.parse(lastCommitAt) + 1)).toISOString();
}

/** Advances the counter row to the session's timestamp. Listeners are notified when the transaction commits. */
export async function recordCommit({
  database,
  companyId,
  timestamp,
  transaction,
  changedCollections,
  tombstonedCollections,
}) {
  const serializeTimestamps = (collections) =>
    JSON.stringify(Object.fromEntries([...collections].map((collection) => [collection, timestamp])));
  const bind = {
    companyId,
    timestamp,
    changes: serializeTimestamps(changedCollections),
    removals: serializeTimestamps(tombstonedCollections),
    notification: JSON.stringify({ companyId, timestamp, hasUserChanges: changedCollections.has('users') }),
  };
  await database.query(RECORD_COMMIT_SQL, { bind, transaction });
}

/** Throws 409 `server_restored` unless `timestamp` is a commit of this company in this database. */
export async function assertKnownCommit(database, companyId, timestamp) {
  const sql = 'SELECT 1 FROM commits WHERE company_id = $companyId AND committed_at = $timestamp';
  const rows = await selectRows(database, sql, { companyId, timestamp });
  if (rows.length > 0) return;
  const message = 'The server was restored from a backup. Send recent work again and download afresh.';
  throw new HttpError(409, 'server_restored', message);
}
