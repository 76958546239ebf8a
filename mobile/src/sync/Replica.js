import { RecordStore } from '@roadtill/core';
import { RecordCache } from './cache/RecordCache.js';
import { Drafts } from './Drafts.js';
import { SignedOutError, StorageFullError } from './errors.js';
import { OperationArchive } from './queue/OperationArchive.js';
import { QueueJournal } from './queue/QueueJournal.js';
import { listVisibleEntries } from './queue/settlement.js';
import { RecordView } from './view/RecordView.js';

export const DATA_CHANGED_MESSAGE = 'dataChanged';

export const getStorageLockName = (userId) => `roadtill.storage.${userId}`;

/** One user's data on this device: the queue, the cache, and the view that combines them. It uses no network. */
export class Replica {
  /** Documents that a screen fetched from the server. A commit may refer to them. */
  fetchedRecords = new RecordStore();
  /** Set once a write has found the storage full. */
  isStorageLow = false;
  isClosed = false;

  /** `onChange()` is called after the queue, the cache or the view has changed. */
  constructor({ services, userId, deviceCode, onChange }) {
    Object.assign(this, { services, userId, deviceCode, onChange });
    this.journal = new QueueJournal(services.storage, userId);
    this.archive = new OperationArchive(services.storage, userId);
    this.cache = new RecordCache(services, userId, (collections) => this.updateView(collections));
    this.view = new RecordView(this.cache.records, userId);
    this.drafts = new Drafts(this);
  }

  get queue() {
    return this.journal.state;
  }

  /** Reads the queue and the working set. */
  open() {
    return this.transact(() => {});
  }

  /** Reads the history, and whatever other tabs have stored. */
  refresh() {
    return this.transact(() => this.cache.refresh({ includeHistory: true }));
  }

  /** Runs `task` under the user's storage lock, after reading what other tabs have queued. */
  transact(task) {
    return this.runExclusive(async () => {
      if (this.isClosed) throw new SignedOutError();
      if (await this.journal.refresh()) {
        // Entries that another tab settled are now in its cache.
        await this.cache.refresh({ includeHistory: this.cache.isHistoryLoaded });
        await this.drafts.removeDiscarded();
        this.updateView();
      }
      return task();
    });
  }

  /** Changes the queue. Call it inside `transact`. */
  async appendEvent(event) {
    await this.writeWithEviction(() => this.journal.append(event));
    this.updateView();
    this.notifyOtherTabs();
  }

  /** Replaces the queue by a snapshot with `overrides`. Call it inside `transact`. */
  async rewriteQueue(overrides) {
    await this.writeWithEviction(() => this.journal.rewrite(overrides));
    this.updateView();
    this.notifyOtherTabs();
  }

  /** Runs `write` under the storage lock, with the whole cache in memory. */
  changeCache(write) {
    return this.transact(async () => {
      await this.cache.refresh({ includeHistory: true });
      await write();
      this.notifyOtherTabs();
    });
  }

  /** Runs `write`. When storage is full, drops the history, which can be downloaded again, and runs it once more. */
  async writeWithEviction(write) {
    try {
      await write();
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      this.isStorageLow = true;
      if (!(await this.cache.dropHistory())) throw error;
      await write();
    }
  }

  close() {
    this.isClosed = true;
  }

  /** Removes the company's records from the device. The queue stays. */
  clearCache() {
    return this.runExclusive(() => this.cache.clear());
  }

  updateView(pulledCollections = []) {
    const canReplay = this.cache.records.get('users', this.userId) && this.cache.isUsable;
    this.view.update(canReplay ? listVisibleEntries(this.queue, this.cache) : [], pulledCollections);
    if (!this.isClosed) this.onChange();
  }

  runExclusive(task) {
    return this.services.instances.runExclusive(getStorageLockName(this.userId), task);
  }

  notifyOtherTabs() {
    this.services.instances.broadcast({ type: DATA_CHANGED_MESSAGE });
  }
}
