import { addDecimals, sumDecimals } from '../common/decimal.js';
import { isInvoiceOverdue } from '../invoices/invoiceRecord.js';
import { computeLineValue } from '../orders/totals.js';

/**
 * Sums the documents dated `date`, of one rep or of everyone. Amounts include tax, except `freeValue`. Opening
 * documents and reversed payments are left out.
 */
export function computeTradeTotals(records, { date, repId, currency }) {
  const listDocuments = (collection) =>
    records
      .list(collection)
      .filter((document) => document.date === date && !document.isOpening && (!repId || document.repId === repId));

  const invoices = listDocuments('invoices');
  const creditNotes = listDocuments('creditNotes');
  const payments = listDocuments('payments').filter(({ state }) => state === 'posted');
  const freeLines = invoices
    .flatMap(({ orderId }) => records.get('orders', orderId)?.lines ?? [])
    .filter(({ foc }) => foc);
  return {
    sold: sumDecimals(invoices, ({ total }) => total),
    returned: sumDecimals(creditNotes, ({ total }) => total),
    collected: sumDecimals(payments, ({ amount }) => amount),
    freeValue: sumDecimals(freeLines, (line) => computeLineValue(line, currency)),
    invoiceCount: invoices.length,
    creditNoteCount: creditNotes.length,
    paymentCount: payments.length,
  };
}

/** Returns `{ customerId, amount, invoiceCount, oldestDueDate }` for each overdue customer, largest amount first. */
export function listOverdueAccounts(invoices, today) {
  const accountsByCustomer = new Map();
  for (const { customerId, residual, dueDate } of invoices.filter((invoice) => isInvoiceOverdue(invoice, today))) {
    const account = accountsByCustomer.get(customerId) ?? {
      customerId,
      amount: 0,
      invoiceCount: 0,
      oldestDueDate: dueDate,
    };
    account.amount = addDecimals(account.amount, residual);
    account.invoiceCount += 1;
    if (dueDate < account.oldestDueDate) account.oldestDueDate = dueDate;
    accountsByCustomer.set(customerId, account);
  }
  return [...accountsByCustomer.values()].sort((left, right) => right.amount - left.amount);
}
