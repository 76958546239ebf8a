import { z } from 'zod';
import { mergeChanges } from '../common/mergeChanges.js';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import { createSetSchema, createTextSchema, idSchema, parseInput } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';

export const listedGroupFieldsSchema = z.object({
  name: createTextSchema('Name', { min: 1, max: 60 }),
  productIds: createOptionalSchema(createSetSchema(idSchema, { noun: 'product' })),
  sortOrder: createOptionalSchema(
    z.int('Sort order must be a whole number from 0 to 1,000,000.').min(0).max(1_000_000),
  ),
});

export const saveListedGroupOperation = {
  type: 'listedGroup.save',
  label: 'Listed group',
  collection: 'listedGroups',
  schema: listedGroupFieldsSchema.partial().extend({ id: idSchema }),
  roles: MANAGER_ROLES,
  getDependencies: ({ productIds = [] }) => productIds.map((id) => ({ collection: 'products', id })),
  prefetch({ productIds = [] }, records) {
    for (const productId of productIds) records.get('products', productId);
  },
  apply(changes, context) {
    const existing = context.records.get('listedGroups', changes.id);
    if (!existing) parseInput(listedGroupFieldsSchema, changes);
    for (const productId of changes.productIds ?? []) context.getRequired('products', productId);
    context.save('listedGroups', mergeChanges(existing ?? { productIds: [], sortOrder: 0 }, changes));
  },
};

export const deleteListedGroupOperation = {
  type: 'listedGroup.delete',
  label: 'Listed group deleted',
  collection: 'listedGroups',
  schema: z.object({ id: idSchema }),
  roles: MANAGER_ROLES,
  apply({ id }, { records }) {
    if (records.get('listedGroups', id)) records.remove('listedGroups', id);
  },
};
