const refuse = (cause) => ({ reason: `${cause}, so the order cannot be changed. Make a return instead.` });

export const isInvoiceEntry = (entry) => entry.operation.type === 'order.invoice';

/** Returns `{ operation }` when the order's queued invoice can still be withdrawn, or else `{ reason }`. */
export function findWithdrawableInvoice({ queue, view }, orderId) {
  const entry = queue
    .listEntries()
    .find((other) => isInvoiceEntry(other) && other.operation.payload.orderId === orderId);
  const invoice = entry && view.overlay.get('invoices', entry.operation.payload.id);
  if (!invoice || entry.wasSent) return refuse('The invoice has already been sent to the office');
  if (entry.isShared) return refuse('The invoice has been shared or printed');
  if (Object.keys(invoice.returnedQuantities).length > 0) return refuse('Goods have been returned against the invoice');
  if (invoice.residual !== invoice.total) return refuse('A payment has been put against the invoice');
  return { operation: entry.operation };
}
