import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the executable `chromiumPath`, or of the first Chromium on PATH. Undefined if there is none. */
export function findChromium(chromiumPath) {
  const candidates = chromiumPath ? [chromiumPath] : EXECUTABLE_NAMES;
  return candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
}
