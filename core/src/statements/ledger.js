import { subtractDecimals } from '../common/decimal.js';
import { compareDocumentsByAge } from '../common/text.js';
import { INVOICES_BY_CUSTOMER } from '../invoices/invoiceRecord.js';
import { PAYMENT_REVERSALS_BY_CUSTOMER, PAYMENTS_BY_CUSTOMER } from '../payments/indexes.js';
import { CREDIT_NOTES_BY_CUSTOMER } from '../returns/creditNoteRecord.js';

const LEDGER_SOURCES = [
  { kind: 'invoice', index: INVOICES_BY_CUSTOMER, getFields: ({ total }) => ({ debit: total }) },
  {
    kind: 'creditNote',
    index: CREDIT_NOTES_BY_CUSTOMER,
    getFields: ({ total, invoiceNumber }) => ({ credit: total, reference: invoiceNumber ?? '' }),
  },
  {
    kind: 'payment',
    index: PAYMENTS_BY_CUSTOMER,
    getFields: ({ amount, reference }) => ({ credit: amount, reference }),
  },
  {
    kind: 'paymentReversal',
    index: PAYMENT_REVERSALS_BY_CUSTOMER,
    getFields: ({ amount, paymentNumber }) => ({ debit: amount, reference: paymentNumber }),
  },
];

export const getBalanceChange = ({ debit, credit }) => subtractDecimals(debit, credit);

/** Returns one entry for each document that changed the customer's balance on or after `from`, oldest first. */
export function listLedgerEntries(records, customerId, from) {
  return LEDGER_SOURCES.flatMap((source) =>
    records
      .find(source.index, customerId)
      .filter(({ date }) => date >= from)
      .map((document) => ({ source, document })),
  )
    .sort((left, right) => compareDocumentsByAge(left.document, right.document))
    .map(({ source, document }) => ({
      id: document.id,
      date: document.date,
      kind: source.kind,
      number: document.number,
      tmpNumber: document.tmpNumber,
      isOpening: document.isOpening ?? false,
      reference: '',
      debit: 0,
      credit: 0,
      ...source.getFields(document),
    }));
}
