import assert from 'node:assert/strict';
import { computeOrderTotal, toMillionths } from '../exactArithmetic.js';

const DOCUMENT_COLLECTIONS_BY_TYPE = {
  'order.invoice': 'invoices',
  'payment.record': 'payments',
  'payment.reverse': 'paymentReversals',
  'return.record': 'creditNotes',
};

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** Returns the saves that still stand. A fix saves a document again under the same id, which replaces the first. */
function listCurrentSaves({ savesById }) {
  const getKey = ({ id, type, payload }) => (DOCUMENT_COLLECTIONS_BY_TYPE[type] ? payload.id : id);
  const savesByKey = new Map([...savesById.values()].map((save) => [getKey(save.operation), save]));
  // A failed notification.read is dropped on purpose, and its notifications show as unread again.
  return [...savesByKey.values()].filter(
    ({ operation, isRetracted }) => !isRetracted && operation.type !== 'notification.read',
  );
}

/** Tells whether a Manager dismissed the operation's document, or a later confirmation of its order replaced it. */
function wasResolvedByReview({ id, type, payload }, reviewItems) {
  return reviewItems.some(
    ({ state, documentId, operationIds }) =>
      (state === 'dismissed' && documentId === (payload.orderId ?? payload.id)) ||
      (state !== 'open' && type === 'order.confirm' && operationIds.includes(id)),
  );
}

function checkPostedDocument(document, { operation: { type, payload }, confirmedOrder }, decimals) {
  assert.equal(document.tmpNumber, payload.tmpNumber ?? null, `${document.number} lost its TMP number`);
  if (type === 'payment.record') assert.equal(document.amount, payload.amount, `${document.number} has another amount`);
  if (type === 'order.invoice') {
    const expectedTotal = computeOrderTotal(confirmedOrder, decimals);
    assert.equal(toMillionths(document.total), expectedTotal, `${document.number} differs from the lines handed over`);
  }
}

/** Checks that everything `user` was told was saved has posted once, stands visibly failed, or was dismissed. */
export function checkSaves(books, user, decimals) {
  const loggedOperations = indexById(books.operations);
  const documents = indexById(Object.values(DOCUMENT_COLLECTIONS_BY_TYPE).flatMap((collection) => books[collection]));
  const reviewItems = books.reviewItems.filter(({ kind, userId }) => kind === 'failed' && userId === user.account.id);
  const queuedOperations = indexById(user.listApps()[0].state.queueItems.flatMap(({ operations }) => operations));

  for (const save of listCurrentSaves(user)) {
    const { id, type, payload } = save.operation;
    const subject = `${type} ${id} of ${user.account.displayName}`;
    const document = DOCUMENT_COLLECTIONS_BY_TYPE[type] && documents.get(payload.id);
    const hasPosted = DOCUMENT_COLLECTIONS_BY_TYPE[type] ? Boolean(document) : loggedOperations.has(id);
    if (queuedOperations.has(id))
      assert.ok(!loggedOperations.has(id), `${subject} has posted but is shown as not posted`);
    else assert.ok(hasPosted || wasResolvedByReview(save.operation, reviewItems), `${subject} was lost`);
  }

  for (const { operation, ...save } of user.savesById.values()) {
    const document = documents.get(operation.payload.id);
    if (document?.operationId === operation.id) checkPostedDocument(document, { operation, ...save }, decimals);
  }

  for (const { id, type, userId } of books.operations) {
    const isUsersDocument = userId === user.account.id && DOCUMENT_COLLECTIONS_BY_TYPE[type];
    assert.ok(!isUsersDocument || user.savesById.has(id), `${type} ${id} has posted although its save was refused`);
  }
}
