import { useNameLookup } from '../../hooks/index.js';

/** Returns `describeWarehouses(document)`, which gives "Depot", or "Depot to Van 1" for a transfer. */
export function useWarehouseDescriber() {
  const getName = useNameLookup('warehouses');
  return ({ warehouseId, toWarehouseId }) => [warehouseId, toWarehouseId].filter(Boolean).map(getName).join(' to ');
}
