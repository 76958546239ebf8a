import { createApi } from './api/createApi.js';
import { LiveConnection } from './api/LiveConnection.js';
import { mergeSlice } from './clientState.js';
import { UnreadableQueueError } from './errors.js';
import { findHeldEntries } from './queue/heldEntries.js';
import { buildQueueItems } from './queue/queueItems.js';
import { DATA_CHANGED_MESSAGE, Replica } from './Replica.js';
import { Synchronizer } from './run/Synchronizer.js';
import { SyncScheduler } from './run/SyncScheduler.js';
import { getDeviceCode } from './session/deviceSettings.js';

/** Runs for as long as one user is signed in: connects the triggers of a sync run, and publishes the state. */
export class SyncEngine {
  unsubscribers = [];

  /** `onUnreadableQueue(error)` is called when the queue stops being readable while the app runs. */
  constructor({ services, session, settings, store, onUnreadableQueue }) {
    Object.assign(this, { services, session, store, onUnreadableQueue });
    const { userId } = session;
    const deviceCode = getDeviceCode(settings, userId);
    this.replica = new Replica({ services, userId, deviceCode, onChange: () => this.publishData() });
    this.synchronizer = new Synchronizer({
      replica: this.replica,
      api: createApi((request) => session.send(request)),
      deviceId: settings.deviceId,
      onProgress: (progress) => this.publishFields('session', { progress }),
    });
    this.scheduler = new SyncScheduler({
      services,
      run: () => services.instances.runExclusive(`roadtill.sync.${userId}`, () => this.runSync()),
      onStatus: (status) => this.publishStatus(status),
    });
    this.live = new LiveConnection({
      http: services.http,
      session,
      onNudge: (timestamp) => this.handleNudge(timestamp),
      // A sync run refreshes the token, or finds that the session has ended.
      onTokenRefused: () => this.requestSync(),
    });
  }

  /** Resolves once the stored working set is on screen. History and the first sync follow. */
  async start() {
    const { network, lifecycle, instances } = this.services;
    await this.replica.open();
    this.unsubscribers = [
      network.subscribe((isOnline) => this.handleNetworkChange(isOnline)),
      lifecycle.subscribeToForeground(() => this.requestSync()),
      instances.subscribe(({ type }) => type === DATA_CHANGED_MESSAGE && this.refreshReplica()),
    ];
    this.refreshReplica();
    this.requestSync();
  }

  stop() {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.replica.close();
    this.scheduler.stop();
    this.live.close();
  }

  requestSync() {
    return this.scheduler.requestRun();
  }

  async runSync() {
    this.publishFields('sync', { isSyncing: true });
    try {
      await this.synchronizer.exchange();
      this.publishStatus({ error: null, nextRetryAt: null });
    } finally {
      this.publishFields('sync', { isSyncing: false });
    }
    await this.session.confirm();
    if (this.replica.isClosed) return false;
    this.live.open();
    return this.synchronizer.runBackgroundStep();
  }

  async handleNudge(timestamp) {
    // The nudge is often for this device's own push, which the current run is about to pull.
    await this.scheduler.lastRun;
    if (timestamp !== this.replica.cache.timestamp) this.requestSync();
  }

  handleNetworkChange(isOnline) {
    if (!isOnline) this.live.close();
    this.requestSync();
  }

  refreshReplica() {
    this.replica.refresh().catch((error) => this.publishStatus({ error }));
  }

  publishStatus(status) {
    this.publishFields('sync', status);
    if (status.error instanceof UnreadableQueueError) this.onUnreadableQueue(status.error);
  }

  publishFields(sliceName, fields) {
    if (!this.replica.isClosed) this.store.setState((state) => ({ [sliceName]: mergeSlice(state[sliceName], fields) }));
  }

  publishData() {
    const { queue, cache, view } = this.replica;
    const entries = queue.listEntries();
    const queueItems = buildQueueItems(entries, findHeldEntries(entries, cache.records));
    const failedCount = queueItems.filter(({ state }) => state === 'failed').length;
    const lastSyncAt = cache.manifest?.syncedAt ?? null;
    const { session, sync } = this.store.getState();
    if (session.status === 'ready' && !cache.isUsable) this.requestSync();
    this.store.setState({
      session: mergeSlice(session, cache.isUsable ? { status: 'ready', progress: 0 } : { status: 'downloading' }),
      sync: mergeSlice(sync, { pendingCount: queueItems.length - failedCount, failedCount, lastSyncAt }),
      view: view.reader,
      syncedRecords: view.syncedReader,
      queueItems,
      pulledAt: cache.timestamp,
    });
  }
}
