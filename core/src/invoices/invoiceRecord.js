import { addDaysToDate } from '../common/dates.js';
import { addDecimals, negateDecimal } from '../common/decimal.js';
import { compareDocumentsByAge } from '../common/text.js';
import { defineIndex } from '../engine/indexes.js';

export const INVOICES_BY_CUSTOMER = defineIndex({ collection: 'invoices', fields: ['customerId'] });
export const OPEN_INVOICES_BY_CUSTOMER = defineIndex({
  collection: 'invoices',
  fields: ['customerId'],
  positiveField: 'residual',
});

/** Returns a customer's invoices that have a residual, oldest first. */
export function findOpenInvoices(records, customerId) {
  return records.find(OPEN_INVOICES_BY_CUSTOMER, customerId).sort(compareDocumentsByAge);
}

export function isInvoiceOverdue({ residual, dueDate }, today) {
  return residual > 0 && dueDate < today;
}

function getInvoiceState({ residual, total, isFullyReturned }) {
  if (residual === 0) return isFullyReturned ? 'reversed' : 'paid';
  return residual < total ? 'partial' : 'open';
}

/** Saves a new invoice. The caller adjusts the customer's account. */
export function createInvoice(context, fields) {
  const {
    id,
    number,
    tmpNumber = null,
    orderId = null,
    customerId,
    repId,
    subtotal,
    tax,
    total,
    date = context.date,
  } = fields;
  const { termsDays } = context.getRequired('customers', customerId);
  return context.save('invoices', {
    id,
    number,
    tmpNumber,
    orderId,
    customerId,
    repId,
    subtotal,
    tax,
    total,
    residual: total,
    state: getInvoiceState({ residual: total, total }),
    returnedQuantities: {},
    isFullyReturned: false,
    isOpening: orderId === null,
    date,
    dueDate: fields.dueDate ?? addDaysToDate(date, termsDays),
    createdAt: context.occurredAt,
    operationId: context.operation.id,
  });
}

/** The only writer of an invoice's `residual` and `state`. */
export function adjustResidual(context, invoiceId, delta) {
  const invoice = { ...context.getRequired('invoices', invoiceId) };
  invoice.residual = addDecimals(invoice.residual, delta);
  invoice.state = getInvoiceState(invoice);
  context.save('invoices', invoice);
}

/** Lowers an invoice's residual by at most `amount`. Returns the amount that fitted. */
export function settleInvoice(context, invoiceId, amount) {
  const settledAmount = Math.min(amount, context.getRequired('invoices', invoiceId).residual);
  adjustResidual(context, invoiceId, negateDecimal(settledAmount));
  return settledAmount;
}
