import { getNextTimestamp, lockCommitCounter, recordCommit } from './commits.js';
import { KeyedQueue } from './KeyedQueue.js';
import { WriteSession } from './WriteSession.js';

const PRELOADED_COLLECTIONS = ['companies', 'users', 'counters'];

// Writers wait here before they take a connection. Waiting on the row lock instead would exhaust the pool.
const queuesByDatabase = new WeakMap();

async function runSession({ database, clock }, companyId, transaction, write) {
  const lastCommitAt = await lockCommitCounter(database, companyId, transaction);
  const timestamp = getNextTimestamp(lastCommitAt, clock.now());
  const session = new WriteSession({ database, companyId, transaction, lastCommitAt, timestamp });
  await session.prefetch((records) => PRELOADED_COLLECTIONS.forEach((collection) => records.list(collection)));
  const result = await write(session);
  await session.flush();
  if (session.hasFlushedChanges) await recordCommit(session);
  return result;
}

/**
 * The only way to write synced records. Calls `write(session)` with a WriteSession while the company is locked,
 * stores its changes as one commit, and returns its result. If `write` rejects, nothing is stored.
 */
export function writeCompanyRecords(dependencies, companyId, write) {
  const { database } = dependencies;
  if (!queuesByDatabase.has(database)) queuesByDatabase.set(database, new KeyedQueue());
  const runTransaction = () =>
    database.transaction((transaction) => runSession(dependencies, companyId, transaction, write));
  return queuesByDatabase.get(database).add(companyId, runTransaction);
}
