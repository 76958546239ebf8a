import { UnreadableQueueError } from '../errors.js';
import { groupEntriesByDocument } from '../queue/queueItems.js';
import { QueueJournal } from '../queue/QueueJournal.js';
import { getStorageLockName } from '../Replica.js';

async function countWaitingDocuments({ storage, instances }, userId) {
  const journal = new QueueJournal(storage, userId);
  try {
    await instances.runExclusive(getStorageLockName(userId), () => journal.refresh());
  } catch (error) {
    if (!(error instanceof UnreadableQueueError)) throw error;
    // An unreadable queue must not look empty. Its owner sees the error on signing in.
    return 1;
  }
  return groupEntriesByDocument(journal.state.listEntries().filter(({ status }) => status !== 'applied')).size;
}

/** Returns `{ displayName, email, count }` for each account that has documents the office has not received. */
export async function listWaitingQueues(services, accounts) {
  const queues = [];
  for (const { userId, displayName, email } of accounts) {
    const count = await countWaitingDocuments(services, userId);
    if (count > 0) queues.push({ displayName, email, count });
  }
  return queues;
}
