/** Read at start-up, and needed to sell. */
export const WORKING_TIER = 'working';
/** Read after start-up, and dropped when storage is full. */
export const HISTORY_TIER = 'history';

/** Changes to store in the cache in one step. A later change to a record replaces an earlier one. */
export class ChangeSet {
  /** For each collection, a Map from id to `{ record, tier }`, or to null for a removal. */
  changesByCollection = new Map();

  put(collection, record, tier) {
    this.getChanges(collection).set(record.id, { record, tier });
  }

  remove(collection, id) {
    this.getChanges(collection).set(id, null);
  }

  has(collection, id) {
    return this.changesByCollection.get(collection)?.has(id) ?? false;
  }

  getChanges(collection) {
    if (!this.changesByCollection.has(collection)) this.changesByCollection.set(collection, new Map());
    return this.changesByCollection.get(collection);
  }
}
