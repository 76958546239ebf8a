import { parseInput, signInSchema } from '@roadtill/core';
import { selectRows } from '../database/queries.js';
import { buildStoredJsonSql } from '../records/recordJson.js';
import { selectRecords } from '../records/selectRecords.js';
import { startSession } from '../sessions/sessions.js';
import { createUnauthorizedError } from '../sessions/unauthorizedError.js';
import { limitGuesses } from './attemptLimits.js';
import { verifyPassword } from './passwordHash.js';

// The lock makes a concurrent password change wait for the new session, so that it revokes that session too.
const SELECT_ACCOUNT_SQL = `
  SELECT ${buildStoredJsonSql('users')} AS "user", password_hash AS "passwordHash"
  FROM users JOIN credentials ON credentials.company_id = users.company_id AND credentials.user_id = users.id
  WHERE email = $email FOR SHARE OF credentials`;

/** Returns the body of POST /auth/sign-in. `ip` is the client's address. */
export async function signIn(dependencies, input, ip) {
  const { database } = dependencies;
  const { email, password, ...device } = parseInput(signInSchema, input);

  async function authenticate(transaction) {
    const [{ user, passwordHash } = {}] = await selectRows(database, SELECT_ACCOUNT_SQL, { email }, transaction);
    if (!(await verifyPassword(password, passwordHash))) throw createUnauthorizedError('invalid_credentials');
    if (!user.active) throw createUnauthorizedError('account_deactivated');
    return { ...(await startSession(dependencies, user, { ...device, transaction })), user };
  }

  const session = await limitGuesses(dependencies, { email, ip }, () => database.transaction(authenticate));
  const [company] = await selectRecords(database, { user: session.user, collection: 'companies' });
  const features = Object.entries(company.featureRoles).map(([feature, roles]) => ({ feature, roles }));
  return { ...session, company, features };
}
