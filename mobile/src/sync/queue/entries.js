import { getOperationDefinition, getOperationDocument } from '@roadtill/core';

/**
 * A queue entry is an `operation`, as the API takes it, with what the device knows about it:
 *
 * - `status`: "pending", "sent" (result unknown), "applied" (with `appliedAt` and `number`) or "failed" (with `error`).
 * - `commitId`: the same for the entries that were saved together.
 * - `wasSent`, `isShared`: it has left the device, in a request or on paper.
 * - `ownsNumber`: its TMP number was issued for its record.
 * - `summary`: `{ customerId, amount }`, for the Sync queue.
 * - `references`: `[{ collection, record }]` that it needs for replay and that the cache might not keep.
 * - `cachedEpoch`: set after a server restore, on an entry whose effects the cache of that epoch already holds.
 * - `predatesRestore`, `retriedForChangeAt`: see `retryRestoreFailures`.
 */

/** The one kind of entry that is not a core operation. Its payload is `{ id, base64Png }`. */
export const SIGNATURE_UPLOAD = 'signature.upload';

const SIGNATURE_DEFINITION = { type: SIGNATURE_UPLOAD, label: 'Signature' };

export const getEntryId = (entry) => entry.operation.id;

export const isSignatureEntry = (entry) => entry.operation.type === SIGNATURE_UPLOAD;

export const getSignatureUrl = (entry) => `/media/signatures/${entry.operation.payload.id}`;

/** Tells whether the entry is housekeeping, which the user neither counts nor sees. */
export const isSilentEntry = (entry) => entry.operation.type === 'notification.read';

export function getEntryDefinition(entry) {
  return isSignatureEntry(entry) ? SIGNATURE_DEFINITION : getOperationDefinition(entry.operation.type);
}

export const toRecordKey = (collection, id) => `${collection}/${id}`;

const documentKeysByOperation = new WeakMap();

/** Returns the key that the operations of one document share. An operation without a document stands alone. */
export function getDocumentKey(operation) {
  if (!documentKeysByOperation.has(operation)) {
    const document = getOperationDocument(operation);
    documentKeysByOperation.set(operation, document ? toRecordKey(document.collection, document.id) : operation.id);
  }
  return documentKeysByOperation.get(operation);
}
