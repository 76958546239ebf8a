import { DependencyTracker } from '@roadtill/core';
import { getEntryDefinition, isSignatureEntry, toRecordKey } from './entries.js';

const hasFailed = (entry) => entry.status === 'failed';

/**
 * Finds the entries that cannot be sent because an earlier one failed. Returns a Map from each to the
 * `{ collection, id }` that it waits for. `isBlocker` selects the failures to consider.
 */
export function findHeldEntries(entries, syncedRecords, isBlocker = hasFailed) {
  const dependenciesByEntry = new Map();
  if (!entries.some(isBlocker)) return dependenciesByEntry;

  const tracker = new DependencyTracker();
  const queuedKeys = new Set();
  const expectedRecords = {
    get: (collection, id) => queuedKeys.has(toRecordKey(collection, id)) || syncedRecords.get(collection, id),
  };
  for (const entry of entries) {
    if (isSignatureEntry(entry)) continue;
    const { operation } = entry;
    const { collection, isReviewedOnFailure } = getEntryDefinition(entry);
    if (isBlocker(entry)) {
      // A refused draft of an existing order must not hold up the invoice for what was signed.
      if (isReviewedOnFailure || !expectedRecords.get(collection, operation.payload.id)) tracker.markFailed(operation);
      continue;
    }
    const dependency = entry.status !== 'applied' && tracker.findUnmetDependency(operation, expectedRecords);
    if (dependency) {
      dependenciesByEntry.set(entry, dependency);
      tracker.markFailed(operation);
    } else if (!hasFailed(entry)) {
      queuedKeys.add(toRecordKey(collection, operation.payload.id));
      tracker.markApplied(operation);
    }
  }
  return dependenciesByEntry;
}

function isEditOfSignedOrder({ operation }, syncedRecords) {
  return operation.type === 'order.confirm' && Boolean(syncedRecords.get('orders', operation.payload.id)?.signedAt);
}

/**
 * Returns `failedEntries` with the entries that cannot post without them, or null when that would lose a sale, a
 * payment or a return.
 */
export function findDiscardableEntries(entries, failedEntries, syncedRecords) {
  const isProtected = (entry) => getEntryDefinition(entry).isReviewedOnFailure;
  if (failedEntries.some((entry) => isProtected(entry) && !isEditOfSignedOrder(entry, syncedRecords))) return null;
  const dependents = [...findHeldEntries(entries, syncedRecords, (entry) => failedEntries.includes(entry)).keys()];
  if (dependents.some((entry) => isProtected(entry) || entry.status === 'sent')) return null;
  return [...failedEntries, ...dependents];
}
