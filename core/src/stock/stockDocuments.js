import { getDateInZone } from '../common/dates.js';
import { assignNumber } from '../engine/numbering.js';
import { moveStock } from './movements.js';
import { addExpectedQuantities } from './pastLevels.js';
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
