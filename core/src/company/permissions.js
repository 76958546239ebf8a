import { FEATURE_LABELS, ROLE_LABELS } from '../common/labels.js';

export const ROLES = Object.keys(ROLE_LABELS);
export const MANAGER_ROLES = ['admin', 'manager'];
export const ADMIN_ROLES = ['admin'];
export const FEATURES = Object.keys(FEATURE_LABELS);

/** An Admin can do everything that a Manager can. */
export function isManager(user) {
  return MANAGER_ROLES.includes(user.role);
}

export function isAdmin(user) {
  return ADMIN_ROLES.includes(user.role);
}

export function hasFeature(company, user, feature) {
  return company.featureRoles[feature].includes(user.role);
}

export function assertFeature(context, feature) {
  if (hasFeature(context.company, context.actor, feature)) return;
  const message = `“${FEATURE_LABELS[feature]}” is turned off for your role. Ask an Admin.`;
  context.refuseUnlessOverridden('feature_disabled', message);
}

export function assertPermitted(context, { roles, feature }) {
  const { active, role } = context.actor;
  if (!active) context.refuseUnlessOverridden('forbidden', 'Your account has been deactivated.');
  if (!roles.includes(role)) {
    const message = `Only ${roles.includes('manager') ? 'a Manager' : 'an Admin'} can do this.`;
    context.refuseUnlessOverridden('forbidden', message);
  }
  if (feature) assertFeature(context, feature);
}

export function assertWarehouseAssigned(context, warehouseId, user = context.actor) {
  const { name } = context.getRequired('warehouses', warehouseId);
  if (user.warehouseIds.includes(warehouseId)) return;
  const owner = user.id === context.actor.id ? 'your' : `${user.displayName}’s`;
  const message = `“${name}” is not one of ${owner} warehouses. Choose another, or ask an Admin.`;
  context.refuseUnlessOverridden('warehouse_not_assigned', message, { field: 'warehouseId' });
}

export function assertJournalAssigned(context, journalId) {
  const { name } = context.getRequired('journals', journalId);
  if (context.actor.journalIds.includes(journalId)) return;
  const message = `“${name}” is not one of your journals. Choose another, or ask an Admin.`;
  context.refuseUnlessOverridden('journal_not_assigned', message, { field: 'journalId' });
}
