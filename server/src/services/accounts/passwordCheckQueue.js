import pLimit from 'p-limit';
import { HttpError } from '../../middlewares/HttpError.js';

export const MAX_QUEUED_CHECKS_PER_IP = 100;

// scrypt shares libuv's four threads with compression, so a flood of sign-ins must not occupy them all.
const limitAllChecks = pLimit(2);
const queuesByIp = new Map();

/** Returns `check()`. Each `ip` runs one check at a time, so a flood from one address does not delay the others. */
export async function enqueuePasswordCheck(ip, check) {
  if (!queuesByIp.has(ip)) queuesByIp.set(ip, { limitChecks: pLimit(1), length: 0 });
  const queue = queuesByIp.get(ip);
  if (queue.length >= MAX_QUEUED_CHECKS_PER_IP) {
    throw new HttpError(429, 'too_many_attempts', 'Too many people are signing in at once. Try again in a moment.');
  }
  queue.length += 1;
  try {
    return await queue.limitChecks(() => limitAllChecks(check));
  } finally {
    queue.length -= 1;
    if (queue.length === 0) queuesByIp.delete(ip);
  }
}
