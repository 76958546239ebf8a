import { RecordStore } from '@roadtill/core';
import { parseJsonOrUndefined } from '../storage/json.js';

/**
 * The pulled records in memory. A collection stays JSON text until it is first read, so starting the app parses only
 * what its first screen shows.
 *
 * A chunk is `{ key, collection, tier, length, recordCount }` with its `text` or, once parsed, its `records`.
 */
export class ChunkedRecords {
  chunksByKey = new Map();
  store = new RecordStore();
  /** For each parsed collection, a Map from record id to its chunk. */
  chunkIndexes = new Map();

  constructor(onUnreadableChunk) {
    this.onUnreadableChunk = onUnreadableChunk;
  }

  get(collection, id) {
    this.parseCollection(collection);
    return this.store.get(collection, id);
  }

  list(collection) {
    this.parseCollection(collection);
    return this.store.list(collection);
  }

  find(index, ...values) {
    this.parseCollection(index.collection);
    return this.store.find(index, ...values);
  }

  getChunkOfRecord(collection, id) {
    this.parseCollection(collection);
    return this.chunkIndexes.get(collection).get(id);
  }

  listChunks() {
    return [...this.chunksByKey.values()];
  }

  /** Makes `chunks` the whole content. Returns the collections that changed. */
  setChunks(chunks) {
    const previousChunks = this.chunksByKey;
    this.chunksByKey = new Map(chunks.map((chunk) => [chunk.key, chunk]));
    const addedChunks = chunks.filter(({ key }) => !previousChunks.has(key));
    const removedChunks = [...previousChunks.values()].filter(({ key }) => !this.chunksByKey.has(key));
    const isParsed = ({ collection }) => this.chunkIndexes.has(collection);
    for (const chunk of addedChunks.filter(isParsed)) this.addRecords(chunk);
    for (const chunk of removedChunks.filter(isParsed)) this.removeRecords(chunk);
    return [...new Set([...addedChunks, ...removedChunks].map(({ collection }) => collection))];
  }

  parseChunk(chunk) {
    if (chunk.records) return;
    chunk.records = parseJsonOrUndefined(chunk.text) ?? [];
    chunk.text = undefined;
    if (chunk.records.length !== chunk.recordCount) this.onUnreadableChunk();
  }

  parseCollection(collection) {
    if (this.chunkIndexes.has(collection)) return;
    this.chunkIndexes.set(collection, new Map());
    for (const chunk of this.chunksByKey.values()) {
      if (chunk.collection === collection) this.addRecords(chunk);
    }
  }

  addRecords(chunk) {
    this.parseChunk(chunk);
    const chunkIndex = this.chunkIndexes.get(chunk.collection);
    for (const record of chunk.records) {
      chunkIndex.set(record.id, chunk);
      this.store.put(chunk.collection, record);
    }
  }

  removeRecords(chunk) {
    const chunkIndex = this.chunkIndexes.get(chunk.collection);
    for (const { id } of chunk.records) {
      // A record that moved to a newer chunk stays.
      if (chunkIndex.get(id) !== chunk) continue;
      chunkIndex.delete(id);
      this.store.remove(chunk.collection, id);
    }
  }
}
