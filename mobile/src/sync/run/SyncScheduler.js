import { getBackoffMs } from '../time.js';

const IDLE_INTERVAL_MS = 60_000;
// Leaves the JavaScript thread to the user between background downloads.
const BACKGROUND_INTERVAL_MS = 200;

/** Decides when to sync: one run at a time, requests coalesced, with backoff after a failure. */
export class SyncScheduler {
  lastRun = Promise.resolve();
  isRunQueued = false;
  failureCount = 0;
  isStopped = false;

  /** `run()` resolves with whether it has more to do. `onStatus` receives `{ error, nextRetryAt }`. */
  constructor({ services, run, onStatus }) {
    Object.assign(this, { services, run, onStatus });
  }

  /** Resolves after a run that starts later than this call. Never rejects: a failure goes to `onStatus`. */
  requestRun() {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.executeRun());
    }
    return this.lastRun;
  }

  stop() {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  async executeRun() {
    this.isRunQueued = false;
    clearTimeout(this.timer);
    if (this.isStopped) return;
    try {
      // An attempt would mark operations as sent, after which an invoice can no longer be withdrawn.
      const hasMoreWork = this.services.network.isOnline() && (await this.run());
      this.failureCount = 0;
      this.scheduleRun(hasMoreWork ? BACKGROUND_INTERVAL_MS : IDLE_INTERVAL_MS, null);
    } catch (error) {
      this.failureCount += 1;
      this.scheduleRun(getBackoffMs(this.failureCount), error);
    }
  }

  scheduleRun(delayMs, error) {
    if (this.isStopped) return;
    this.timer = setTimeout(() => this.requestRun(), delayMs);
    const nextRetryAt = error && new Date(this.services.clock.now().getTime() + delayMs).toISOString();
    this.onStatus({ error, nextRetryAt });
  }
}
