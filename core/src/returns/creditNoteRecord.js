import { negateDecimal, subtractDecimals } from '../common/decimal.js';
import { adjustAccount } from '../customers/account.js';
import { defineIndex } from '../engine/indexes.js';
import { settleInvoice } from '../invoices/invoiceRecord.js';

export const CREDIT_NOTES_BY_CUSTOMER = defineIndex({ collection: 'creditNotes', fields: ['customerId'] });

export const UNALLOCATED_CREDIT_NOTES_BY_CUSTOMER = defineIndex({
  collection: 'creditNotes',
  fields: ['customerId'],
  positiveField: 'unallocated',
});

/** Saves a new credit note. It lowers its invoice's residual, and the excess becomes credit on account. */
export function createCreditNote(context, fields) {
  const { invoiceId = null, customerId, total } = fields;
  const settledAmount = invoiceId ? settleInvoice(context, invoiceId, total) : 0;
  const unallocated = subtractDecimals(total, settledAmount);
  adjustAccount(context, customerId, { balance: negateDecimal(total), credit: unallocated });
  return context.save('creditNotes', {
    tmpNumber: null,
    invoiceNumber: null,
    warehouseId: null,
    taxRate: 0,
    lines: [],
    approvedBy: null,
    signatureUrl: null,
    position: null,
    date: context.date,
    ...fields,
    invoiceId,
    allocations: settledAmount > 0 ? [{ invoiceId, amount: settledAmount }] : [],
    unallocated,
    isOpening: invoiceId === null,
    flags: [],
    createdAt: context.occurredAt,
    operationId: context.operation.id,
  });
}
