import { getDateInZone } from '../common/dates.js';
import { addDecimals, subtractDecimals } from '../common/decimal.js';
import { assignNumber } from '../engine/numbering.js';
import { getStockLevel } from './levels.js';
import { findMovementsAfter, moveStock } from './movements.js';
import { getCountDifference } from './stockLines.js';

/** Saves a numbered stock document of `kind` "receipt", "transfer", "count" or "writeOff". It moves no stock. */
export function saveStockDocument(context, kind, fields) {
  const {
    id,
    warehouseId,
    toWarehouseId = null,
    lines,
    note = '',
    tmpNumber = null,
    createdAt = context.occurredAt,
  } = fields;
  context.getRequired('warehouses', warehouseId);
  for (const { productId } of lines) context.getRequired('products', productId);
  return context.save('stockDocuments', {
    id,
    number: assignNumber(context, kind, tmpNumber),
    tmpNumber,
    kind,
    warehouseId,
    toWarehouseId,
    userId: context.actor.id,
    lines,
    note,
    flags: [],
    date: getDateInZone(createdAt, context.company.timeZone),
    createdAt,
    operationId: context.operation.id,
  });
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

/** Posts a count of sellable stock as of `countedAt`. Products that are not on it keep their level. */
export function postStockCount(context, { countedAt = context.occurredAt, ...fields }) {
  const lines = addExpectedQuantities(context.records, { ...fields, countedAt });
  const count = saveStockDocument(context, 'count', { ...fields, lines, createdAt: countedAt });
  moveStock(context, {
    warehouseId: count.warehouseId,
    kind: 'count',
    document: count,
    lines: lines.map((line) => ({ productId: line.productId, qty: getCountDifference(line) })),
    occurredAt: countedAt,
    date: count.date,
  });
  return count;
}
