import { allocateInOrder, isInvoiceOverdue, subtractDecimals, sumDecimals } from '@roadtill/core';

/**
 * Returns the amounts that a customer is likely to pay, as `{ value, label, amount, firstInvoices }`.
 * `firstInvoices` are settled before the others when that preset is chosen.
 */
export function listAmountPresets({ customer, openInvoices, invoiceId, today }) {
  const createPreset = (value, label, firstInvoices) => ({
    value,
    label,
    firstInvoices,
    amount: sumDecimals(firstInvoices, ({ residual }) => residual),
  });
  const chosenInvoices = openInvoices.filter(({ id }) => id === invoiceId);
  const overdueInvoices = openInvoices.filter((invoice) => isInvoiceOverdue(invoice, today));
  return [
    createPreset('invoice', 'This invoice', chosenInvoices),
    createPreset('overdue', 'Overdue', overdueInvoices),
    { value: 'all', label: 'Everything', firstInvoices: [], amount: customer?.balance },
  ].filter(({ amount }) => amount > 0);
}

/**
 * Spreads `amount` over `openInvoices`, which are oldest first: as `manualAmounts` (by invoice id) says, or else in
 * order, `firstInvoices` first. `remainder` stays on account, and is negative when the manual amounts are too high.
 */
export function planPayment({ amount, openInvoices, firstInvoices = [], manualAmounts }) {
  const invoices = [...new Set([...firstInvoices, ...openInvoices])];
  const allocations = manualAmounts
    ? invoices
        // A sync may have lowered a residual since the amounts were typed.
        .map(({ id, residual }) => ({ invoiceId: id, amount: Math.min(manualAmounts[id] ?? 0, residual) }))
        .filter((allocation) => allocation.amount > 0)
    : allocateInOrder(invoices, amount);
  const allocatedTotal = sumDecimals(allocations, (allocation) => allocation.amount);
  return { invoices, allocations, remainder: subtractDecimals(amount, allocatedTotal) };
}
