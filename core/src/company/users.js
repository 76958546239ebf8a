import { z } from 'zod';
import { mergeChanges } from '../common/mergeChanges.js';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import { createSetSchema, createTextSchema, idSchema } from '../common/schemas.js';
import { defineIndex } from '../engine/indexes.js';
import { ADMIN_ROLES, ROLES } from './permissions.js';

export const ACTIVE_USERS_BY_ROLE = defineIndex({ collection: 'users', fields: ['role'], where: { active: true } });

export const userFieldsSchema = z.object({
  displayName: createTextSchema('Name', { min: 1 }),
  role: z.enum(ROLES, 'Role must be admin, manager or rep.'),
  csr: createOptionalSchema(z.boolean()),
  journalIds: createOptionalSchema(createSetSchema(idSchema, { noun: 'journal' })),
  warehouseIds: createOptionalSchema(createSetSchema(idSchema, { noun: 'warehouse' })),
});

const listAssignments = ({ journalIds = [], warehouseIds = [] }) => [
  ...journalIds.map((id) => ({ collection: 'journals', id })),
  ...warehouseIds.map((id) => ({ collection: 'warehouses', id })),
];

export function assertAssignmentsExist(records, userFields) {
  if (listAssignments(userFields).some(({ collection, id }) => !records.get(collection, id))) {
    throw new RuleError('not_found', 'One of the assigned journals or warehouses was not found.');
  }
}

/** Returns the record of a new, active user. Only a Manager can be a CSR. */
export function buildUser({
  id,
  companyId,
  email,
  displayName,
  role,
  csr = false,
  journalIds = [],
  warehouseIds = [],
}) {
  const isCsr = csr && role === 'manager';
  return {
    id,
    companyId,
    email,
    displayName,
    role,
    csr: isCsr,
    journalIds,
    warehouseIds,
    active: true,
    signatureUrl: null,
  };
}

export const updateUserOperation = {
  type: 'user.update',
  label: 'User',
  collection: 'users',
  schema: userFieldsSchema.extend({
    id: idSchema,
    displayName: createOptionalSchema(userFieldsSchema.shape.displayName),
    role: createOptionalSchema(userFieldsSchema.shape.role),
    active: createOptionalSchema(z.boolean()),
  }),
  roles: ADMIN_ROLES,
  getDependencies: listAssignments,
  prefetch(changes, records) {
    records.find(ACTIVE_USERS_BY_ROLE, 'admin');
    for (const { collection, id } of listAssignments(changes)) records.get(collection, id);
  },
  apply(changes, context) {
    const user = mergeChanges(context.getRequired('users', changes.id), changes);
    assertAssignmentsExist(context.records, changes);
    context.save('users', { ...user, csr: user.csr && user.role === 'manager' });
    if (context.records.find(ACTIVE_USERS_BY_ROLE, 'admin').length === 0) {
      throw new RuleError('last_admin', 'This is the only active Admin. Make someone else an Admin first.');
    }
  },
};
