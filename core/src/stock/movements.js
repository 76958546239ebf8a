import { addDecimals, negateDecimal, subtractDecimals } from '../common/decimal.js';
import { getStockLevel } from './levels.js';
import { breakCountTie, findMovementsAfter, refreshPendingCounts } from './pastLevels.js';
import { getStockLineKey } from './stockLines.js';

export function negateLines(lines) {
  return lines.map(({ productId, qty, unsellable }) => ({ productId, qty: negateDecimal(qty), unsellable }));
}

function mergeLines(lines) {
  const linesByKey = new Map();
  for (const { productId, qty, unsellable } of lines) {
    const key = getStockLineKey({ productId, unsellable });
    const merged = linesByKey.get(key);
    if (merged) merged.qty = addDecimals(merged.qty, qty);
    else linesByKey.set(key, unsellable ? { productId, qty, unsellable } : { productId, qty });
  }
  return [...linesByKey.values()];
}

/** A count already reflects a movement made before it, so that movement changes the count's difference instead. */
function absorbIntoCount(context, { warehouseId, occurredAt }, { productId, qty }) {
  const isProductLine = (line) => line.productId === productId;
  const updateLine = (record, getChanges) => ({
    ...record,
    lines: record.lines.map((line) => (isProductLine(line) ? { ...line, ...getChanges(line) } : line)),
  });
  const countMovement = findMovementsAfter(context.records, warehouseId, occurredAt).find(
    ({ kind, lines }) => kind === 'count' && lines.some(isProductLine),
  );
  const count = context.getRequired('stockDocuments', countMovement.documentId);
  context.save(
    'stockMovements',
    updateLine(countMovement, (line) => ({ qty: subtractDecimals(line.qty, qty) })),
  );
  context.save(
    'stockDocuments',
    updateLine(count, (line) => ({ expectedQty: addDecimals(line.expectedQty, qty) })),
  );
}

function reportShortage(context, level, neededQty) {
  const { formatQuantity } = context.formatters;
  const product = context.getRequired('products', level.productId);
  const warehouse = context.getRequired('warehouses', level.warehouseId);
  const message = `${product.name}: ${formatQuantity(neededQty)} needed, ${formatQuantity(level.qty)} in ${warehouse.name}.`;
  // By the time the server sees an operation the goods have changed hands.
  if (context.isServer) context.addFlag('stock', message);
  else context.refuseUnlessOverridden('insufficient_stock', message, { productId: product.id });
}

function applyLine(context, movement, line) {
  const level = getStockLevel(context.records, movement.warehouseId, line.productId);
  if (!line.unsellable && level.countedAt && movement.occurredAt < level.countedAt) {
    if (context.isServer) absorbIntoCount(context, movement, line);
    return;
  }
  const isCount = movement.kind === 'count';
  const field = line.unsellable ? 'unsellableQty' : 'qty';
  const updated = { ...level };
  updated[field] = addDecimals(level[field], line.qty);
  if (isCount) updated.countedAt = movement.occurredAt;
  if (!isCount && line.qty < 0 && updated[field] < 0 && !context.company.allowNegativeStock) {
    reportShortage(context, { ...level, qty: level[field] }, negateDecimal(line.qty));
  }
  context.save('stockLevels', updated);
}

/**
 * The only writer of stock levels, so that a level always equals the sum of its movements.
 * `lines` are `{ productId, qty, unsellable? }` with a signed `qty`; `document` is the record that caused them.
 */
export function moveStock(
  context,
  { warehouseId, kind, document, lines, occurredAt = context.occurredAt, date = context.date },
) {
  // A count keeps its lines without a difference: a late movement may still change them.
  const netLines = mergeLines(lines).filter((line) => line.qty !== 0 || kind === 'count');
  if (netLines.length === 0) return;
  const movement = {
    id: context.createId?.(),
    warehouseId,
    kind,
    documentId: document.id,
    number: document.number,
    userId: context.actor.id,
    occurredAt: kind === 'count' ? occurredAt : breakCountTie(context.records, warehouseId, occurredAt),
    date,
    lines: netLines,
  };
  for (const line of netLines) applyLine(context, movement, line);
  context.save('stockMovements', movement);
  if (context.isServer) refreshPendingCounts(context, movement);
}
