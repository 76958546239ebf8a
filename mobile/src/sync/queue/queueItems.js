import { getOperationDocument } from '@roadtill/core';
import { getDocumentKey, getEntryDefinition, isSilentEntry } from './entries.js';

const isConfirmation = (entry) => entry.operation.type === 'order.confirm';

/** Returns a Map from document key to that document's entries, in queue order. */
export function groupEntriesByDocument(entries) {
  const groups = new Map();
  for (const entry of entries) {
    if (isSilentEntry(entry)) continue;
    const key = getDocumentKey(entry.operation);
    if (groups.has(key)) groups.get(key).push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

// A confirmation replaces the whole order, so the last one counts. Other edits build on the first operation.
const findMainEntry = (entries) => entries.findLast(isConfirmation) ?? entries[0];

function buildQueueItem(key, entries, waitsFor) {
  const failedEntry = findMainEntry(entries.filter(({ status }) => status === 'failed'));
  const mainEntry = failedEntry ?? findMainEntry(entries);
  const operations = entries.map(({ operation }) => operation);
  return {
    key,
    ...getOperationDocument(mainEntry.operation),
    ...mainEntry.summary,
    label: getEntryDefinition(mainEntry).label,
    tmpNumber: mainEntry.operation.payload.tmpNumber,
    state: failedEntry ? 'failed' : 'pending',
    error: failedEntry?.error,
    waitsFor,
    operation: mainEntry.operation,
    operations,
  };
}

// Entries are immutable, so a commit builds only the items that it changes.
const builtItemsByFirstEntry = new WeakMap();

function getQueueItem(key, entries, heldEntries) {
  const waitsFor = heldEntries.get(entries.find((entry) => heldEntries.has(entry)));
  const built = builtItemsByFirstEntry.get(entries[0]);
  const hasSameEntries =
    built?.entries.length === entries.length && entries.every((entry, index) => entry === built.entries[index]);
  if (hasSameEntries && built.item.waitsFor?.id === waitsFor?.id) return built.item;
  const item = buildQueueItem(key, entries, waitsFor);
  builtItemsByFirstEntry.set(entries[0], { entries, item });
  return item;
}

/**
 * Describes the queue as the user sees it, one item per document:
 * `{ key, collection?, id?, label, tmpNumber?, customerId?, amount?, state, error?, waitsFor?, operation, operations }`.
 * `operation` is the one that Fix corrects.
 */
export function buildQueueItems(entries, heldEntries) {
  return [...groupEntriesByDocument(entries)].map(([key, group]) => getQueueItem(key, group, heldEntries));
}
