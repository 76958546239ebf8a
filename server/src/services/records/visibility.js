import { isManager } from '@roadtill/core';

/** Returns the scope of `user`: everything about them that decides which records they see. */
export function getScope(user) {
  return { isManager: isManager(user), ownerIds: [user.id, ...user.warehouseIds].sort() };
}

/** Returns a scope that sees only records that all of `scopes` see. */
export function intersectScopes(scopes) {
  return {
    isManager: scopes.every((scope) => scope.isManager),
    ownerIds: scopes[0].ownerIds.filter((id) => scopes.every((scope) => scope.ownerIds.includes(id))),
  };
}

/** Returns the scope that sees the records that any of `scopes` sees. */
export function uniteScopes(scopes) {
  return {
    isManager: scopes.some((scope) => scope.isManager),
    ownerIds: [...new Set(scopes.flatMap((scope) => scope.ownerIds))],
  };
}

export function canSeeAllRecords({ sync }, scope) {
  return sync.ownerFields.length === 0 || (scope.isManager && !sync.isPrivate);
}

export function getOwnerIds({ sync }, record) {
  return sync.ownerFields.map((field) => record[field]).filter(Boolean);
}

/** Returns the SQL condition for the rows of `table` that `scope` sees. It can be NULL: negate it with IS NOT TRUE. */
export function buildVisibilitySql(table, scope, parameters) {
  if (canSeeAllRecords(table, scope)) return 'TRUE';
  const ownerIds = parameters.add(scope.ownerIds, 'uuid[]');
  const conditions = table.sync.ownerFields.map(
    (field) => `${table.columnsByField.get(field).name} = ANY(${ownerIds})`,
  );
  return `(${conditions.join(' OR ')})`;
}
