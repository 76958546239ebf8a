import Bowser from 'bowser';

/** Returns a name such as "Chrome on Windows", for the Admin's list of a user's devices. */
export function getDeviceName(userAgent) {
  const { browser, os } = Bowser.parse(userAgent);
  return [browser.name || 'Browser', os.name].filter(Boolean).join(' on ');
}
