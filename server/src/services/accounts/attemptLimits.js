import { formatCount } from '@roadtill/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../../middlewares/HttpError.js';
import { computeKeyedHash } from '../sessions/secretKeys.js';
import { enqueuePasswordCheck } from './passwordCheckQueue.js';

// Every key includes the e-mail as typed, whether or not it has an account. So a limit reveals no addresses, and
// users who share an IP address do not lock each other out. Durations are in seconds.
const LIMIT_OPTIONS = {
  guessesByEmailAndIp: { points: 10, duration: 15 * 60 },
  guessesByEmail: { points: 50, duration: 15 * 60 },
  resetMails: { points: 5, duration: 60 * 60 },
};

const limitersByDatabase = new WeakMap();

function getLimiter(database, name) {
  if (!limitersByDatabase.has(database)) limitersByDatabase.set(database, {});
  const limiters = limitersByDatabase.get(database);
  limiters[name] ??= new RateLimiterPostgres({
    ...LIMIT_OPTIONS[name],
    keyPrefix: name,
    storeClient: database,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
  });
  return limiters[name];
}

const hashSubject = (config, subject) => computeKeyedHash(config, 'attempt limit', subject);

/** Counts one attempt by `subject`, or throws 429 past the limit `limitName`. */
export async function countAttempt({ database, config }, limitName, subject) {
  try {
    await getLimiter(database, limitName).consume(hashSubject(config, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const delay = formatCount(Math.max(1, Math.ceil(rejection.msBeforeNext / 60_000)), 'minute');
    throw new HttpError(429, 'too_many_attempts', `Too many attempts. Try again in ${delay}.`);
  }
}

// An attempt refused by the first limit does not reach the second, so one client cannot lock out the owner elsewhere.
const listGuessLimits = ({ email, ip }) => [
  ['guessesByEmailAndIp', `${email} ${ip}`],
  ['guessesByEmail', email],
];

export async function resetGuessCounts({ database, config }, client) {
  for (const [limitName, subject] of listGuessLimits(client)) {
    await getLimiter(database, limitName).delete(hashSubject(config, subject));
  }
}

/** Counts a password guess by `client`, `{ email, ip }`, then returns `checkGuess()`. Success resets the counts. */
export function limitGuesses(dependencies, client, checkGuess) {
  return enqueuePasswordCheck(client.ip, async () => {
    for (const [limitName, subject] of listGuessLimits(client)) await countAttempt(dependencies, limitName, subject);
    const result = await checkGuess();
    await resetGuessCounts(dependencies, client);
    return result;
  });
}
