import { parseJsonOrUndefined } from '../storage/json.js';
import { getDeviceStorage } from '../storage/scopeStorage.js';

const SETTINGS_KEY = 'settings';
// Crockford's base 32 has no letters that are misread on paper.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 5;

/** Returns `{ deviceId, serverUrl?, accounts: [{ userId, displayName, email }] }`. Accounts are never removed. */
export async function loadDeviceSettings({ storage, createId }) {
  const stored = parseJsonOrUndefined(await getDeviceStorage(storage).get(SETTINGS_KEY));
  return stored ?? { deviceId: createId(), accounts: [] };
}

export function saveDeviceSettings({ storage }, settings) {
  return getDeviceStorage(storage).set(SETTINGS_KEY, JSON.stringify(settings));
}

export function addAccount(settings, { id: userId, displayName, email }) {
  const accountsById = new Map(settings.accounts.map((account) => [account.userId, account]));
  accountsById.set(userId, { userId, displayName, email });
  return { ...settings, accounts: [...accountsById.values()] };
}

/**
 * Returns the `<device>` part of a user's TMP numbers. The running number is stored in the user's own queue, so each
 * further account on the device gets a suffix that keeps their numbers apart.
 */
export function getDeviceCode({ deviceId, accounts }, userId) {
  const hexBytes = deviceId.slice(-2 * CODE_LENGTH).match(/../g);
  const code = hexBytes.map((byte) => CODE_ALPHABET[parseInt(byte, 16) % CODE_ALPHABET.length]).join('');
  const accountIndex = accounts.findIndex((account) => account.userId === userId);
  return accountIndex === 0 ? code : `${code}${accountIndex + 1}`;
}
