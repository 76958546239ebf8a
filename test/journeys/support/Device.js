import { buffer } from 'node:stream/consumers';
import { SETTINGS_STORAGE_KEY } from '@roadtill/dev/browser/constants.js';
import { collectConsoleErrors } from './consoleErrors.js';

export const PHONE_WIDTH = 390;
export const DESKTOP_WIDTH = 1360;
const SESSION_TIMEOUT_MS = 45_000;

/** The dev app in a browser context of its own: one phone or one office computer. */
export class Device {
  allowedErrorPatterns = [];

  /** Creates the context without loading the app. Other options go to Playwright's `newContext`. */
  static async create(
    browser,
    serverUrl,
    { width = PHONE_WIDTH, height = 844, isDrawerHidden = true, ...options } = {},
  ) {
    const settings = { name: SETTINGS_STORAGE_KEY, value: JSON.stringify({ state: { isDrawerHidden }, version: 0 }) };
    const context = await browser.newContext({
      baseURL: `${serverUrl}/portal/`,
      viewport: { width, height },
      locale: 'en-US',
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage: [settings] }] },
      ...options,
    });
    return new Device(await context.newPage());
  }

  constructor(page) {
    this.page = page;
    this.consoleErrors = collectConsoleErrors(page.context());
  }

  allowConsoleError(pattern) {
    this.allowedErrorPatterns.push(pattern);
  }

  listUnexpectedErrors() {
    return this.consoleErrors.filter((error) => !this.allowedErrorPatterns.some((pattern) => pattern.test(error)));
  }

  async waitForSessionStatus(...statuses) {
    const hasStatus = (expected) => expected.includes(window.roadtillDev?.sessionStatus);
    await this.page.waitForFunction(hasStatus, statuses, { timeout: SESSION_TIMEOUT_MS });
  }

  /** Loads the app at `path`, which is relative to /portal/. */
  async goto(path = '') {
    await this.page.goto(path.replace(/^\//, ''));
    await this.waitForSessionStatus('signedOut', 'ready', 'broken');
  }

  /** Kills the app and opens it again at its first screen. Storage, airplane mode and the GPS stay as they are. */
  restart() {
    return this.goto();
  }

  /** Signs in without the form, and waits for the first download. */
  async signIn({ email, password }) {
    await this.page.evaluate(async (login) => void (await window.roadtillDev.client.signIn(login)), {
      email,
      password,
    });
    await this.waitForSessionStatus('ready');
  }

  /** Loads the app, signs `user` in if there is one, and shows `path`. */
  async open(user, path) {
    if (user) {
      await this.goto();
      await this.signIn(user);
    }
    if (path || !user) await this.goto(path);
  }

  syncNow() {
    return this.page.evaluate(async () => void (await window.roadtillDev.client.syncNow()));
  }

  /** Queues `{ type, payload }` operations on the device, as a screen would. */
  commit(operations) {
    return this.page.evaluate(async (queued) => void (await window.roadtillDev.client.commit(queued)), operations);
  }

  updateSettings(settings) {
    return this.page.evaluate((changes) => void window.roadtillDev.settings.setState(changes), settings);
  }

  setAirplaneMode(isAirplaneMode) {
    return this.updateSettings({ isAirplaneMode });
  }

  /** Places the GPS at a customer, or at any `{ lat, lng }`. */
  setGpsPosition({ lat, lng }) {
    return this.updateSettings({ gpsPosition: { lat, lng } });
  }

  /** `gpsMode` is 'fix', 'stale', 'mocked', 'silent', 'unavailable' or 'denied'. */
  setGpsMode(gpsMode) {
    return this.updateSettings({ gpsMode });
  }

  /** Waits for the share sheet, closes it, and returns its file as `{ name, mimeType, bytes }`. */
  async takeSharedFile() {
    await this.page.getByRole('dialog', { name: 'Share sheet' }).getByRole('button', { name: 'Close' }).click();
    const file = await this.page.evaluate(() => window.roadtillDev.outputs.getState().sharedFiles.at(-1));
    return { ...file, bytes: Buffer.from(file.bytes) };
  }

  /** Returns each `{ html, page }` sent to the print dialog since the app loaded. */
  listPrintedDocuments() {
    return this.page.evaluate(() => window.roadtillDev.outputs.getState().printedDocuments);
  }

  /** Clicks `locator`, and returns the file that it downloads as `{ name, bytes }`. */
  async downloadFile(locator) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), locator.click()]);
    return { name: download.suggestedFilename(), bytes: await buffer(await download.createReadStream()) };
  }

  /** Clicks `locator`, and answers the file chooser with a path or `{ name, mimeType, buffer }`. */
  async chooseFile(locator, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), locator.click()]);
    await chooser.setFiles(file);
  }
}
