import { FAILURES_BY_DOCUMENT, getOperationDocument } from '@roadtill/core';
import { getEntryDefinition, getEntryId, isSignatureEntry, isSilentEntry } from './entries.js';
import { findHeldEntries } from './heldEntries.js';

/** Tells whether the cache already holds the effects of `entry`, so that replaying it would count them twice. */
export function isEntryCached(entry, queue, cache) {
  if (!cache.isUsable) return false;
  if (cache.epoch !== queue.epoch) return entry.cachedEpoch === cache.epoch;
  return entry.status === 'applied' && !isSignatureEntry(entry) && entry.appliedAt <= cache.timestamp;
}

/** Returns a Map from each failed or held entry whose review item has been closed to that item. */
function findReviewedEntries(entries, syncedRecords) {
  const heldEntries = findHeldEntries(entries, syncedRecords);
  const itemsByEntry = new Map();
  const dismissalsByDocumentId = new Map();
  for (const entry of entries) {
    const isHeld = heldEntries.has(entry);
    const document = (isHeld || entry.status === 'failed') && getOperationDocument(entry.operation);
    if (!document) continue;
    const closedItem = syncedRecords
      .find(FAILURES_BY_DOCUMENT, document.id)
      .find(({ state, operationIds }) => state !== 'open' && operationIds.includes(getEntryId(entry)));
    const item = closedItem ?? (isHeld ? dismissalsByDocumentId.get(document.id) : undefined);
    if (item) itemsByEntry.set(entry, item);
    if (item?.state === 'dismissed') dismissalsByDocumentId.set(document.id, item);
  }
  return itemsByEntry;
}

// Goods and cash changed hands whatever the server says, and a refused new record must stay for what refers to it.
function isShownAfterFailure(entry, syncedRecords) {
  const { isReviewedOnFailure, isImmutable, collection } = getEntryDefinition(entry);
  if (isReviewedOnFailure) return true;
  return Boolean(collection) && !isImmutable && !syncedRecords.get(collection, entry.operation.payload.id);
}

/** Returns the entries to replay over the cache. */
export function listVisibleEntries(queue, cache) {
  const entries = queue.listEntries();
  const reviewedEntries = findReviewedEntries(entries, cache.records);
  return entries.filter(
    (entry) =>
      !isEntryCached(entry, queue, cache) &&
      !reviewedEntries.has(entry) &&
      (entry.status !== 'failed' || isShownAfterFailure(entry, cache.records)),
  );
}

// Review items get their ids from the server, so one that a restore lost comes back as another item.
const isObsoleteReview = ({ predatesRestore, operation }) => predatesRestore && operation.type.startsWith('review.');

/**
 * Returns the ids of the entries that leave the queue after a pull: `postedIds` go on to the archive. `numbersById` has
 * the final numbers of those that a Manager posted, which no push returned.
 */
export function findSettledIds(queue, cache) {
  const entries = queue.listEntries();
  const reviewedEntries = findReviewedEntries(entries, cache.records);
  const postedIds = [];
  const droppedIds = [];
  const numbersById = {};
  for (const entry of entries) {
    const id = getEntryId(entry);
    const item = reviewedEntries.get(entry);
    const isPulled = entry.status === 'applied' && (isSignatureEntry(entry) || isEntryCached(entry, queue, cache));
    const wasPostedByManager = item?.state === 'posted' && item.operations.some((operation) => operation.id === id);
    if (wasPostedByManager) {
      numbersById[id] = cache.records.get(getEntryDefinition(entry).collection, entry.operation.payload.id)?.number;
    }
    if (isPulled || wasPostedByManager) postedIds.push(id);
    else if (item || (entry.status === 'failed' && (isSilentEntry(entry) || isObsoleteReview(entry))))
      droppedIds.push(id);
  }
  return { postedIds, droppedIds, numbersById };
}
