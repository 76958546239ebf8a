import { applyOperation, RuleError } from '@roadtill/core';
import { getSignatureUrl, isSignatureEntry } from '../queue/entries.js';

/** Adds the records that `entry` refers to and that the cache no longer holds. */
export function restoreReferences({ references = [] }, records) {
  for (const { collection, record } of references) {
    if (!records.get(collection, record.id)) records.put(collection, record);
  }
}

/** Applies a queue entry to `records` with the waivable rules waived, so that newer data does not hide a sale. */
export function replayEntry(entry, records, userId) {
  if (isSignatureEntry(entry)) {
    records.put('users', { ...records.get('users', userId), signatureUrl: getSignatureUrl(entry) });
    return;
  }
  const { operation } = entry;
  restoreReferences(entry, records);
  try {
    applyOperation(operation, { records, actorId: userId, timestamp: operation.createdAt, isOverride: true });
  } catch (error) {
    // The entry stays queued for the server to judge. Throwing here would keep the whole queue from syncing.
    if (!(error instanceof RuleError)) console.error(`Replay of operation ${operation.id} failed`, error);
  }
}
