import {
  assignPasswordSchema,
  changePasswordSchema,
  forgotPasswordSchema,
  parseInput,
  RuleError,
  setPasswordSchema,
} from '@roadtill/core';
import { logActivity } from '../activity/logActivity.js';
import { selectRows } from '../database/queries.js';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';
import { countAttempt, limitGuesses, resetGuessCounts } from './attemptLimits.js';
import { getOwnerKey, replacePasswordHash } from './credentials.js';
import { hashPasswordCode, sendResetCode } from './passwordCodes.js';
import { hashPassword, verifyPassword } from './passwordHash.js';

const SELECT_CODE_OWNER_SQL = `
  SELECT users.id, users.company_id AS "companyId"
  FROM users JOIN password_codes ON password_codes.company_id = users.company_id AND password_codes.user_id = users.id
  WHERE email = $email AND active AND code_hash = $codeHash AND expires_at > $now`;

/** `assertAllowed(transaction)` runs under the company's lock, after the slow hashing. */
async function savePassword(dependencies, { actor, user, password, keptSessionId, assertAllowed }) {
  const passwordHash = await hashPassword(password);
  await writeCompanyRecords(dependencies, user.companyId, async (writer) => {
    await assertAllowed?.(writer.transaction);
    await replacePasswordHash(writer, user, passwordHash, keptSessionId);
    logActivity(writer, actor, 'user.setPassword', { id: user.id });
  });
}

export async function changeOwnPassword(dependencies, { user, sessionId, ip }, input) {
  const { currentPassword, password } = parseInput(changePasswordSchema, input);
  await limitGuesses(dependencies, { email: user.email, ip }, async () => {
    const credential = await dependencies.database.models.Credential.findOne({ where: getOwnerKey(user) });
    if (await verifyPassword(currentPassword, credential?.passwordHash)) return;
    throw new RuleError('wrong_password', 'That is not your current password.', { field: 'currentPassword' });
  });
  await savePassword(dependencies, { actor: user, user, password, keptSessionId: sessionId });
}

export async function assignPassword(dependencies, { user: admin, sessionId }, user, input) {
  const { password } = parseInput(assignPasswordSchema, input);
  await savePassword(dependencies, { actor: admin, user, password, keptSessionId: sessionId });
}

/** Resolves before the account is looked up, so neither the reply nor its timing tells whether `email` has one. */
export async function requestPasswordReset(dependencies, input) {
  const { email } = parseInput(forgotPasswordSchema, input);
  await countAttempt(dependencies, 'resetMails', email);
  sendResetCode(dependencies, email).catch((error) =>
    dependencies.logger.error({ err: error }, 'Password reset failed'),
  );
}

/** Sets a password with the code from an invitation or reset e-mail, and lifts the sign-in limit for that client. */
export async function setPasswordWithCode(dependencies, input, ip) {
  const { database, config, clock } = dependencies;
  const { email, code, password } = parseInput(setPasswordSchema, input);

  async function selectCodeOwner(transaction) {
    const bind = { email, codeHash: hashPasswordCode(config, code), now: clock.now() };
    const [owner] = await selectRows(database, SELECT_CODE_OWNER_SQL, bind, transaction);
    if (owner) return owner;
    throw new RuleError('invalid_code', 'That code is wrong, used or expired, or is for another e-mail address.', {
      field: 'code',
    });
  }

  const user = await selectCodeOwner();
  await savePassword(dependencies, { actor: user, user, password, assertAllowed: selectCodeOwner });
  await resetGuessCounts(dependencies, { email, ip });
}
