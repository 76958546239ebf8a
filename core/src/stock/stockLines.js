import { addDecimals, subtractDecimals } from '../common/decimal.js';
import { defineIndex } from '../engine/indexes.js';
import { getStockLevel, STOCK_LEVELS_BY_WAREHOUSE } from './levels.js';

const UNDELIVERED_ORDERS_BY_WAREHOUSE = defineIndex({
  collection: 'orders',
  fields: ['warehouseId'],
  where: { state: 'confirmed' },
});

/** Identifies a line within its document: a product's sellable and unsellable units are separate lines. */
export function getStockLineKey({ productId, unsellable }) {
  return unsellable ? `${productId}:unsellable` : productId;
}

/** Returns `lines` with each of `changedLines` replacing the line of its key, or appended. */
export function upsertStockLines(lines, changedLines) {
  return [...new Map([...lines, ...changedLines].map((line) => [getStockLineKey(line), line])).values()];
}

/** Drops the lines that were left blank. On a count, 0 is a result and only null is blank. */
export function listEnteredLines(kind, lines) {
  return lines.filter(({ qty }) => qty !== null && (kind === 'count' || qty !== 0));
}

export function getCountDifference({ qty, expectedQty }) {
  return subtractDecimals(qty, expectedQty);
}

export function splitCountLines(lines) {
  return {
    differingLines: lines.filter(({ qty, expectedQty }) => qty !== expectedQty),
    matchingLines: lines.filter(({ qty, expectedQty }) => qty === expectedQty),
  };
}

/** Returns the level that `line` draws on: the product's unsellable quantity if the line is unsellable. */
export function getAvailableQuantity(records, warehouseId, { productId, unsellable }) {
  const { qty, unsellableQty } = getStockLevel(records, warehouseId, productId);
  return unsellable ? unsellableQty : qty;
}

/** Returns the lines that would empty the warehouse. */
export function listHeldLines(records, warehouseId) {
  return records
    .find(STOCK_LEVELS_BY_WAREHOUSE, warehouseId)
    .flatMap(({ productId, qty, unsellableQty }) => [
      { productId, qty },
      { productId, qty: unsellableQty, unsellable: true },
    ])
    .filter(({ qty }) => qty > 0);
}

/**
 * Limits `soldLines` to the active products and to what `warehouseId` holds.
 * Returns `{ lines, shortCount }`, where `shortCount` is the number of products that it cannot refill in full.
 */
export function planRefill(records, warehouseId, soldLines) {
  const activeLines = soldLines.filter(({ productId }) => records.get('products', productId)?.active);
  const getAvailableQty = (line) => getAvailableQuantity(records, warehouseId, line);
  return {
    lines: activeLines
      .map((line) => ({ ...line, qty: Math.min(line.qty, getAvailableQty(line)) }))
      .filter(({ qty }) => qty > 0),
    shortCount: activeLines.filter((line) => line.qty > getAvailableQty(line)).length,
  };
}

/** Returns, by product id, the units of confirmed orders: off the level, but in the warehouse until delivered. */
export function sumUndeliveredQuantities(records, warehouseId) {
  const qtyByProduct = new Map();
  const orders = records.find(UNDELIVERED_ORDERS_BY_WAREHOUSE, warehouseId);
  for (const { productId, qty } of orders.flatMap(({ lines }) => lines)) {
    qtyByProduct.set(productId, addDecimals(qtyByProduct.get(productId) ?? 0, qty));
  }
  return qtyByProduct;
}
