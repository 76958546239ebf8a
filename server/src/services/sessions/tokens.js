import jwt from 'jsonwebtoken';
import { getSecretKey } from './secretKeys.js';
import { createUnauthorizedError } from './unauthorizedError.js';

const ALGORITHM = 'HS256';

export const ACCESS_TOKEN = { purpose: 'access token', lifetimeSeconds: 15 * 60 };
export const REFRESH_TOKEN = { purpose: 'refresh token', lifetimeSeconds: 60 * 24 * 60 * 60 };

const getEpochSeconds = (clock) => Math.floor(clock.now().getTime() / 1000);

function signToken({ config, clock }, { purpose, lifetimeSeconds }, claims) {
  const options = { algorithm: ALGORITHM, expiresIn: lifetimeSeconds };
  return jwt.sign({ ...claims, iat: getEpochSeconds(clock) }, getSecretKey(config, purpose), options);
}

/** Returns the tokens for `session`. The refresh token is of the generation after the last one used. */
export function signTokens(dependencies, { id: sessionId, companyId, userId, refreshGeneration }) {
  const claims = { companyId, userId, sessionId };
  return {
    accessToken: signToken(dependencies, ACCESS_TOKEN, claims),
    refreshToken: signToken(dependencies, REFRESH_TOKEN, { ...claims, generation: refreshGeneration + 1 }),
  };
}

/** Returns the claims of `token`, or throws a 401 error. `kind` is ACCESS_TOKEN or REFRESH_TOKEN. */
export function verifyToken({ config, clock }, kind, token) {
  const key = getSecretKey(config, kind.purpose);
  try {
    return jwt.verify(token, key, { algorithms: [ALGORITHM], clockTimestamp: getEpochSeconds(clock) });
  } catch (error) {
    throw createUnauthorizedError(error instanceof jwt.TokenExpiredError ? 'token_expired' : 'unauthenticated');
  }
}
