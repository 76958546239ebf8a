import assert from 'node:assert/strict';
import { toMillionths } from '../exactArithmetic.js';
import { sumBalanceEffects } from './balances.js';

/** Checks, at any moment, that a device counts each queued document once and has not dropped its last payment. */
export function checkView({ view, syncedRecords, queueItems }, customerId, lastPaymentId) {
  const queuedIds = new Set(queueItems.flatMap(({ operations }) => operations.map(({ payload }) => payload.id)));
  const listQueuedDocuments = (collection) =>
    [...queuedIds]
      .filter((id) => !syncedRecords.get(collection, id))
      .map((id) => view.get(collection, id))
      .filter((record) => record?.customerId === customerId);
  const syncedBalance = toMillionths(syncedRecords.get('customers', customerId)?.balance ?? 0);
  assert.equal(
    toMillionths(view.get('customers', customerId).balance),
    syncedBalance + sumBalanceEffects(listQueuedDocuments),
    `The shown balance of customer ${customerId} is not its pulled balance plus the queued documents`,
  );

  if (!lastPaymentId || view.get('payments', lastPaymentId)) return;
  const isDismissal = ({ documentId, state }) => documentId === lastPaymentId && state === 'dismissed';
  assert.ok(syncedRecords.list('reviewItems').some(isDismissal), `Saved payment ${lastPaymentId} is no longer shown`);
}
