import { randomUUID } from 'node:crypto';
import {
  countQuantitySchema,
  defineIndex,
  getDateInZone,
  getStockLevel,
  productFieldsSchema,
  PRODUCTS_BY_SKU_KEY,
  RuleError,
  toLookupKey,
} from '@roadtill/core';
import { z } from 'zod';
import { quoteCell } from '../cells/cellText.js';

const IMPORT_NOTE = 'Imported from a file';

const IMPORTED_COUNTS_BY_DATE = defineIndex({
  collection: 'stockDocuments',
  fields: ['warehouseId', 'date'],
  where: { kind: 'count', note: IMPORT_NOTE },
});

function findStock(records, warehouseId, sku) {
  const [product] = records.find(PRODUCTS_BY_SKU_KEY, toLookupKey(sku));
  return { product, level: product && getStockLevel(records, warehouseId, product.id) };
}

/** Returns, by product id, the quantity of its latest count, if that count was imported on `date`. */
async function loadImportedQuantities(session, { warehouseId, date, levels }) {
  if (levels.length === 0) return new Map();
  const countTimes = new Map(levels.map(({ productId, countedAt }) => [productId, countedAt]));
  const counts = await session.run((records) => records.find(IMPORTED_COUNTS_BY_DATE, warehouseId, date));
  const latestLines = counts.flatMap(({ createdAt, lines }) =>
    lines.filter(({ productId }) => countTimes.get(productId) === createdAt),
  );
  return new Map(latestLines.map(({ productId, qty }) => [productId, qty]));
}

function compareWithLevel({ qty, level, isCountedToday }, { countedAt, importedQuantities }) {
  if (isCountedToday && level.qty === qty) return { status: 'unchanged' };
  // Counting it again would undo the sales made since the first run.
  if (importedQuantities.get(level.productId) === qty) {
    return { status: 'unchanged', message: 'This count was imported earlier today. What moved since then is kept.' };
  }
  if (level.countedAt > countedAt) return { status: 'skipped', message: 'It was counted after this file was read.' };
  // A matching quantity is recorded too, so that a sale that syncs late changes the difference and not the level.
  if (level.qty === qty || !level.updatedAt) return { status: 'added', after: { qty } };
  return { status: 'changed', before: { qty: level.qty }, after: { qty } };
}

function planLine(line, context) {
  const { product, sku, warehouse } = line;
  if (warehouse && toLookupKey(warehouse) !== toLookupKey(context.warehouse.name)) {
    return { status: 'refused', message: `This row is for ${quoteCell(warehouse)}, not ${context.warehouse.name}.` };
  }
  if (!product)
    return { status: 'refused', message: `No product has the SKU ${quoteCell(sku)}. Import products first.` };
  return { label: `${product.sku} · ${product.name}`, ...compareWithLevel(line, context) };
}

export const stockPlanner = {
  schema: z.object({ sku: productFieldsSchema.shape.sku, qty: countQuantitySchema, warehouse: z.string().optional() }),

  async planRows(rows, { session, company, warehouseId, countedAt }) {
    const warehouse = await session.run((records) => records.get('warehouses', warehouseId));
    if (!warehouse) throw new RuleError('invalid', 'Choose the warehouse that was counted.', { field: 'warehouseId' });
    await session.prefetch((records) => rows.forEach(({ sku }) => findStock(records, warehouseId, sku)));

    const date = getDateInZone(countedAt, company.timeZone);
    const lines = rows.map((row) => {
      const { product, level } = findStock(session.records, warehouseId, row.sku);
      const isCountedToday = Boolean(level?.countedAt) && getDateInZone(level.countedAt, company.timeZone) === date;
      return { ...row, product, level, isCountedToday };
    });
    const levels = lines
      .filter(({ isCountedToday, level, qty }) => isCountedToday && level.qty !== qty)
      .map(({ level }) => level);
    const importedQuantities = await loadImportedQuantities(session, { warehouseId, date, levels });

    const payload = { id: randomUUID(), warehouseId, note: IMPORT_NOTE, lines: [] };
    const operation = { type: 'stock.count', createdAt: countedAt, payload };
    return lines.map((line) => {
      const plan = planLine(line, { warehouse, countedAt, importedQuantities });
      if (!plan.after) return plan;
      payload.lines.push({ productId: line.product.id, qty: line.qty });
      return { ...plan, operation };
    });
  },
};
