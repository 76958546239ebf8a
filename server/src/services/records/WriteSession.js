import { RecordOverlay, RecordsNotLoadedError } from '@roadtill/core';
import { listEndedScopes, listTableChanges, listTombstones } from './changeSet.js';
import { RecordLoader } from './RecordLoader.js';
import { mapInTimeSlices } from './timeSlices.js';
import { writeChanges } from './writeChanges.js';

/** One company's records inside a transaction that holds its lock. `run`, `prefetch` and `flush` are bound. */
export class WriteSession {
  changedCollections = new Set();
  tombstonedCollections = new Set();
  pendingWrite = Promise.resolve();

  /** Core's records interface. It delegates to the current overlay, which `run` and `flush` replace. */
  records = {
    get: (collection, id) => this.overlay.get(collection, id),
    find: (index, ...values) => this.overlay.find(index, ...values),
    list: (collection) => this.overlay.list(collection),
    put: (collection, record) => this.overlay.put(collection, Object.assign(record, { updatedAt: this.timestamp })),
    remove: (collection, id) => this.overlay.remove(collection, id),
  };

  constructor({ database, companyId, transaction, lastCommitAt, timestamp }) {
    this.database = database;
    this.companyId = companyId;
    this.transaction = transaction;
    this.lastCommitAt = lastCommitAt;
    this.timestamp = timestamp;
    this.loader = new RecordLoader({ database, companyId, transaction });
    this.overlay = new RecordOverlay(this.loader);
  }

  get hasFlushedChanges() {
    return this.changedCollections.size > 0;
  }

  /** Calls the synchronous `task` again until every record it reads is loaded. A call that throws changes nothing. */
  run = async (task) => {
    for (;;) {
      try {
        return this.runAtomically(task);
      } catch (error) {
        if (!(error instanceof RecordsNotLoadedError)) throw error;
        await this.loadQueued();
      }
    }
  };

  /** Loads what `read(records)` reads, with one query per level of references. Unloaded records read as absent. */
  prefetch = async (read) => {
    while (this.loader.recordReads(() => read(this.records))) await this.loadQueued();
  };

  /** Like `prefetch` for `read(item, records)` over many `items`, without blocking other requests meanwhile. */
  async prefetchEach(items, read) {
    const recordReads = (item) => this.loader.recordReads(() => read(item, this.records));
    while ((await mapInTimeSlices(items, recordReads)).includes(true)) await this.loadQueued();
  }

  /** Writes the changes made since the last flush. If it rejects, they are discarded. */
  flush = async () => {
    const changeSet = await this.takeChangeSet();
    if (!changeSet) return;
    await writeChanges(this, changeSet);
    this.markStored(changeSet);
  };

  /**
   * Like `flush`, but resolves while PostgreSQL is still writing, so that the caller can compute meanwhile. If the
   * write fails, every later load and flush of this session rejects with its error.
   */
  async startFlush() {
    const changeSet = await this.takeChangeSet();
    if (!changeSet) return;
    this.pendingWrite = writeChanges(this, changeSet);
    // Prevents an unhandled rejection until the next load or flush awaits it.
    this.pendingWrite.catch(() => {});
    this.markStored(changeSet);
  }

  async takeChangeSet() {
    await this.pendingWrite;
    const { overlay, loader } = this;
    this.overlay = new RecordOverlay(loader);
    const tableChanges = listTableChanges(overlay, loader);
    if (tableChanges.length === 0) return undefined;

    const collectTombstones = () => tableChanges.flatMap((change) => listTombstones(change, loader));
    await this.prefetch(collectTombstones);
    const endedScopes = listEndedScopes(overlay.changed.list('users'), loader);
    return { overlay, tableChanges, tombstones: collectTombstones(), endedScopes };
  }

  markStored({ overlay, tableChanges, tombstones }) {
    overlay.commit();
    for (const { table } of tableChanges) this.changedCollections.add(table.collection);
    for (const { collection } of tombstones) this.tombstonedCollections.add(collection);
  }

  async loadQueued() {
    await this.pendingWrite;
    await this.loader.loadQueued();
  }

  runAtomically(task) {
    const parent = this.overlay;
    this.overlay = new RecordOverlay(parent);
    try {
      const result = task(this.records);
      this.overlay.commit();
      return result;
    } finally {
      this.overlay = parent;
    }
  }
}
