import { isDeepStrictEqual } from 'node:util';
import { getTable } from '../../models/index.js';
import { getOwnerIds, getScope } from './visibility.js';

/**
 * Returns `{ table, newRecords, records, removedIds }` for each table that the RecordOverlay `overlay` changes.
 * `records` are those that may be stored already, according to the RecordLoader `loader`.
 */
export function listTableChanges({ changed, removedIds }, loader) {
  const collections = new Set([...changed.listCollections(), ...removedIds.keys()]);
  return [...collections]
    .map((collection) => {
      const change = { table: getTable(collection), newRecords: [], records: [] };
      for (const record of changed.list(collection)) {
        (loader.isKnownAbsent(collection, record.id) ? change.newRecords : change.records).push(record);
      }
      return { ...change, removedIds: [...(removedIds.get(collection) ?? [])] };
    })
    .filter((change) => change.newRecords.length > 0 || change.records.length > 0 || change.removedIds.length > 0);
}

/** Returns a tombstone for each record of `storedRecords` that a table change deletes or takes from an owner. */
export function listTombstones({ table, records, removedIds }, storedRecords) {
  const { collection, sync } = table;
  if (!sync) return [];
  const hasLostOwner = (record) => {
    const stored = storedRecords.get(collection, record.id);
    return sync.ownerFields.some((field) => stored?.[field] && stored[field] !== record[field]);
  };
  const reassignedIds = sync.ownerFields.length > 0 ? records.filter(hasLostOwner).map(({ id }) => id) : [];
  return [...removedIds, ...reassignedIds]
    .map((id) => storedRecords.get(collection, id))
    .filter(Boolean)
    .map((stored) => ({ collection, recordId: stored.id, ownerIds: getOwnerIds(table, stored) }));
}

/** Returns the stored scope of each of `changedUsers` whose scope changes. */
export function listEndedScopes(changedUsers, storedRecords) {
  return changedUsers.flatMap((user) => {
    const stored = storedRecords.get('users', user.id);
    const hasChanged = stored && !isDeepStrictEqual(getScope(stored), getScope(user));
    return hasChanged ? [{ userId: user.id, ...getScope(stored) }] : [];
  });
}
