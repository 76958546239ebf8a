import { createHmac, createSecretKey, hkdfSync } from 'node:crypto';

const KEY_BYTES = 32;
const keysByConfig = new WeakMap();

/**
 * Returns the key for `purpose`, derived from `config.tokenSecret`. A value signed for one purpose is invalid for any
 * other. It is a cached KeyObject because jsonwebtoken tries to parse a string secret as a public key on every call.
 */
export function getSecretKey(config, purpose) {
  if (!keysByConfig.has(config)) keysByConfig.set(config, {});
  const keys = keysByConfig.get(config);
  keys[purpose] ??= createSecretKey(hkdfSync('sha256', config.tokenSecret, '', purpose, KEY_BYTES));
  return keys[purpose];
}

/** Hashes a short code with a secret key, so a copy of the database is not enough to search for the code. */
export function computeKeyedHash(config, purpose, text) {
  return createHmac('sha256', getSecretKey(config, purpose)).update(text).digest('hex');
}
