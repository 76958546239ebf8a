const DEFAULT_KIND = { icon: 'create' };

const KINDS_BY_COLLECTION = {
  orders: { icon: 'cart', screen: 'Order', idParam: 'orderId' },
  invoices: { icon: 'document-text', screen: 'Invoice', idParam: 'invoiceId' },
  payments: { icon: 'cash', screen: 'Payment', idParam: 'paymentId' },
  paymentReversals: { icon: 'cash' },
  creditNotes: { icon: 'arrow-undo', screen: 'CreditNote', idParam: 'creditNoteId' },
  customers: { icon: 'storefront', screen: 'Customer', idParam: 'customerId' },
  cases: { icon: 'chatbubble-ellipses', screen: 'Case', idParam: 'caseId' },
  dayCloses: { icon: 'moon', screen: 'DayClose', idParam: 'dayCloseId' },
  products: { icon: 'cube' },
  stockDocuments: { icon: 'cube', screen: 'StockDocument', idParam: 'documentId' },
  routes: { icon: 'map' },
  visits: { icon: 'location' },
};

/** Returns the item's `icon`, and the detail `screen` with its `idParam` if it has one. */
export function getDocumentKind({ collection }) {
  return KINDS_BY_COLLECTION[collection] ?? DEFAULT_KIND;
}
