import { isManager, RuleError } from '@roadtill/core';

export function assertWarehouseVisible(user, warehouseId) {
  if (isManager(user) || user.warehouseIds.includes(warehouseId)) return;
  throw new RuleError('forbidden', 'That is not one of your warehouses.', { field: 'warehouseId' });
}
