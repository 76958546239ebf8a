import { addDaysToDate } from '../common/dates.js';
import { addDecimals, subtractDecimals } from '../common/decimal.js';
import { compareStrings } from '../common/text.js';
import { defineIndex } from '../engine/indexes.js';
import { getStockLevel } from './levels.js';
import { upsertStockLines } from './stockLines.js';

const MOVEMENTS_SINCE_DATE = defineIndex({
  collection: 'stockMovements',
  fields: ['warehouseId'],
  minimumField: 'date',
});

const PENDING_COUNTS_SINCE = defineIndex({
  collection: 'dayCloses',
  fields: ['warehouseId'],
  where: { state: 'submitted' },
  minimumField: 'createdAt',
});

/** Returns a warehouse's movements that occurred after `time`, oldest first. Devices hold none. */
export function findMovementsAfter(records, warehouseId, time) {
  // Movement dates are in the company's zone, which is at most a day behind UTC.
  const earliestDate = addDaysToDate(time.slice(0, 10), -1);
  return records
    .find(MOVEMENTS_SINCE_DATE, warehouseId, earliestDate)
    .filter((movement) => movement.occurredAt > time)
    .sort(
      (left, right) => compareStrings(left.occurredAt, right.occurredAt) || compareStrings(left.number, right.number),
    );
}

function sumSellableMovements(movements) {
  const qtyByProduct = new Map();
  for (const { productId, qty, unsellable } of movements.flatMap((movement) => movement.lines)) {
    if (!unsellable) qtyByProduct.set(productId, addDecimals(qtyByProduct.get(productId) ?? 0, qty));
  }
  return qtyByProduct;
}

/** Returns count `lines` with `expectedQty`: the sellable quantity that the books held at `countedAt`. */
export function addExpectedQuantities(records, { warehouseId, lines, countedAt }) {
  const laterQtyByProduct = sumSellableMovements(findMovementsAfter(records, warehouseId, countedAt));
  return lines.map(({ productId, qty }) => {
    const currentQty = getStockLevel(records, warehouseId, productId).qty;
    return { productId, qty, expectedQty: subtractDecimals(currentQty, laterQtyByProduct.get(productId) ?? 0) };
  });
}

export function prefetchPendingCounts(records, warehouseId, time) {
  records.find(PENDING_COUNTS_SINCE, warehouseId, time);
}

/**
 * Returns the time of a movement that arrives now. Clamping a wrong clock can give a van count and a later sale the
 * same `time`, so a tie is moved to just after the count.
 */
export function breakCountTie(records, warehouseId, time) {
  const isTied = records.find(PENDING_COUNTS_SINCE, warehouseId, time).some(({ createdAt }) => createdAt === time);
  return isTied ? new Date(Date.parse(time) + 1).toISOString() : time;
}

/** Updates `expectedQty` on the van counts that were made after the saved `movement` and still await a Manager. */
export function refreshPendingCounts(context, { warehouseId, occurredAt, lines: movedLines }) {
  const { records } = context;
  for (const dayClose of records.find(PENDING_COUNTS_SINCE, warehouseId, occurredAt)) {
    const movedIds = new Set(movedLines.map(({ productId }) => productId));
    const lines = dayClose.countLines.filter(({ productId }) => movedIds.has(productId));
    const refreshedLines = addExpectedQuantities(records, { warehouseId, lines, countedAt: dayClose.createdAt });
    context.save('dayCloses', { ...dayClose, countLines: upsertStockLines(dayClose.countLines, refreshedLines) });
  }
}
