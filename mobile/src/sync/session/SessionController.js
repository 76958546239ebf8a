import { assertExpectedReply, sendRequest } from '../api/sendRequest.js';
import { buildEmptyUserState, buildSessionState, mergeSlice } from '../clientState.js';
import { SignedOutError } from '../errors.js';
import { migrateStorage } from '../storage/migrateStorage.js';
import { SyncEngine } from '../SyncEngine.js';
import { addAccount, loadDeviceSettings, saveDeviceSettings } from './deviceSettings.js';
import { normalizeServerUrl } from './normalizeServerUrl.js';
import { Session } from './Session.js';
import { listWaitingQueues } from './waitingQueues.js';

const DEVICE_LOCK = 'roadtill.device';
const SESSION_CHANGED_MESSAGE = 'sessionChanged';
const EXPIRY_CHECK_INTERVAL_MS = 60_000;
const EXPIRED_REASON = 'This device has not reached the office for 7 days, or its clock changed. Connect and sign in.';

const ignoreError = () => {};

/** Signs users in and out, and runs a SyncEngine for the session that is stored on the device. */
export class SessionController {
  session = null;
  engine = null;
  lastTransition = Promise.resolve();

  constructor(services, store) {
    this.services = services;
    this.store = store;
  }

  start() {
    const { network, lifecycle, instances } = this.services;
    const setOnline = (isOnline) => this.store.setState(({ sync }) => ({ sync: mergeSlice(sync, { isOnline }) }));
    // The next check comes within a minute.
    const checkExpiry = () => this.checkExpiry().catch(ignoreError);
    const expiryTimer = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    this.unsubscribers = [
      () => clearInterval(expiryTimer),
      network.subscribe(setOnline),
      lifecycle.subscribeToForeground(checkExpiry),
      instances.subscribe(({ type }) => type === SESSION_CHANGED_MESSAGE && this.reload()),
    ];
    return this.reload();
  }

  stop() {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    return this.runTransition(() => this.engine?.stop());
  }

  /** Starts again from what is stored. */
  reload() {
    return this.runTransition(() => this.resume());
  }

  async signIn({ email, password }) {
    const path = '/auth/sign-in';
    const { services, serverUrl } = this;
    const { deviceId } = await this.updateSettings((settings) => settings);
    const reply = await this.postAnonymously(path, { email, password, deviceId, deviceName: services.deviceName });
    assertExpectedReply(reply?.accessToken && reply.user, path);
    await this.runTransition(async () => {
      await this.updateSettings((settings) => addAccount(settings, reply.user));
      await Session.create(services, serverUrl, reply);
      services.instances.broadcast({ type: SESSION_CHANGED_MESSAGE });
      await this.resume();
    });
  }

  async signOut() {
    const { session } = this;
    if (!session) return;
    const { refreshToken } = (await Session.load(this.services))?.tokens ?? session.tokens;
    await this.endSession(session, { reason: null, clearsCache: true });
    // The device no longer has the tokens, so signing out does not depend on reaching the server.
    this.postAnonymously('/auth/sign-out', { refreshToken }).catch(ignoreError);
  }

  async setServerUrl(address) {
    const serverUrl = normalizeServerUrl(address);
    await this.updateSettings((settings) => ({ ...settings, serverUrl }));
    if (!this.session) this.store.setState(({ session }) => ({ session: { ...session, serverUrl } }));
  }

  postAnonymously(path, body) {
    return sendRequest(this.services.http, { serverUrl: this.serverUrl, method: 'POST', path, body });
  }

  getEngine() {
    if (!this.engine) throw new SignedOutError();
    return this.engine;
  }

  get serverUrl() {
    return this.store.getState().session.serverUrl;
  }

  async checkExpiry() {
    const { session } = this;
    if (session && !(await this.isSessionValid(session))) await this.endSession(session, { reason: EXPIRED_REASON });
  }

  async isSessionValid(session) {
    if (session.isExpired() && this.services.network.isOnline()) await session.refreshTokens().catch(ignoreError);
    if (session.isExpired()) return false;
    await session.saveAge();
    return true;
  }

  endSession(session, { reason, clearsCache }) {
    return this.runTransition(async () => {
      if (this.session !== session) return;
      const { engine } = this;
      await session.end();
      this.services.instances.broadcast({ type: SESSION_CHANGED_MESSAGE });
      await this.resume(reason);
      if (clearsCache) await engine?.replica.clearCache();
    });
  }

  async resume(signedOutReason = null) {
    const { services } = this;
    this.engine?.stop();
    this.session = null;
    try {
      await services.instances.runExclusive(DEVICE_LOCK, () => migrateStorage(services.storage));
      const session = await Session.load(services);
      if (session && (await this.isSessionValid(session))) return await this.startEngine(session);
      await session?.end();
      await this.publishSignedOut(session ? EXPIRED_REASON : signedOutReason);
    } catch (error) {
      this.publishBroken(error);
    }
  }

  async startEngine(session) {
    const { services, store } = this;
    const { userId, serverUrl } = session;
    this.session = session;
    session.onRefused = (reason) => this.endSession(session, { reason, clearsCache: true }).catch(ignoreError);
    this.publishSession({ status: 'starting', serverUrl, userId });
    const settings = await this.loadSettingsWithAccount(userId);
    const onUnreadableQueue = (error) => this.publishBroken(error);
    this.engine = new SyncEngine({ services, session, settings, store, onUnreadableQueue });
    await this.engine.start();
  }

  async publishSignedOut(signedOutReason) {
    const { services } = this;
    const { serverUrl, accounts } = await loadDeviceSettings(services);
    this.publishSession({
      status: 'signedOut',
      serverUrl: (services.isServerUrlEditable && serverUrl) || services.defaultServerUrl,
      signedOutReason,
      waitingQueues: await listWaitingQueues(services, accounts),
    });
  }

  // The session stays, so that the user can try again or sign out.
  publishBroken(error) {
    this.engine?.stop();
    this.publishSession({ status: 'broken', serverUrl: this.serverUrl, userId: this.session?.userId, error });
  }

  // Screens read from a stopped engine until this update unmounts them.
  publishSession(fields) {
    this.engine = null;
    this.store.setState({
      session: buildSessionState(fields),
      ...buildEmptyUserState(this.services.network.isOnline()),
    });
  }

  // Unreadable settings are replaced, which gives the device a new code and loses nothing else.
  async loadSettingsWithAccount(userId) {
    const settings = await loadDeviceSettings(this.services);
    if (settings.accounts.some((account) => account.userId === userId)) return settings;
    return this.updateSettings((current) => addAccount(current, { id: userId, displayName: 'A user', email: '' }));
  }

  updateSettings(change) {
    return this.services.instances.runExclusive(DEVICE_LOCK, async () => {
      const settings = change(await loadDeviceSettings(this.services));
      await saveDeviceSettings(this.services, settings);
      return settings;
    });
  }

  runTransition(task) {
    const transition = this.lastTransition.then(task);
    this.lastTransition = transition.catch(ignoreError);
    return transition;
  }
}
