import { z } from 'zod';
import { mergeChanges } from '../common/mergeChanges.js';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { ADMIN_ROLES } from './permissions.js';

export const warehouseFieldsSchema = z.object({
  name: createTextSchema('Name', { min: 1 }),
  type: z.enum(['main', 'van'], 'Type must be main or van.'),
  ownerUserId: idSchema.nullish(),
});

export const saveWarehouseOperation = {
  type: 'warehouse.save',
  label: 'Warehouse',
  collection: 'warehouses',
  schema: warehouseFieldsSchema.extend({ id: idSchema }),
  roles: ADMIN_ROLES,
  prefetch: ({ ownerUserId }, records) => ownerUserId && records.get('users', ownerUserId),
  apply(changes, context) {
    if (changes.ownerUserId) context.getRequired('users', changes.ownerUserId);
    const warehouse = context.records.get('warehouses', changes.id) ?? { ownerUserId: null };
    context.save('warehouses', mergeChanges(warehouse, changes));
  },
};
