import { RecordsNotLoadedError, RecordStore } from '@roadtill/core';
import { BindParameters, selectRows } from '../database/queries.js';
import { CollectionLookup, IdLookup, IndexLookup } from './lookups.js';
import { buildStoredJsonSql } from './recordJson.js';

function getLookup(lookups, key, Lookup) {
  if (!lookups.has(key)) lookups.set(key, new Lookup(key));
  return lookups.get(key);
}

/**
 * A company's stored records behind core's synchronous interface. A read of records that are not loaded queues them
 * and throws RecordsNotLoadedError; `loadQueued` then fetches everything queued in one query.
 */
export class RecordLoader {
  cache = new RecordStore();
  collectionLookups = new Map();
  idLookups = new Map();
  indexLookups = new Map();
  queuedLookups = new Set();
  isRecording = false;

  constructor({ database, companyId, transaction }) {
    this.database = database;
    this.companyId = companyId;
    this.transaction = transaction;
  }

  get(collection, id) {
    const record = this.cache.get(collection, id);
    if (!record && id) this.requireLoaded(getLookup(this.idLookups, collection, IdLookup), id);
    return record;
  }

  find(index, ...values) {
    this.requireLoaded(getLookup(this.indexLookups, index, IndexLookup), values);
    return this.cache.find(index, ...values);
  }

  list(collection) {
    this.requireLoaded(getLookup(this.collectionLookups, collection, CollectionLookup));
    return this.cache.list(collection);
  }

  put(collection, record) {
    this.cache.put(collection, record);
  }

  remove(collection, id) {
    this.cache.remove(collection, id);
  }

  /** Tells whether a lookup has shown that no record has this `id`. */
  isKnownAbsent(collection, id) {
    return !this.cache.get(collection, id) && Boolean(this.idLookups.get(collection)?.loadedIds.has(id));
  }

  requireLoaded(lookup, key) {
    const { collection } = lookup.table;
    if (this.collectionLookups.get(collection)?.isLoaded || lookup.request(key)) return;
    this.queuedLookups.add(lookup);
    if (!this.isRecording) throw new RecordsNotLoadedError(collection);
  }

  /** Calls `read`, during which records that are not loaded read as absent. Tells whether any are now queued. */
  recordReads(read) {
    this.isRecording = true;
    try {
      read();
    } finally {
      this.isRecording = false;
    }
    return this.queuedLookups.size > 0;
  }

  async loadQueued() {
    const lookups = [...this.queuedLookups];
    this.queuedLookups.clear();
    const parameters = new BindParameters({ companyId: this.companyId });
    const selects = lookups.map((lookup) => {
      const { collection } = lookup.table;
      const { from, where } = lookup.takeClauses(parameters);
      return `
        SELECT '${collection}' AS collection, json_agg(${buildStoredJsonSql(collection)}) AS records FROM ${from}
        WHERE company_id = $companyId AND ${where}`;
    });
    const rows = await selectRows(this.database, selects.join(' UNION ALL '), parameters.values, this.transaction);
    for (const { collection, records } of rows) {
      for (const record of records ?? []) this.cache.put(collection, record);
    }
  }
}
