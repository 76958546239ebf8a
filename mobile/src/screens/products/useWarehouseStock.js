import { isManager, STOCK_LEVELS_BY_WAREHOUSE } from '@roadtill/core';
import { useMemo, useState } from 'react';
import { useSortedRecords } from '../../hooks/index.js';
import { useIndexedRecords, useUser } from '../../store/index.js';

/** Holds the choice among the warehouses that the user can see, starting on their own van, and reads its stock. */
export function useWarehouseStock() {
  const user = useUser();
  const allWarehouses = useSortedRecords('warehouses');
  const [selectedId, selectWarehouse] = useState();

  const ownWarehouses = allWarehouses.filter(({ id }) => user.warehouseIds.includes(id));
  const warehouses = isManager(user) ? allWarehouses : ownWarehouses;
  const warehouse =
    warehouses.find(({ id }) => id === selectedId) ??
    ownWarehouses.find(({ type }) => type === 'van') ??
    warehouses.find(({ type }) => type === 'main') ??
    warehouses[0];

  const levels = useIndexedRecords(STOCK_LEVELS_BY_WAREHOUSE, warehouse?.id);
  const quantitiesByProduct = useMemo(() => new Map(levels.map(({ productId, qty }) => [productId, qty])), [levels]);
  const getQuantity = (productId) => quantitiesByProduct.get(productId) ?? 0;

  return { warehouses, warehouse, selectWarehouse, getQuantity };
}
