import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { createProxyMiddleware } from 'http-proxy-middleware';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const STATUS_POLL_INTERVAL_MS = 250;

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, so that the page needs nothing more from Metro once it has loaded.
  EXPO_NO_METRO_LAZY: '1',
};

/** Runs the Expo CLI in the `workspace` directory. `options` are execa's. The process ends when this one does. */
export function runExpo(workspace, args, { env, ...options } = {}) {
  return execa('expo', args, {
    cwd: path.join(REPOSITORY_DIRECTORY, workspace),
    env: { ...EXPO_ENVIRONMENT, ...env },
    preferLocal: true,
    stdin: 'ignore',
    ...options,
  });
}

export async function waitForBundler(bundlerUrl, signal) {
  const isListening = () =>
    fetch(`${bundlerUrl}/status`, { signal }).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isListening())) await sleep(STATUS_POLL_INTERVAL_MS, undefined, { signal });
}

/** Requests the page's bundle, which makes Metro build it. Rejects with Metro's message if it does not compile. */
export async function buildWebBundle(bundlerUrl, signal) {
  const page = await fetch(bundlerUrl, { signal });
  const [, bundlePath] = (await page.text()).match(/<script src="([^"]+)"/);
  const response = await fetch(bundlerUrl + bundlePath, { signal });
  if (!response.ok) throw new Error(`The app does not compile:\n${(await response.json()).message}`);
  await response.body.cancel();
}

/** Returns a middleware that forwards to Metro, so that the app and the API share one origin. */
export function createBundlerProxy(bundlerUrl) {
  // Compressing a development bundle takes longer than sending it over loopback.
  const disableCompression = ({ headers }) => Object.assign(headers, { 'cache-control': 'no-cache, no-transform' });
  return createProxyMiddleware({
    target: bundlerUrl,
    headers: { 'accept-encoding': 'identity' },
    on: { proxyRes: disableCompression },
  });
}
