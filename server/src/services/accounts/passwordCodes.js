import { randomInt } from 'node:crypto';
import { PASSWORD_CODE_ALPHABET, PASSWORD_CODE_LENGTH, RuleError } from '@roadtill/core';
import { Op } from 'sequelize';
import { buildInvitationMail, buildResetMail } from '../mail/accountMails.js';
import { trySendMail } from '../mail/trySendMail.js';
import { computeKeyedHash } from '../sessions/secretKeys.js';
import { getOwnerKey } from './credentials.js';

const HOUR_MS = 3_600_000;
const INVITATION_VALIDITY = { milliseconds: 7 * 24 * HOUR_MS, label: '7 days' };
const RESET_VALIDITY = { milliseconds: HOUR_MS, label: '1 hour' };

const pickCharacter = () => PASSWORD_CODE_ALPHABET[randomInt(PASSWORD_CODE_ALPHABET.length)];

export function hashPasswordCode(config, code) {
  return computeKeyedHash(config, 'password code', code);
}

// A code has 60 random bits: too many to guess, and short enough to type into the phone app. Earlier codes stay valid,
// or anyone could cancel an invitation by asking for a reset.
async function createPasswordCode({ database, config, clock }, user, validity) {
  const { PasswordCode } = database.models;
  const now = clock.now();
  const code = Array.from({ length: PASSWORD_CODE_LENGTH }, pickCharacter).join('');
  await PasswordCode.destroy({ where: { ...getOwnerKey(user), expiresAt: { [Op.lte]: now } } });
  const expiresAt = new Date(now.getTime() + validity.milliseconds);
  await PasswordCode.create({ ...getOwnerKey(user), codeHash: hashPasswordCode(config, code), expiresAt });
  return { user, code: code.match(/.{4}/g).join('-'), validity: validity.label, publicUrl: config.publicUrl };
}

/** Resolves with whether the invitation was mailed. */
export async function sendInvitation(dependencies, admin, user) {
  if (!user.active) throw new RuleError('invalid_state', 'Activate this user before you invite them.');
  const company = await dependencies.database.models.Company.findOne({ where: { companyId: admin.companyId } });
  const details = await createPasswordCode(dependencies, user, INVITATION_VALIDITY);
  return trySendMail(dependencies, buildInvitationMail(details, { admin, companyName: company.name }));
}

/** Does nothing unless `email` belongs to an active user. */
export async function sendResetCode(dependencies, email) {
  const user = await dependencies.database.models.User.findOne({ where: { email, active: true } });
  if (!user) return;
  await trySendMail(dependencies, buildResetMail(await createPasswordCode(dependencies, user, RESET_VALIDITY)));
}
