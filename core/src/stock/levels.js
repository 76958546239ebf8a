import { defineIndex } from '../engine/indexes.js';

export const STOCK_LEVELS_BY_WAREHOUSE = defineIndex({ collection: 'stockLevels', fields: ['warehouseId'] });

export function getStockLevelId(warehouseId, productId) {
  return `${warehouseId}:${productId}`;
}

/** Returns the stored level, or an empty one for a product that the warehouse never held. */
export function getStockLevel(records, warehouseId, productId) {
  const id = getStockLevelId(warehouseId, productId);
  return records.get('stockLevels', id) ?? { id, warehouseId, productId, qty: 0, unsellableQty: 0, countedAt: null };
}

export function prefetchStock(records, warehouseId, lines) {
  records.get('warehouses', warehouseId);
  for (const { productId } of lines) {
    records.get('products', productId);
    records.get('stockLevels', getStockLevelId(warehouseId, productId));
  }
}
