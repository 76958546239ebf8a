import {
  CREDIT_NOTES_BY_CUSTOMER,
  INVOICES_BY_CUSTOMER,
  negateDecimal,
  ORDERS_BY_CUSTOMER,
  PAYMENT_REVERSALS_BY_CUSTOMER,
  PAYMENTS_BY_CUSTOMER,
  subtractDecimals,
  sumDecimals,
} from '@roadtill/core';
import { subtractDays } from '../time.js';
import { HISTORY_TIER } from './ChangeSet.js';

/**
 * A collection that exists only in the cache. Its record `{ id, from, openedAt }` says that the cache holds every
 * document of the customer `id` dated `from` or later.
 */
export const HISTORIES = 'histories';
export const HISTORY_DAYS = 400;
export const HISTORY_DOCUMENT_BUDGET = 20_000;

const BALANCE_EFFECTS = [
  { index: INVOICES_BY_CUSTOMER, getEffect: ({ total }) => total },
  { index: CREDIT_NOTES_BY_CUSTOMER, getEffect: ({ total }) => negateDecimal(total) },
  { index: PAYMENTS_BY_CUSTOMER, getEffect: ({ amount }) => negateDecimal(amount) },
  { index: PAYMENT_REVERSALS_BY_CUSTOMER, getEffect: ({ amount }) => amount },
];

export const HISTORY_INDEXES = [ORDERS_BY_CUSTOMER, ...BALANCE_EFFECTS.map(({ index }) => index)];

/**
 * Returns `{ from, broughtForward }`, or undefined when the cache does not hold the customer's history.
 *
 * The cache is consistent at one timestamp, so the balance before `from` is the customer's balance less the documents
 * since. Unlike a stored figure, this stays right when a pull brings a document dated before `from`.
 */
export function getCustomerHistory(syncedRecords, customerId) {
  const from = syncedRecords.get(HISTORIES, customerId)?.from;
  const customer = from && syncedRecords.get('customers', customerId);
  if (!customer) return undefined;
  const effects = BALANCE_EFFECTS.flatMap(({ index, getEffect }) =>
    syncedRecords
      .find(index, customerId)
      .filter(({ date }) => date >= from)
      .map(getEffect),
  );
  return { from, broughtForward: subtractDecimals(customer.balance, sumDecimals(effects)) };
}

/** Tells whether the cache holds the documents that followed `document`, and the invoices that it refers to. */
export function isInCachedHistory(syncedRecords, { customerId, date, invoiceId, allocations = [] }) {
  const invoiceIds = [invoiceId, ...allocations.map((allocation) => allocation.invoiceId)].filter(Boolean);
  return (
    date >= syncedRecords.get(HISTORIES, customerId)?.from &&
    invoiceIds.every((id) => syncedRecords.get('invoices', id))
  );
}

export function countHistoryDocuments(syncedRecords) {
  return syncedRecords
    .listChunks()
    .filter(({ tier, collection }) => tier === HISTORY_TIER && collection !== HISTORIES)
    .reduce((count, { recordCount }) => count + recordCount, 0);
}

/** Returns the customers on the user's current and coming routes, the earliest route first. */
export function listRouteCustomerIds(syncedRecords, userId, now) {
  // Today in the company's zone is at most a day behind UTC.
  const earliestDate = subtractDays(now, 1).slice(0, 10);
  return syncedRecords
    .list('routes')
    .filter(({ repId, date }) => repId === userId && date >= earliestDate)
    .sort((left, right) => left.date.localeCompare(right.date))
    .flatMap(({ stops }) => stops.map(({ customerId }) => customerId));
}
