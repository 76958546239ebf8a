import { RecordOverlay } from '@roadtill/core';
import { dequal } from 'dequal';
import { getEntryId } from '../queue/entries.js';
import { replayEntry } from './replayEntry.js';

const listTouchedCollections = (overlay) => [...overlay.changed.listCollections(), ...overlay.removedIds.keys()];

function createRecordReader(getRecords) {
  return {
    get: (collection, id) => getRecords().get(collection, id),
    list: (collection) => getRecords().list(collection),
    find: (index, ...values) => getRecords().find(index, ...values),
  };
}

/** Reuses the objects of `previous` for equal records of `next`. Returns whether the collection differs. */
function reconcileCollection(previous, next, collection) {
  const records = next.changed.list(collection);
  let reusedCount = 0;
  for (const record of records) {
    const previousRecord = previous.changed.get(collection, record.id);
    if (!dequal(previousRecord, record)) continue;
    next.changed.put(collection, previousRecord);
    reusedCount += 1;
  }
  return (
    reusedCount !== records.length ||
    reusedCount !== previous.changed.list(collection).length ||
    !dequal(previous.removedIds.get(collection), next.removedIds.get(collection))
  );
}

/** What the user sees: the pulled records with the queue replayed over them. */
export class RecordView {
  replayedIds = [];
  readersByCollection = new Map();

  constructor(syncedRecords, userId) {
    this.syncedRecords = syncedRecords;
    this.userId = userId;
    this.overlay = new RecordOverlay(syncedRecords);
    /** Read access to the view. Its identity changes whenever a record does. */
    this.reader = this.createReader();
    /** The same for the pulled records alone. */
    this.syncedReader = createRecordReader(() => syncedRecords);
  }

  /** Shows `entries` over the cache, in which `pulledCollections` have changed since the last call. */
  update(entries, pulledCollections) {
    const ids = entries.map(getEntryId);
    const isExtension = pulledCollections.length === 0 && this.replayedIds.every((id, index) => id === ids[index]);
    const replayedCollections = isExtension
      ? this.extend(entries.slice(this.replayedIds.length))
      : this.rebuild(entries);
    this.replayedIds = ids;

    const changedCollections = [...pulledCollections, ...replayedCollections];
    for (const collection of changedCollections) this.readersByCollection.delete(collection);
    if (changedCollections.length > 0) this.reader = this.createReader();
    if (pulledCollections.length > 0) this.syncedReader = createRecordReader(() => this.syncedRecords);
  }

  extend(entries) {
    const changes = new RecordOverlay(this.overlay);
    for (const entry of entries) replayEntry(entry, changes, this.userId);
    changes.commit();
    return listTouchedCollections(changes);
  }

  rebuild(entries) {
    const previous = this.overlay;
    this.overlay = new RecordOverlay(this.syncedRecords);
    for (const entry of entries) replayEntry(entry, this.overlay, this.userId);
    const collections = new Set([previous, this.overlay].flatMap(listTouchedCollections));
    return [...collections].filter((collection) => reconcileCollection(previous, this.overlay, collection));
  }

  createReader() {
    return {
      ...createRecordReader(() => this.overlay),
      getCollectionReader: (collection) => this.getCollectionReader(collection),
    };
  }

  /** Returns a reader whose identity changes only when a record of `collection` does. */
  getCollectionReader(collection) {
    if (!this.readersByCollection.has(collection)) this.readersByCollection.set(collection, this.createReader());
    return this.readersByCollection.get(collection);
  }
}
