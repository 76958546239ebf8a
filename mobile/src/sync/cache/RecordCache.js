import { getUserStorage } from '../storage/scopeStorage.js';
import { HISTORY_TIER, WORKING_TIER } from './ChangeSet.js';
import { ChunkedRecords } from './ChunkedRecords.js';
import { repackChunks } from './repackChunks.js';

const MANIFEST_KEY = 'manifest';
const HISTORY_CHUNKS_PER_READ = 8;

const toDescriptor = ({ key, collection, tier, length, recordCount }) => ({
  key,
  collection,
  tier,
  length,
  recordCount,
});
const toParsedChunk = (chunk) => (chunk.records ? chunk : { ...toDescriptor(chunk), records: JSON.parse(chunk.text) });
const filterByTier = (chunks, tier) => chunks.filter((chunk) => chunk.tier === tier);

/**
 * A user's pulled records in storage. Changed chunks are written under new keys, and then one manifest key switches to
 * them, so a pull is stored whole or not at all. The caller holds the user's storage lock.
 */
export class RecordCache {
  /** `{ downloadId, nextChunkIndex, chunks, timestamp, epoch, syncedAt, prunedAt }`, or null before a download. */
  manifest = null;
  manifestText = null;
  isHistoryLoaded = false;
  damagedDownloadId = null;

  /** `onChange(collections)` is called in the same tick in which `records` changes. */
  constructor({ storage, createId }, userId, onChange) {
    this.storage = getUserStorage(storage, userId, 'cache');
    this.createId = createId;
    this.onChange = onChange;
    this.records = new ChunkedRecords(() => {
      this.damagedDownloadId = this.manifest?.downloadId;
      // A chunk is parsed while a screen renders, when the store must not change.
      queueMicrotask(() => onChange([]));
    });
  }

  get isUsable() {
    return this.manifest !== null && this.manifest.downloadId !== this.damagedDownloadId;
  }

  /** The server's timestamp at which the records are consistent. */
  get timestamp() {
    return this.manifest?.timestamp;
  }

  /** The queue's epoch at the time of the download. */
  get epoch() {
    return this.manifest?.epoch;
  }

  /** Reads the chunks that this instance does not hold. A cache that cannot be read counts as empty. */
  async refresh({ includeHistory }) {
    try {
      const manifestText = await this.storage.get(MANIFEST_KEY);
      if (manifestText === this.manifestText && (this.isHistoryLoaded || !includeHistory)) return;
      const descriptors = JSON.parse(manifestText)?.chunks ?? [];
      const workingChunks = await this.readChunks(filterByTier(descriptors, WORKING_TIER));
      const historyChunks = includeHistory ? await this.readHistoryChunks(filterByTier(descriptors, HISTORY_TIER)) : [];
      this.isHistoryLoaded = includeHistory;
      this.switchTo(manifestText, [...workingChunks, ...historyChunks]);
    } catch {
      this.switchTo(null, []);
    }
  }

  /** Stores `changeSet` over the current records, with the manifest `fields`. */
  async update(changeSet, fields) {
    await this.write({ ...this.manifest, ...fields }, repackChunks(this.records, changeSet));
  }

  /** Stores `changeSet` instead of the current records. */
  async replace(changeSet, fields) {
    if (!this.isUsable) await this.clear();
    const manifest = { downloadId: this.createId().slice(-12), nextChunkIndex: 0, ...fields };
    await this.write(manifest, repackChunks(new ChunkedRecords(), changeSet));
  }

  /** Frees the storage that history takes. Returns whether there was any. */
  async dropHistory() {
    await this.refresh({ includeHistory: this.isHistoryLoaded });
    const historyKeys = filterByTier(this.manifest?.chunks ?? [], HISTORY_TIER).map(({ key }) => key);
    if (historyKeys.length === 0) return false;
    // The chunks go first, because a full store may refuse even the manifest.
    await this.storage.remove(historyKeys);
    const keptChunks = filterByTier(this.records.listChunks(), WORKING_TIER);
    this.switchTo(this.manifestText, keptChunks);
    await this.write(this.manifest, { keptChunks, newChunks: [] });
    return true;
  }

  /** Removes the chunks that an interrupted write left behind. */
  async removeOrphans() {
    const liveKeys = new Set([MANIFEST_KEY, ...(this.manifest?.chunks ?? []).map(({ key }) => key)]);
    await this.storage.remove((await this.storage.listKeys()).filter((key) => !liveKeys.has(key)));
  }

  async clear() {
    await this.storage.remove([MANIFEST_KEY]);
    this.switchTo(null, []);
    await this.removeOrphans();
  }

  async write(manifest, { keptChunks, newChunks }) {
    const addedChunks = newChunks.map(({ text, ...chunk }, index) => ({
      ...chunk,
      key: `${manifest.downloadId}/${manifest.nextChunkIndex + index}`,
      length: text.length,
      recordCount: chunk.records.length,
    }));
    const chunks = [...keptChunks, ...addedChunks];
    const nextChunkIndex = manifest.nextChunkIndex + addedChunks.length;
    const manifestText = JSON.stringify({ ...manifest, nextChunkIndex, chunks: chunks.map(toDescriptor) });
    const chunkWrites = addedChunks.map(({ key }, index) => this.storage.set(key, newChunks[index].text));
    try {
      await Promise.all(chunkWrites);
      await this.storage.set(MANIFEST_KEY, manifestText);
    } catch (error) {
      await Promise.allSettled(chunkWrites);
      await this.removeOrphans();
      throw error;
    }
    const previousKeys = (this.manifest?.chunks ?? []).map(({ key }) => key);
    this.isHistoryLoaded = true;
    this.switchTo(manifestText, chunks);
    await this.storage.remove(previousKeys.filter((key) => !this.records.chunksByKey.has(key)));
  }

  switchTo(manifestText, chunks) {
    this.manifestText = manifestText;
    this.manifest = JSON.parse(manifestText);
    this.onChange(this.records.setChunks(chunks));
  }

  async readChunks(descriptors) {
    const { chunksByKey } = this.records;
    const missingKeys = descriptors.map(({ key }) => key).filter((key) => !chunksByKey.has(key));
    const texts = await this.storage.getMany(missingKeys);
    const textsByKey = new Map(missingKeys.map((key, index) => [key, texts[index]]));
    return descriptors.map((descriptor) => {
      if (chunksByKey.has(descriptor.key)) return chunksByKey.get(descriptor.key);
      const text = textsByKey.get(descriptor.key);
      if (text?.length !== descriptor.length) throw new Error(`Cache chunk ${descriptor.key} is missing or truncated`);
      return { ...descriptor, text };
    });
  }

  /** Reads and parses in small steps, which keeps the app responsive. Unreadable history counts as none. */
  async readHistoryChunks(descriptors) {
    const chunks = [];
    try {
      for (let start = 0; start < descriptors.length; start += HISTORY_CHUNKS_PER_READ) {
        const batch = await this.readChunks(descriptors.slice(start, start + HISTORY_CHUNKS_PER_READ));
        chunks.push(...batch.map(toParsedChunk));
      }
      return chunks;
    } catch {
      return [];
    }
  }
}
