import { test as base, expect } from '@playwright/test';
import { startDevServer } from '@roadtill/dev/server/startDevServer.js';
import { createTestDatabase, TestClock } from '@roadtill/server/test';
import { createAppHandler } from './appHandler.js';
import { Company } from './Company.js';
import { Device } from './Device.js';
import { startProductionServer } from './productionServer.js';

const PORTAL_BUILD_TIMEOUT_MS = 600_000;

export const test = base.extend({
  bundlerUrl: [process.env.BUNDLER_URL, { scope: 'worker', option: true }],

  /** The real server on a throw-away database, shared by the tests of one worker. */
  server: [
    async ({ bundlerUrl }, use) => {
      const { database, drop } = await createTestDatabase();
      const server = await startDevServer({
        database,
        appHandler: createAppHandler(bundlerUrl),
        clock: new TestClock(),
      });
      await use(server);
      await server.close();
      await drop();
    },
    { scope: 'worker' },
  ],

  /** It rebuilds portal/dist, so only portal.spec.js, whose tests share one worker, may use it. */
  productionServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startProductionServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: PORTAL_BUILD_TIMEOUT_MS },
  ],

  /** The server's TestClock. It is set right again after the test. */
  async serverClock({ server }, use) {
    const { clock } = server.dependencies;
    await use(clock);
    clock.set(Date.now());
  },

  company: async ({ server }, use) => use(await Company.create(server)),

  emptyCompany: async ({ server }, use) => use(await Company.createEmpty(server)),

  /** `openDevice(user, { path?, serverUrl?, ...options of Device.create })`. A null `user` stays signed out. */
  async openDevice({ browser, server }, use) {
    const devices = [];
    await use(async (user, { path, serverUrl = server.url, ...options } = {}) => {
      const device = await Device.create(browser, serverUrl, options);
      devices.push(device);
      // The production portal has no dev tools to sign in with or wait on.
      await (serverUrl === server.url ? device.open(user, path) : device.page.goto(path ?? ''));
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(
      devices.flatMap((device) => device.listUnexpectedErrors()),
      'console errors',
    ).toEqual([]);
  },
});
