import { findOpenInvoices } from '../invoices/invoiceRecord.js';
import { allocateInOrder } from '../payments/allocations.js';

/** Returns the payload of `order.draft` or `order.confirm` for a cart and the result of `priceCart`. */
export function buildOrderPayload({ id, customerId, warehouseId }, { taxRate, lines }) {
  return { id, customerId, warehouseId, taxRate, lines };
}

/**
 * Returns the operations of a sale, to be committed together.
 * A `payment` (`{ journalId, amount, reference }`) goes first so that the credit check counts it. It settles this
 * sale's invoice before the older ones.
 */
export function buildSaleOperations(order, { total, isInvoiced, payment, records, createId }) {
  const { id: orderId, customerId, position } = order;
  const invoiceId = createId();
  const operations = [{ type: 'order.confirm', payload: order }];
  if (isInvoiced) operations.push({ type: 'order.invoice', payload: { id: invoiceId, orderId } });
  if (!payment) return operations;

  const newInvoices = isInvoiced ? [{ id: invoiceId, residual: total }] : [];
  const allocations = allocateInOrder([...newInvoices, ...findOpenInvoices(records, customerId)], payment.amount);
  return [
    { type: 'payment.record', payload: { id: createId(), customerId, position, allocations, ...payment } },
    ...operations,
  ];
}
