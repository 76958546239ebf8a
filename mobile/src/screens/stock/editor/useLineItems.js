import { getStockLineKey, searchProducts, STOCK_LEVELS_BY_WAREHOUSE } from '@roadtill/core';
import { useMemo } from 'react';
import { useSearch, useSortedRecords } from '../../../hooks/index.js';
import { useIndexedRecords } from '../../../store/index.js';

function createItem(product, isHeld, unsellable) {
  const line = { productId: product.id, unsellable };
  return { ...line, id: getStockLineKey(line), product, isHeld };
}

/** Returns the search and the editor's rows for `filter`: "all", "held" or "entered". A search covers every product. */
export function useLineItems({ warehouseId, hasUnsellableLines, filter, qtyByKey }) {
  const { query, setQuery, results: products } = useSearch(useSortedRecords('products'), searchProducts);
  const levels = useIndexedRecords(STOCK_LEVELS_BY_WAREHOUSE, warehouseId);

  const allItems = useMemo(() => {
    const levelsByProduct = new Map(levels.map((level) => [level.productId, level]));
    return products.flatMap((product) => {
      const { qty = 0, unsellableQty = 0 } = levelsByProduct.get(product.id) ?? {};
      const item = createItem(product, qty !== 0);
      return hasUnsellableLines && unsellableQty > 0 ? [item, createItem(product, true, true)] : item;
    });
  }, [products, levels, hasUnsellableLines]);

  function isListed({ id, product, isHeld }) {
    if (query || qtyByKey.has(id)) return true;
    return filter !== 'entered' && (isHeld || (filter === 'all' && product.active));
  }

  return { query, setQuery, items: allItems.filter(isListed) };
}
