import { sumDecimals } from '../common/decimal.js';
import { defineIndex } from '../engine/indexes.js';

const defineDayIndex = (collection, where) => defineIndex({ collection, fields: ['repId', 'date'], where });

const DAY_INDEXES = {
  invoices: defineDayIndex('invoices', { isOpening: false }),
  undeliveredOrders: defineDayIndex('orders', { state: 'confirmed' }),
  payments: defineDayIndex('payments', { state: 'posted' }),
  creditNotes: defineDayIndex('creditNotes', { isOpening: false }),
};

/** Returns the documents that a rep made on `date` and that pass `isIncluded`, with their totals. */
export function getDayTrade(records, { repId, date }, isIncluded = () => true) {
  const findDocuments = (index) => records.find(index, repId, date).filter(isIncluded);
  const trade = Object.fromEntries(Object.entries(DAY_INDEXES).map(([name, index]) => [name, findDocuments(index)]));
  return {
    ...trade,
    salesTotal: sumDecimals(trade.invoices, ({ total }) => total),
    collectedTotal: sumDecimals(trade.payments, ({ amount }) => amount),
    returnsTotal: sumDecimals(trade.creditNotes, ({ total }) => total),
  };
}
