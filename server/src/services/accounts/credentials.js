import { idSchema, parseInput, RuleError } from '@roadtill/core';
import { Op } from 'sequelize';

/** Returns the columns that identify `user` in the account tables. */
export function getOwnerKey(user) {
  return { companyId: user.companyId, userId: user.id };
}

/** Returns the user `userId` of the company of `admin`, or throws `not_found`. */
export async function findCompanyUser({ database }, admin, userId) {
  const where = { companyId: admin.companyId, id: parseInput(idSchema, userId) };
  const user = await database.models.User.findOne({ where, raw: true });
  if (!user) throw new RuleError('not_found', 'That user was not found.');
  return user;
}

export async function hasPassword({ database }, user) {
  return (await database.models.Credential.count({ where: getOwnerKey(user) })) > 0;
}

/** Stores `passwordHash`, and revokes the user's mailed codes and every session except `keptSessionId`. */
export async function replacePasswordHash({ database, transaction }, user, passwordHash, keptSessionId) {
  const { Credential, PasswordCode, Session } = database.models;
  const owner = getOwnerKey(user);
  await Credential.upsert({ ...owner, passwordHash }, { transaction });
  await PasswordCode.destroy({ where: owner, transaction });
  await Session.destroy({ where: { ...owner, ...(keptSessionId && { id: { [Op.ne]: keptSessionId } }) }, transaction });
}
