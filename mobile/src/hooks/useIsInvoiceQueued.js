import { useRecord } from '../store/index.js';

/** Returns whether `order` has an invoice that the server has not numbered yet. */
export function useIsInvoiceQueued(order) {
  const invoice = useRecord('invoices', order.invoiceId);
  return Boolean(invoice) && invoice.number === invoice.tmpNumber;
}
