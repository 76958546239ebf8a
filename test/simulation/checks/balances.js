import { sumMillionths } from '../exactArithmetic.js';

/** Returns invoices − credit notes − payments + reversals, in millionths, over `listDocuments(collection)`. */
export function sumBalanceEffects(listDocuments) {
  const sumCollection = (collection) =>
    sumMillionths(listDocuments(collection), ({ total, amount }) => total ?? amount);
  return (
    sumCollection('invoices') -
    sumCollection('creditNotes') -
    sumCollection('payments') +
    sumCollection('paymentReversals')
  );
}
