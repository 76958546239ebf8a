import { planPruning } from '../cache/retention.js';
import { SignatureImages } from '../cache/SignatureImages.js';
import { isRefusal, isServerRestored, StorageFullError } from '../errors.js';
import { getLatestTime, subtractDays } from '../time.js';
import { getCheckpoint, isCacheCurrent } from './checkpoint.js';
import { HistoryDownloader } from './HistoryDownloader.js';
import { PagedPull } from './PagedPull.js';
import { pushQueue } from './pushQueue.js';
import { compactQueue, isCompactionDue, requeueAfterRestore, settleQueue } from './queueMaintenance.js';
import { retryRestoreFailures } from './retryRestoreFailures.js';

/** The steps of a sync run. The scheduler calls them under the user's sync lock. */
export class Synchronizer {
  /** The pull that a network error interrupted, if any. */
  unfinishedPull = null;
  /** By how much the server's clock was ahead of the device's at the last pull. */
  clockOffsetMs = 0;

  constructor({ replica, api, deviceId, onProgress }) {
    Object.assign(this, { replica, api, deviceId, onProgress });
    this.history = new HistoryDownloader(replica, api);
    this.signatures = new SignatureImages(replica, api);
  }

  /** Pushes, then pulls. */
  async exchange() {
    await this.replica.refresh();
    try {
      await this.pushAndPull();
    } catch (error) {
      if (!isServerRestored(error)) throw error;
      await requeueAfterRestore(this.replica);
      await this.pushAndPull();
    }
    while (await retryRestoreFailures(this.replica)) await this.pushAndPull();
  }

  /** Does a bounded share of the work that follows an exchange. Returns whether more is left. */
  async runBackgroundStep() {
    const { replica, serverTime } = this;
    if (!replica.cache.isUsable) return true;
    if (replica.cache.manifest.prunedAt < subtractDays(serverTime, 1)) await this.prune();
    else if (isCompactionDue(replica)) await compactQueue(replica, serverTime);
    // The user's own signature is on every invoice that they make, so it does not wait for the history.
    await this.signatures.downloadMissing();
    await this.downloadHistory();
    const areSignaturesMissing = await this.signatures.downloadMissing();
    return areSignaturesMissing || this.history.selectCustomerIds(serverTime).length > 0;
  }

  async pushAndPull() {
    const { replica } = this;
    await pushQueue(this);
    const pull = await this.downloadChanges();
    await replica.changeCache(() => replica.writeWithEviction(() => this.storePull(pull)));
    await settleQueue(replica, pull.serverTime);
  }

  async downloadChanges(receivedTimestamp) {
    const { replica, api, onProgress } = this;
    const baseTimestamp = isCacheCurrent(replica) ? replica.cache.timestamp : undefined;
    const { epoch } = replica.queue;
    const canResume = this.unfinishedPull?.epoch === epoch && this.unfinishedPull.baseTimestamp === baseTimestamp;
    const pull = canResume ? this.unfinishedPull : new PagedPull(baseTimestamp, epoch);
    this.unfinishedPull = null;
    try {
      await pull.download(api, { checkpoint: getLatestTime(getCheckpoint(replica), receivedTimestamp), onProgress });
    } catch (error) {
      if (!isRefusal(error)) this.unfinishedPull = pull;
      throw error;
    }
    this.serverTime = pull.serverTime;
    this.clockOffsetMs = Date.parse(pull.serverTime) - replica.services.clock.now().getTime();
    return pull;
  }

  async storePull({ changeSet, baseTimestamp, timestamp, serverTime, epoch }) {
    const { cache, services } = this.replica;
    const fields = { timestamp, syncedAt: services.clock.now().toISOString() };
    if (!baseTimestamp) await cache.replace(changeSet, { ...fields, epoch, prunedAt: serverTime });
    // A delta is useless to a cache that has just turned out to be unreadable.
    else if (cache.isUsable) await cache.update(changeSet, fields);
  }

  /** History can be newer than the cache, so it is stored together with a pull that is made after it. */
  async downloadHistory() {
    const { replica, history } = this;
    const customerIds = history.selectCustomerIds(this.serverTime);
    if (customerIds.length === 0) return;
    const reply = await history.download(customerIds);
    const pull = await this.downloadChanges(reply.timestamp);
    try {
      await replica.changeCache(() => {
        history.mergeReply(pull.changeSet, reply);
        return this.storePull(pull);
      });
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      replica.isStorageLow = true;
    }
  }

  async prune() {
    const { replica, serverTime } = this;
    const { cache, view, userId } = replica;
    const isPinned = (collection, id) => Boolean(view.overlay.changed.get(collection, id));
    const storePruning = () =>
      cache.update(planPruning({ records: cache.records, userId, now: serverTime, isPinned }), {
        prunedAt: serverTime,
      });
    await replica.changeCache(async () => {
      await cache.removeOrphans();
      if (cache.isUsable) await replica.writeWithEviction(storePruning);
    });
    await this.signatures.removeUnused();
    await compactQueue(replica, serverTime);
  }
}
