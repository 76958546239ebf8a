import { addDecimals } from '../common/decimal.js';
import { compareDocumentsByAge } from '../common/text.js';
import { getStockLevel } from '../stock/levels.js';

const RECENT_ORDER_COUNT = 12;

function listRecentSales(orders) {
  return orders
    .filter(({ state, lines }) => ['confirmed', 'invoiced'].includes(state) && lines.some((line) => !line.foc))
    .sort((left, right) => compareDocumentsByAge(right, left))
    .slice(0, RECENT_ORDER_COUNT);
}

/** Returns the newest of a customer's `orders` that sold something, or undefined. */
export function findLastSale(orders) {
  return listRecentSales(orders)[0];
}

/** Returns the ids of the products on a customer's recent `orders`, most often bought first. */
export function listUsualProductIds(orders) {
  const countsByProduct = new Map();
  for (const { productId, foc } of listRecentSales(orders).flatMap((order) => order.lines)) {
    if (!foc) countsByProduct.set(productId, (countsByProduct.get(productId) ?? 0) + 1);
  }
  return [...countsByProduct.keys()].sort((left, right) => countsByProduct.get(right) - countsByProduct.get(left));
}

/** Returns the paid lines of `order` as far as they can be sold today, and the products that were cut or left out. */
export function buildRepeatLines(order, { records, company, warehouseId, createId }) {
  const qtyByProduct = new Map();
  for (const { productId, qty, foc } of order.lines) {
    if (!foc) qtyByProduct.set(productId, addDecimals(qtyByProduct.get(productId) ?? 0, qty));
  }
  const lines = [];
  const reducedProducts = [];
  for (const [productId, previousQty] of qtyByProduct) {
    const product = records.get('products', productId);
    const availableQty = company.allowNegativeStock ? previousQty : getStockLevel(records, warehouseId, productId).qty;
    const qty = product.active ? Math.min(previousQty, availableQty) : 0;
    if (qty > 0) lines.push({ id: createId(), productId, qty, foc: false });
    if (qty < previousQty) reducedProducts.push(product);
  }
  return { lines, reducedProducts };
}
