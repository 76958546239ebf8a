import { assertExpectedReply } from '../api/sendRequest.js';
import { ChangeSet, WORKING_TIER } from '../cache/ChangeSet.js';
import { getLatestTime } from '../time.js';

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
    this.since = baseTimestamp;
  }

  /**
   * Resolves when `changeSet` brings the cache to the server's state at `timestamp`. Records can change between
   * pages, so that is only certain after a reply that needed no second page.
   */
  async download(api, { checkpoint, onProgress }) {
    let isConsistent = false;
    while (!isConsistent) {
      const params = { since: this.since, page: this.page, checkpoint: getLatestTime(checkpoint, this.timestamp) };
      const reply = await api.get(PULL_PATH, params, { timeoutMs: PAGE_TIMEOUT_MS });
      assertExpectedReply(reply?.timestamp && reply.serverTime, PULL_PATH);
      this.addPage(reply);
      if (reply.progress !== undefined) onProgress(reply.progress);
      isConsistent = !this.page && !reply.nextPage;
      this.page = reply.nextPage;
      if (!reply.nextPage) this.since = reply.timestamp;
    }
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
