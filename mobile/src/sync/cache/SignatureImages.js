import base64 from 'base64-js';
import { isRefusal, StorageFullError } from '../errors.js';
import { getSignatureUrl, isSignatureEntry } from '../queue/entries.js';
import { getUserStorage } from '../storage/scopeStorage.js';

const DOWNLOADS_PER_RUN = 5;
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** The signature PNGs that the cached documents show, stored as base64 by URL so that PDFs work offline. */
export class SignatureImages {
  /** The URLs that need no download: stored, refused by the server, or too large for the free storage. */
  handledUrls = null;

  constructor(replica, api) {
    this.replica = replica;
    this.api = api;
    this.storage = getUserStorage(replica.services.storage, replica.userId, 'signatures');
  }

  async loadDataUri(url) {
    const entries = this.replica.queue.listEntries();
    const queuedEntry = entries.find((entry) => isSignatureEntry(entry) && getSignatureUrl(entry) === url);
    const base64Png =
      queuedEntry?.operation.payload.base64Png ?? (await this.storage.get(url)) ?? (await this.download(url));
    return `data:image/png;base64,${base64Png}`;
  }

  async save(url, base64Png) {
    try {
      await this.storage.set(url, base64Png);
    } catch (error) {
      // The image can be downloaded again.
      if (!(error instanceof StorageFullError)) throw error;
    }
    this.handledUrls?.add(url);
  }

  /** Downloads some of the missing images. Returns whether more are missing. */
  async downloadMissing() {
    this.handledUrls ??= new Set(await this.storage.listKeys());
    const missingUrls = [...this.collectNeededUrls()].filter((url) => !this.handledUrls.has(url));
    for (const url of missingUrls.slice(0, DOWNLOADS_PER_RUN)) {
      try {
        await this.download(url);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        this.handledUrls.add(url);
      }
    }
    return missingUrls.length > DOWNLOADS_PER_RUN;
  }

  async removeUnused() {
    const neededUrls = this.collectNeededUrls();
    await this.storage.remove((await this.storage.listKeys()).filter((url) => !neededUrls.has(url)));
    this.handledUrls = null;
  }

  async download(url) {
    const base64Png = base64.fromByteArray(await this.api.getBytes(url, {}, { timeoutMs: DOWNLOAD_TIMEOUT_MS }));
    await this.save(url, base64Png);
    return base64Png;
  }

  collectNeededUrls() {
    const { records } = this.replica.cache;
    const signedRecords = [
      records.get('users', this.replica.userId),
      ...records.list('orders'),
      ...records.list('creditNotes'),
    ];
    return new Set(signedRecords.map((record) => record?.signatureUrl).filter(Boolean));
  }
}
