import { getIndexKey, joinIndexKey } from './indexes.js';

function addToIndex(index, buckets, record) {
  const key = getIndexKey(index, record);
  if (key === undefined) return;
  if (!buckets.has(key)) buckets.set(key, new Set());
  buckets.get(key).add(record);
}

function removeFromIndexes(table, record) {
  for (const [index, buckets] of table.indexes) buckets.get(getIndexKey(index, record))?.delete(record);
}

/** Immutable records in memory, by collection and id. An index is built on first use and then kept current. */
export class RecordStore {
  tables = new Map();

  get(collection, id) {
    return this.tables.get(collection)?.records.get(id);
  }

  list(collection) {
    return [...(this.tables.get(collection)?.records.values() ?? [])];
  }

  listCollections() {
    return [...this.tables.keys()];
  }

  find(index, ...values) {
    const table = this.tables.get(index.collection);
    if (!table) return [];
    if (!table.indexes.has(index)) {
      const buckets = new Map();
      for (const record of table.records.values()) addToIndex(index, buckets, record);
      table.indexes.set(index, buckets);
    }
    const key = joinIndexKey(values.slice(0, index.fields.length));
    const matches = [...(table.indexes.get(index).get(key) ?? [])];
    return index.minimumField ? matches.filter((record) => record[index.minimumField] >= values.at(-1)) : matches;
  }

  put(collection, record) {
    if (!this.tables.has(collection)) this.tables.set(collection, { records: new Map(), indexes: new Map() });
    const table = this.tables.get(collection);
    const previous = table.records.get(record.id);
    if (previous) removeFromIndexes(table, previous);
    table.records.set(record.id, record);
    for (const [index, buckets] of table.indexes) addToIndex(index, buckets, record);
  }

  remove(collection, id) {
    const previous = this.get(collection, id);
    if (!previous) return;
    const table = this.tables.get(collection);
    removeFromIndexes(table, previous);
    table.records.delete(id);
  }
}
