import { OrderStatusPill } from '../../components/index.js';
import { useRecord } from '../../store/index.js';

export function useIsInvoiceQueued(order) {
  const invoice = useRecord('invoices', order.invoiceId);
  return Boolean(invoice) && invoice.number === invoice.tmpNumber;
}

/** An order reads "Confirmed" until the server has numbered its invoice. */
export function OrderProgressPill({ order }) {
  return <OrderStatusPill order={useIsInvoiceQueued(order) ? { state: 'confirmed' } : order} />;
}
