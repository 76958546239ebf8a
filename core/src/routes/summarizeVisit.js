import { sumDecimals } from '../common/decimal.js';
import { defineIndex } from '../engine/indexes.js';

export const VISITS_BY_ROUTE = defineIndex({ collection: 'visits', fields: ['routeId'] });

const defineDayIndex = (collection, where) => defineIndex({ collection, fields: ['date', 'repId'], where });

/** The documents that suggest each outcome, in order of precedence. */
const INDEXES_BY_OUTCOME = {
  sold: defineDayIndex('invoices', { isOpening: false }),
  ordered: defineDayIndex('orders', { state: 'confirmed' }),
  paid: defineDayIndex('payments', { state: 'posted' }),
  returned: defineDayIndex('creditNotes', { isOpening: false }),
};

/**
 * Returns `{ outcome, salesTotal, collectedTotal, documentIds }` for `visit`. It covers the rep's documents for that
 * customer and day that no other visit has counted, so a sale made before checking in is included.
 */
export function summarizeVisit(records, visit) {
  const otherVisits = records.find(VISITS_BY_ROUTE, visit.routeId).filter(({ id }) => id !== visit.id);
  const countedIds = new Set(otherVisits.flatMap(({ documentIds }) => documentIds));
  const findDocuments = (outcome) =>
    records
      .find(INDEXES_BY_OUTCOME[outcome], visit.date, visit.repId)
      .filter(({ id, customerId }) => customerId === visit.customerId && !countedIds.has(id));
  const outcomes = Object.keys(INDEXES_BY_OUTCOME);
  return {
    outcome: outcomes.find((outcome) => findDocuments(outcome).length > 0) ?? 'noOrder',
    salesTotal: sumDecimals(findDocuments('sold'), ({ total }) => total),
    collectedTotal: sumDecimals(findDocuments('paid'), ({ amount }) => amount),
    documentIds: outcomes.flatMap(findDocuments).map(({ id }) => id),
  };
}
