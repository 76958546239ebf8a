import { getOperationDefinition, RuleError } from '@roadtill/core';
import { getDocumentKey, getEntryDefinition, getEntryId } from '../queue/entries.js';
import { findWithdrawableInvoice, isInvoiceEntry } from './withdrawal.js';

function getWithdrawnEntry(replica, id) {
  const entry = replica.queue.entriesById.get(id);
  const { operation, reason } = findWithdrawableInvoice(replica, entry?.operation.payload.orderId);
  if (operation?.id !== id) throw new RuleError('not_withdrawable', reason ?? 'Only an invoice can be withdrawn.');
  return entry;
}

function assertReplaceable(entry) {
  if (!entry || entry.status === 'applied') {
    throw new RuleError('already_synced', 'The office has already dealt with this, so it can no longer be fixed.');
  }
  if (entry.status === 'sent') {
    throw new RuleError('result_unknown', 'This is on its way to the office. Wait for the result before changing it.');
  }
}

function isSuccessor(request, entry) {
  const { type, payload } = entry.operation;
  if (isInvoiceEntry(entry)) return request.type === type && request.payload.orderId === payload.orderId;
  const { collection, isReviewedOnFailure } = getEntryDefinition(entry);
  const mayChangeType = collection && !isReviewedOnFailure;
  const isSameKind = mayChangeType
    ? getOperationDefinition(request.type)?.collection === collection
    : request.type === type;
  return isSameKind && request.payload.id === payload.id;
}

/** Returns the later entries of the documents that `replacedEntries` belong to. */
function listFollowers(entries, replacedEntries) {
  const documentKeys = new Set();
  return entries.filter((entry) => {
    if (!replacedEntries.includes(entry)) return documentKeys.has(getDocumentKey(entry.operation));
    documentKeys.add(getDocumentKey(entry.operation));
    return false;
  });
}

function planReplacement(queue, requests, replace, withdrawnEntries) {
  const isRetained = (entry) => !withdrawnEntries.includes(entry);
  const namedEntries = replace.map((id) => queue.entriesById.get(id)).filter(isRetained);
  const followers = listFollowers(queue.listEntries(), namedEntries).filter(isRetained);
  if (followers.some(({ operation }) => operation.type === 'order.confirm')) {
    throw new RuleError('superseded', 'A later change to this order replaces this one. Wait for it to sync.');
  }
  // The invoice is reissued with its order, so that a Manager's decision on the old attempt cannot separate the two.
  const invoiceEntries = followers.filter(isInvoiceEntry);
  const removedEntries = [...namedEntries, ...invoiceEntries];
  removedEntries.forEach(assertReplaceable);

  const lacksSuccessor = (entry) => !requests.some((request) => isSuccessor(request, entry));
  if (namedEntries.some((entry) => getEntryDefinition(entry).isReviewedOnFailure && lacksSuccessor(entry))) {
    throw new RuleError('not_discardable', 'A sale, payment or return can be corrected, but not removed.');
  }
  const reissuedRequests = invoiceEntries.filter(lacksSuccessor).map(({ operation }) => operation);

  let positionId = replace[0];
  const steps = [...requests, ...reissuedRequests].map(({ type, payload }) => {
    const predecessor = removedEntries.find((entry) => isSuccessor({ type, payload }, entry));
    if (!predecessor) return { type, payload, positionId };
    positionId = getEntryId(predecessor);
    // Queued payments and returns refer to the record by its first id.
    return { type, payload: { ...payload, id: predecessor.operation.payload.id }, predecessor, positionId };
  });
  return {
    steps,
    removedEntries,
    retriedEntries: followers.filter((entry) => entry.status === 'failed' && !isInvoiceEntry(entry)),
  };
}

/**
 * Decides what a commit removes from the queue and where its operations go. Throws RuleError when it may not.
 *
 * Each step is `{ type, payload, predecessor?, positionId? }`: it succeeds the removed entry `predecessor`, and takes
 * the position of the entry `positionId` instead of going last.
 */
export function planSteps(replica, requests, { withdraw = [], replace = [] }) {
  const withdrawnEntries = withdraw.map((id) => getWithdrawnEntry(replica, id));
  const plan =
    replace.length > 0
      ? planReplacement(replica.queue, requests, replace, withdrawnEntries)
      : { steps: requests, removedEntries: [], retriedEntries: [] };
  return {
    steps: plan.steps.map((step) => ({
      predecessor: withdrawnEntries.find((entry) => isSuccessor(step, entry)),
      ...step,
    })),
    removedIds: [...withdrawnEntries, ...plan.removedEntries].map(getEntryId),
    retriedIds: plan.retriedEntries.map(getEntryId),
  };
}
