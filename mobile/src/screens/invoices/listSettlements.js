import { compareDocumentsByAge, CREDIT_NOTES_BY_CUSTOMER, PAYMENTS_BY_CUSTOMER } from '@roadtill/core';

/**
 * Returns `{ record, isPayment, amount }` for each payment and credit note that touches `invoice`, oldest first.
 * `amount` is the part allocated to it, which is 0 for a return that went on account.
 */
export function listSettlements(invoice, records) {
  return [PAYMENTS_BY_CUSTOMER, CREDIT_NOTES_BY_CUSTOMER]
    .flatMap((index) =>
      records.find(index, invoice.customerId).map((record) => ({
        record,
        isPayment: index === PAYMENTS_BY_CUSTOMER,
        amount: record.allocations.find(({ invoiceId }) => invoiceId === invoice.id)?.amount ?? 0,
      })),
    )
    .filter(({ record, amount }) => amount > 0 || record.invoiceId === invoice.id)
    .sort((left, right) => compareDocumentsByAge(left.record, right.record));
}
