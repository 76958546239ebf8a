import { useScreenLink } from '../../hooks/index.js';

const TARGETS_BY_COLLECTION = {
  orders: ['Order', 'orderId'],
  invoices: ['Invoice', 'invoiceId'],
  payments: ['Payment', 'paymentId'],
  creditNotes: ['CreditNote', 'creditNoteId'],
  customers: ['Customer', 'customerId'],
  cases: ['Case', 'caseId'],
  routes: ['Route', 'routeId'],
  stockDocuments: ['StockDocument', 'documentId'],
  dayCloses: ['DayClose', 'dayCloseId'],
  reviewItems: ['ReviewItem', 'itemId'],
  otpRequests: ['Approvals'],
};

/** Returns `linkToRecord(collection, id)`, which gives an `onPress`, or undefined if the user cannot open it. */
export function useRecordLink() {
  const linkTo = useScreenLink();
  return function linkToRecord(collection, id) {
    const [screen, parameter] = TARGETS_BY_COLLECTION[collection] ?? [];
    return linkTo(screen, parameter && { [parameter]: id });
  };
}
