import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@roadtill/dev/server/chromium.js';

// With BUNDLER_URL, journeys load the app from a running Metro, whose development bundle is much slower.
const usesBundler = Boolean(process.env.BUNDLER_URL);

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.js',
  globalSetup: './test/journeys/support/globalSetup.js',
  fullyParallel: true,
  workers: usesBundler ? 1 : Math.min(availableParallelism(), 3),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
