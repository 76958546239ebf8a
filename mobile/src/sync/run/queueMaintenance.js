import { RecordStore } from '@roadtill/core';
import { getEntryId } from '../queue/entries.js';
import { findSettledIds, isEntryCached } from '../queue/settlement.js';
import { subtractDays } from '../time.js';

const ARCHIVE_DAYS = 14;
const COMPACTION_EVENT_COUNT = 100;

/** Removes the entries whose outcome the stored pull shows. */
export function settleQueue(replica, serverTime) {
  return replica.transact(async () => {
    const { postedIds, droppedIds, numbersById } = findSettledIds(replica.queue, replica.cache);
    if (postedIds.length + droppedIds.length === 0) return;
    await replica.appendEvent({ type: 'settle', postedIds, droppedIds, numbersById, settledAt: serverTime });
  });
}

export function isCompactionDue({ journal }) {
  return journal.eventCount >= COMPACTION_EVENT_COUNT;
}

/** Moves settled operations from the journal, which every start reads, to the archive, and expires old ones. */
export function compactQueue(replica, serverTime) {
  return replica.transact(async () => {
    const { queue, archive } = replica;
    const cutoff = subtractDays(serverTime, ARCHIVE_DAYS);
    await archive.removeBefore(cutoff);
    await replica.writeWithEviction(() =>
      archive.append(queue.settledEntries.filter(({ settledAt }) => settledAt >= cutoff)),
    );
    const queuedNumbers = new Set(queue.listEntries().map(({ operation }) => operation.payload.tmpNumber));
    const issuedNumbers = [...queue.issuedByNumber.values()].filter(
      ({ tmpNumber, issuedAt }) => issuedAt >= cutoff || queuedNumbers.has(tmpNumber),
    );
    await replica.rewriteQueue({ issuedNumbers });
  });
}

// The backup may or may not hold the operation, which is what the status "sent" means.
function prepareResend({ operation, number, settledAt: _settledAt, ...entry }, cachedEpoch) {
  const previousNumber = number ?? operation.previousNumber;
  return { ...entry, operation: { ...operation, previousNumber }, status: 'sent', wasSent: true, cachedEpoch };
}

/**
 * Queues the archived operations again after the server was restored from an older backup. One atomic rewrite does
 * that and starts a new epoch, which makes the next pull a fresh download. Until then the user works on the old cache.
 */
export function requeueAfterRestore(replica) {
  return replica.transact(async () => {
    const { queue, cache, archive } = replica;
    const postedEntries = [...(await archive.readEntries()), ...queue.settledEntries];
    const queuedEntries = queue.listEntries().map((entry) => {
      if (entry.status === 'pending') return entry;
      return prepareResend(entry, isEntryCached(entry, queue, cache) ? cache.epoch : undefined);
    });
    const entries = [...postedEntries.map((entry) => prepareResend(entry, cache.epoch)), ...queuedEntries];
    // An interrupted compaction leaves an operation in both the archive and the journal.
    const entriesById = new Map(entries.map((entry) => [getEntryId(entry), { ...entry, predatesRestore: true }]));
    await replica.rewriteQueue({ entries: [...entriesById.values()], checkpoint: null, epoch: queue.epoch + 1 });
    await archive.clear();
    replica.fetchedRecords = new RecordStore();
  });
}
