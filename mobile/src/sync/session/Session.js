import { assertExpectedReply, sendRequest } from '../api/sendRequest.js';
import { isRefusal, SignedOutError, StorageFullError } from '../errors.js';
import { parseJsonOrUndefined } from '../storage/json.js';
import { getDeviceStorage } from '../storage/scopeStorage.js';
import { MILLISECONDS_PER_DAY } from '../time.js';

const SESSION_KEY = 'session';
const TOKENS_KEY = 'roadtill.tokens';
const SESSION_LOCK = 'roadtill.session';
const REFRESH_LOCK = 'roadtill.refresh';
const MAX_UNCONFIRMED_MS = 7 * MILLISECONDS_PER_DAY;

const readRecord = async ({ storage }) => parseJsonOrUndefined(await getDeviceStorage(storage).get(SESSION_KEY));
const writeRecord = ({ storage }, record) => getDeviceStorage(storage).set(SESSION_KEY, JSON.stringify(record));
const readTokens = async ({ secrets }) => parseJsonOrUndefined(await secrets.get(TOKENS_KEY));
const writeTokens = ({ secrets }, tokens) => secrets.set(TOKENS_KEY, JSON.stringify(tokens));

/** The device's one signed-in session, which its tabs share: the tokens, and the time since the server confirmed it. */
export class Session {
  /** Called with the reason when the server refuses to refresh the tokens. */
  onRefused = () => {};
  hasEnded = false;

  constructor(services, { id, userId, serverUrl, checkedAt, unconfirmedMs }, tokens) {
    Object.assign(this, { services, id, userId, serverUrl, checkedAt, unconfirmedMs, tokens });
  }

  /** Stores the session that a sign-in reply opens. */
  static create(services, serverUrl, { user, accessToken, refreshToken }) {
    const id = services.createId();
    const record = { id, userId: user.id, serverUrl, checkedAt: services.clock.now().getTime(), unconfirmedMs: 0 };
    const tokens = { sessionId: id, accessToken, refreshToken };
    return services.instances.runExclusive(SESSION_LOCK, async () => {
      await writeTokens(services, tokens);
      await writeRecord(services, record);
      return new Session(services, record, tokens);
    });
  }

  /** Returns the stored session, or null. */
  static async load(services) {
    const [record, tokens] = await Promise.all([readRecord(services), readTokens(services)]);
    return record && tokens?.sessionId === record.id ? new Session(services, record, tokens) : null;
  }

  /** A step of the clock counts as elapsed time in either direction, so turning it back extends nothing. */
  isExpired() {
    const now = this.services.clock.now().getTime();
    this.unconfirmedMs += Math.abs(now - this.checkedAt);
    this.checkedAt = now;
    return this.unconfirmedMs > MAX_UNCONFIRMED_MS;
  }

  async saveAge() {
    const { id, userId, serverUrl, checkedAt, unconfirmedMs } = this;
    try {
      await this.runIfStored(() => writeRecord(this.services, { id, userId, serverUrl, checkedAt, unconfirmedMs }));
    } catch (error) {
      // The age is then computed from the previous record, which never makes the session last longer than 7 days.
      if (!(error instanceof StorageFullError)) throw error;
    }
  }

  /** Sends an authorized request. A 401 leads to one refresh and one more attempt. */
  async send(request) {
    const { accessToken } = this.tokens;
    try {
      return await this.sendOnce({ ...request, accessToken });
    } catch (error) {
      if (error.status !== 401) throw error;
      await this.refreshTokens(accessToken);
      return this.sendOnce({ ...request, accessToken: this.tokens.accessToken });
    }
  }

  async sendOnce(request) {
    if (this.hasEnded) throw new SignedOutError();
    return sendRequest(this.services.http, { ...request, serverUrl: this.serverUrl });
  }

  /** Records that the server has just accepted this session. */
  confirm() {
    this.checkedAt = this.services.clock.now().getTime();
    this.unconfirmedMs = 0;
    return this.saveAge();
  }

  /** Replaces `staleAccessToken`, unless another request or tab already has. */
  refreshTokens(staleAccessToken) {
    return this.services.instances.runExclusive(REFRESH_LOCK, async () => {
      const storedTokens = await readTokens(this.services);
      if (storedTokens?.sessionId !== this.id) throw new SignedOutError();
      this.tokens = storedTokens;
      if (staleAccessToken && storedTokens.accessToken !== staleAccessToken) return;
      this.tokens = await this.requestTokens();
      await this.runIfStored(() => writeTokens(this.services, this.tokens));
      await this.confirm();
    });
  }

  async requestTokens() {
    const path = '/auth/refresh';
    try {
      const reply = await this.sendOnce({ method: 'POST', path, body: { refreshToken: this.tokens.refreshToken } });
      assertExpectedReply(reply?.accessToken && reply.refreshToken, path);
      return { sessionId: this.id, accessToken: reply.accessToken, refreshToken: reply.refreshToken };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      this.onRefused(error.message);
      throw new SignedOutError();
    }
  }

  /** Removes the session from the device. */
  end() {
    this.hasEnded = true;
    return this.runIfStored(async () => {
      await this.services.secrets.remove(TOKENS_KEY);
      await getDeviceStorage(this.services.storage).remove([SESSION_KEY]);
    });
  }

  // Another tab may have signed out, or signed another user in.
  runIfStored(task) {
    return this.services.instances.runExclusive(SESSION_LOCK, async () => {
      if ((await readRecord(this.services))?.id === this.id) await task();
    });
  }
}
