import { canChangeOrder } from '@roadtill/core';
import { useDeferredValue, useMemo } from 'react';
import { useClient, useQueue, useRecordView, useUser } from '../../../store/index.js';

function resolveEditBase({ client, view, queue, user, orderId, fixOperationId }) {
  if (fixOperationId) {
    const isQueued = queue.some(({ operations }) => operations.some(({ id }) => id === fixOperationId));
    if (!isQueued) return { records: view, refusal: 'The office has already dealt with this order.' };
    return { records: client.getRecordsBefore(fixOperationId), commitOptions: { replace: [fixOperationId] } };
  }
  const order = orderId && view.get('orders', orderId);
  if (!order) return { records: view };
  if (!canChangeOrder(user, order)) return { records: view, refusal: 'You can only change your own orders.' };
  if (order.state === 'cancelled')
    return { records: view, refusal: 'This order was cancelled, so it cannot be changed.' };
  if (order.state !== 'invoiced') return { records: view };

  const { operation, reason } = client.getWithdrawableInvoice(orderId);
  if (!operation) return { records: view, refusal: reason };
  const commitOptions = { withdraw: [operation.id] };
  return { records: client.preview([], commitOptions).records, commitOptions };
}

/**
 * Returns what an edit starts from: the `records` without the queued operation that it replaces or withdraws, the
 * `commitOptions` that do so, and a `refusal` when the order can no longer be changed.
 */
export function useEditBase({ orderId, fixOperationId }) {
  const client = useClient();
  // Deferred, so that a saved order's editor closes before it is priced against the stock that it has just taken.
  const view = useDeferredValue(useRecordView());
  const queue = useQueue();
  const user = useUser();
  return useMemo(
    () => resolveEditBase({ client, view, queue, user, orderId, fixOperationId }),
    [client, view, queue, user, orderId, fixOperationId],
  );
}
