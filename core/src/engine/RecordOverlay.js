import { RecordStore } from './RecordStore.js';

/** Uncommitted changes over a base store, with the same interface. Dropping the overlay rolls them back. */
export class RecordOverlay {
  changed = new RecordStore();
  removedIds = new Map();

  constructor(base) {
    this.base = base;
  }

  get(collection, id) {
    return (
      this.changed.get(collection, id) ?? (this.isRemoved(collection, id) ? undefined : this.base.get(collection, id))
    );
  }

  list(collection) {
    return this.mergeRecords(collection, this.base.list(collection), this.changed.list(collection));
  }

  find(index, ...values) {
    return this.mergeRecords(index.collection, this.base.find(index, ...values), this.changed.find(index, ...values));
  }

  put(collection, record) {
    this.removedIds.get(collection)?.delete(record.id);
    this.changed.put(collection, record);
  }

  remove(collection, id) {
    this.changed.remove(collection, id);
    if (!this.removedIds.has(collection)) this.removedIds.set(collection, new Set());
    this.removedIds.get(collection).add(id);
  }

  /** Writes the changes through to the base store. */
  commit() {
    for (const [collection, ids] of this.removedIds) {
      for (const id of ids) this.base.remove(collection, id);
    }
    for (const collection of this.changed.listCollections()) {
      for (const record of this.changed.list(collection)) this.base.put(collection, record);
    }
  }

  isRemoved(collection, id) {
    return this.removedIds.get(collection)?.has(id) ?? false;
  }

  mergeRecords(collection, baseRecords, changedRecords) {
    const isUnchanged = ({ id }) => !this.changed.get(collection, id) && !this.isRemoved(collection, id);
    return baseRecords.filter(isUnchanged).concat(changedRecords);
  }
}
