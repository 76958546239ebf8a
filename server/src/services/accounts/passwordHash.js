import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's scrypt settings. It needs 16 MB a hash.
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

// NFKC makes a password the same whichever keyboard composed its accents.
const deriveKey = (password, salt, cost) => promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);

function serializeHash(salt, key) {
  const { N, r, p } = SCRYPT_COST;
  return ['scrypt', N, r, p, salt.toString('base64'), key.toString('base64')].join('$');
}

const UNMATCHABLE_HASH = serializeHash(randomBytes(SALT_BYTES), randomBytes(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTES);
  return serializeHash(salt, await deriveKey(password, salt, SCRYPT_COST));
}

/** A missing `passwordHash` takes as long to refuse as a wrong password, so timing reveals no e-mail addresses. */
export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, expectedKey] = (passwordHash ?? UNMATCHABLE_HASH).split('$');
  const key = await deriveKey(password, Buffer.from(salt, 'base64'), { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
}
