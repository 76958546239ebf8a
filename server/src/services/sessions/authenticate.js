import { selectPrepared } from '../database/selectPrepared.js';
import { buildIsoTimeSql, buildStoredJsonSql } from '../records/recordJson.js';
import { ACCESS_TOKEN, verifyToken } from './tokens.js';
import { createUnauthorizedError } from './unauthorizedError.js';

// It includes the last commit so that an idle pull needs no other query.
const SELECT_SESSION = {
  name: 'select-session',
  text: `
    SELECT ${buildStoredJsonSql('users')} AS "user", sessions.id AS "sessionId", sessions.last_sync_at AS "lastSyncAt",
      ${buildIsoTimeSql('commit_counters.last_commit_at')} AS "lastCommitAt"
    FROM users
    JOIN commit_counters ON commit_counters.company_id = users.company_id
    LEFT JOIN sessions ON sessions.company_id = users.company_id AND sessions.id = $3 AND sessions.user_id = users.id
    WHERE users.company_id = $1 AND users.id = $2`,
};

/** Reads the session named by a token's claims, with its current user. Throws a 401 error if either lost access. */
export async function selectActiveSession(database, { companyId, userId, sessionId }) {
  const [session] = await selectPrepared(database, SELECT_SESSION, [companyId, userId, sessionId]);
  if (session && !session.user.active) throw createUnauthorizedError('account_deactivated');
  if (!session?.sessionId) throw createUnauthorizedError('session_ended');
  return session;
}

/**
 * Returns `{ user, sessionId, lastSyncAt, lastCommitAt, expiresAt }`, the last in epoch milliseconds. Nothing is
 * cached, so a deactivation, role change or sign-out applies to the next request.
 */
export async function authenticateAccessToken(dependencies, accessToken) {
  const claims = verifyToken(dependencies, ACCESS_TOKEN, accessToken);
  return { ...(await selectActiveSession(dependencies.database, claims)), expiresAt: claims.exp * 1000 };
}
