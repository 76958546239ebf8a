import { findChromium } from '@roadtill/server';

/** Returns Playwright's launch options for the system's Chromium: CHROMIUM_PATH, or else the first on PATH. */
export function getChromiumLaunchOptions() {
  const executablePath = findChromium(process.env.CHROMIUM_PATH);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
