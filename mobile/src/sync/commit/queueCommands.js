import { LIMITS, RuleError } from '@roadtill/core';
import base64 from 'base64-js';
import { getDocumentKey, getEntryId, SIGNATURE_UPLOAD } from '../queue/entries.js';
import { findDiscardableEntries } from '../queue/heldEntries.js';
import { countJsonBytes } from '../storage/json.js';
import { planCommit } from './planCommit.js';
import { isInvoiceEntry } from './withdrawal.js';

// Android stores a value above 2 MB but cannot read it back.
const MAX_COMMIT_BYTES = 1_800_000;

/** Stores `requests` under one key, or none of them. Resolves with their outcomes once they are durable. */
export async function commitOperations(replica, requests, options = {}) {
  const storedOutcomes = await replica.transact(async () => {
    const { event, outcomes } = planCommit(replica, requests, options);
    if (countJsonBytes(event) > MAX_COMMIT_BYTES) {
      throw new RuleError('limit_exceeded', 'This is too large to save at once. Split it into smaller parts.');
    }
    const discardedDraft = options.discardDraft ? await replica.drafts.identify(options.discardDraft) : undefined;
    await replica.appendEvent({ ...event, discardedDraft });
    return outcomes;
  });
  // The commit already hides the draft, so the user neither waits for its removal nor is told of a failure.
  if (options.discardDraft) replica.transact(() => replica.drafts.removeDiscarded()).catch(() => {});
  return storedOutcomes;
}

export async function commitSignature(replica, base64Png) {
  if (base64.byteLength(base64Png) > LIMITS.signatureBytes) {
    throw new RuleError('limit_exceeded', 'A signature can be at most 1 MB. Clear it and sign again.');
  }
  const { createId, clock } = replica.services;
  const id = createId();
  const operation = { id, type: SIGNATURE_UPLOAD, createdAt: clock.now().toISOString(), payload: { id, base64Png } };
  const entry = { operation, commitId: id, status: 'pending' };
  await replica.transact(() => replica.appendEvent({ type: 'commit', additions: [{ entry }] }));
}

function listFailedEntries({ queue }, queueItems) {
  const keys = new Set(queueItems.map(({ key }) => key));
  return queue
    .listEntries()
    .filter(({ status, operation }) => status === 'failed' && keys.has(getDocumentKey(operation)));
}

async function updateEntries(replica, entries, fields) {
  if (entries.length > 0) await replica.appendEvent({ type: 'update', ids: entries.map(getEntryId), fields });
}

/** Queues the items' failed operations again, unchanged. */
export function retryItems(replica, queueItems) {
  return replica.transact(() => updateEntries(replica, listFailedEntries(replica, queueItems), { status: 'pending' }));
}

/** Returns the entries that discarding `queueItem` removes, or null when it cannot be discarded. */
export function planDiscard(replica, queueItem) {
  const failedEntries = listFailedEntries(replica, [queueItem]);
  if (failedEntries.length === 0) return null;
  return findDiscardableEntries(replica.queue.listEntries(), failedEntries, replica.cache.records);
}

/** Resolves with the operations that were removed. */
export function discardItem(replica, queueItem) {
  return replica.transact(async () => {
    const entries = planDiscard(replica, queueItem);
    if (!entries) {
      throw new RuleError(
        'not_discardable',
        'Only a failed change that no sale, payment or return needs can be discarded.',
      );
    }
    await replica.appendEvent({ type: 'discard', ids: entries.map(getEntryId) });
    return entries.map(({ operation }) => operation);
  });
}

/** Records that the invoice with `id`, or of the order with `id`, is in the customer's hands. */
export function markInvoiceShared(replica, id) {
  const isOfDocument = ({ operation }) => operation.payload.id === id || operation.payload.orderId === id;
  const isUnmarked = (entry) => isInvoiceEntry(entry) && isOfDocument(entry) && !entry.wasSent && !entry.isShared;
  return replica.transact(() =>
    updateEntries(replica, replica.queue.listEntries().filter(isUnmarked), { isShared: true }),
  );
}
