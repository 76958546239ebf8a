import { assertExpectedReply } from '../api/sendRequest.js';
import { ChangeSet, WORKING_TIER } from '../cache/ChangeSet.js';

const PULL_PATH = '/sync/pull';
const PAGE_TIMEOUT_MS = 60_000;

/** Collects the pages of one pull in memory. After a network error, `download` continues with the page that failed. */
export class PagedPull {
  changeSet = new ChangeSet();
  page = null;

  /** Without `baseTimestamp` it downloads the working set. */
  constructor(baseTimestamp, epoch) {
    this.baseTimestamp = baseTimestamp;
    this.epoch = epoch;
  }

  /** Resolves when `changeSet` brings the cache to the server's state at `timestamp`. */
  async download(api, { checkpoint, onProgress }) {
    do {
      const params = { since: this.baseTimestamp, page: this.page, checkpoint };
      const reply = await api.get(PULL_PATH, params, { timeoutMs: PAGE_TIMEOUT_MS });
      assertExpectedReply(reply?.timestamp && reply.serverTime, PULL_PATH);
      this.addPage(reply);
      if (reply.progress !== undefined) onProgress(reply.progress);
      this.page = reply.nextPage;
    } while (this.page);
  }

  addPage({ timestamp, serverTime, changes = {}, removed = {} }) {
    this.timestamp = timestamp;
    this.serverTime = serverTime;
    for (const [collection, ids] of Object.entries(removed)) {
      for (const id of ids) this.changeSet.remove(collection, id);
    }
    for (const [collection, records] of Object.entries(changes)) {
      for (const record of records) this.changeSet.put(collection, record, WORKING_TIER);
    }
  }
}
