import { addDecimals, negateDecimal } from '../common/decimal.js';
import { OPEN_INVOICES_BY_CUSTOMER } from '../invoices/invoiceRecord.js';
import { PAYMENT_REVERSALS_BY_CUSTOMER, PAYMENTS_BY_CUSTOMER } from '../payments/indexes.js';
import { CREDIT_NOTES_BY_CUSTOMER } from '../returns/creditNoteRecord.js';

/**
 * Returns `{ dueDate, residual }` for each invoice that was open at the end of `date`, by undoing the later documents.
 * An allocation has no date, so it counts from the later of its two documents. Returns null when `records` lacks an
 * older document that a later one refers to.
 */
export function listPastResiduals(records, customerId, date) {
  const findLater = (index) => records.find(index, customerId).filter((document) => document.date > date);
  const openInvoices = records.find(OPEN_INVOICES_BY_CUSTOMER, customerId);
  const residualsById = new Map(openInvoices.map(({ id, residual }) => [id, residual]));
  const adjustResidual = (id, delta) => residualsById.set(id, addDecimals(residualsById.get(id) ?? 0, delta));

  const laterPayments = findLater(PAYMENTS_BY_CUSTOMER).filter(({ state }) => state !== 'reversed');
  for (const { allocations } of [...laterPayments, ...findLater(CREDIT_NOTES_BY_CUSTOMER)]) {
    for (const { invoiceId, amount } of allocations) adjustResidual(invoiceId, amount);
  }
  for (const { paymentId } of findLater(PAYMENT_REVERSALS_BY_CUSTOMER)) {
    const payment = records.get('payments', paymentId);
    if (!payment) return null;
    if (payment.date > date) continue;
    for (const { invoiceId, amount } of payment.allocations) adjustResidual(invoiceId, negateDecimal(amount));
  }

  const pastResiduals = [];
  for (const [id, residual] of residualsById) {
    if (residual <= 0) continue;
    const invoice = records.get('invoices', id);
    if (!invoice) return null;
    if (invoice.date <= date) pastResiduals.push({ dueDate: invoice.dueDate, residual });
  }
  return pastResiduals;
}
