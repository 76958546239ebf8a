import { negateDecimal, subtractDecimals } from '../common/decimal.js';
import { compareDocumentsByAge } from '../common/text.js';
import { adjustAccount } from '../customers/account.js';
import { settleInvoice } from '../invoices/invoiceRecord.js';
import { UNALLOCATED_CREDIT_NOTES_BY_CUSTOMER } from '../returns/creditNoteRecord.js';
import { mergeAllocations } from './allocations.js';
import { UNALLOCATED_PAYMENTS_BY_CUSTOMER } from './indexes.js';

export function prefetchAccount(records, customerId) {
  records.get('customers', customerId);
  records.find(UNALLOCATED_PAYMENTS_BY_CUSTOMER, customerId);
}

/** Returns `{ collection, record }` for each payment and credit note with an unallocated part, oldest first. */
export function findCreditSources(records, customerId) {
  return [UNALLOCATED_PAYMENTS_BY_CUSTOMER, UNALLOCATED_CREDIT_NOTES_BY_CUSTOMER]
    .flatMap((index) => records.find(index, customerId).map((record) => ({ collection: index.collection, record })))
    .sort((left, right) => compareDocumentsByAge(left.record, right.record));
}

/** Moves at most `maxAmount` from a credit source to an invoice. Returns the amount moved. */
export function allocateCredit(context, { collection, record }, invoiceId, maxAmount) {
  const amount = settleInvoice(context, invoiceId, Math.min(maxAmount, record.unallocated));
  context.save(collection, {
    ...record,
    allocations: mergeAllocations([...record.allocations, { invoiceId, amount }]),
    unallocated: subtractDecimals(record.unallocated, amount),
  });
  adjustAccount(context, record.customerId, { credit: negateDecimal(amount) });
  return amount;
}

/** Applies the payments that were allocated to `invoice` before it existed. */
export function applyPendingAllocations(context, invoice) {
  if (context.getRequired('customers', invoice.customerId).credit === 0) return;
  const payments = context.records.find(UNALLOCATED_PAYMENTS_BY_CUSTOMER, invoice.customerId);
  for (const payment of payments.sort(compareDocumentsByAge)) {
    const pending = payment.pendingAllocations.find(({ invoiceId }) => invoiceId === invoice.id);
    if (!pending) continue;
    const record = { ...payment, pendingAllocations: payment.pendingAllocations.filter((other) => other !== pending) };
    allocateCredit(context, { collection: 'payments', record }, invoice.id, pending.amount);
  }
}
