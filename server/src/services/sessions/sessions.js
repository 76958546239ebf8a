import { RuleError } from '@roadtill/core';
import { Op } from 'sequelize';
import { logActivity } from '../activity/logActivity.js';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';
import { selectActiveSession } from './authenticate.js';
import { REFRESH_TOKEN, signTokens, verifyToken } from './tokens.js';
import { createUnauthorizedError } from './unauthorizedError.js';

const computeExpiry = (now) => new Date(now.getTime() + REFRESH_TOKEN.lifetimeSeconds * 1000);

/** Returns the tokens of a new session, which replaces the user's earlier one on the same `deviceId`. */
export async function startSession(dependencies, user, { deviceId, deviceName, transaction } = {}) {
  const { Session } = dependencies.database.models;
  const now = dependencies.clock.now();
  const owner = { companyId: user.companyId, userId: user.id };
  const obsoleteConditions = [{ expiresAt: { [Op.lte]: now } }, ...(deviceId ? [{ deviceId }] : [])];
  await Session.destroy({ where: { ...owner, [Op.or]: obsoleteConditions }, transaction });
  const session = await Session.create(
    { ...owner, deviceId, deviceName: deviceName ?? '', createdAt: now, expiresAt: computeExpiry(now) },
    { transaction },
  );
  return signTokens(dependencies, session);
}

/** A refresh token stays valid until its successor is used, so a refresh whose reply was lost can be repeated. */
export async function refreshSession(dependencies, refreshToken) {
  const { database, clock } = dependencies;
  const claims = verifyToken(dependencies, REFRESH_TOKEN, refreshToken);
  const { companyId, sessionId, generation } = claims;
  await selectActiveSession(database, claims);
  const [, [session]] = await database.models.Session.update(
    { refreshGeneration: generation, expiresAt: computeExpiry(clock.now()) },
    { where: { companyId, id: sessionId, refreshGeneration: { [Op.lte]: generation } }, returning: true },
  );
  if (!session) throw createUnauthorizedError('token_expired');
  return signTokens(dependencies, session);
}

export async function endOwnSession(dependencies, refreshToken) {
  const { companyId, sessionId } = verifyToken(dependencies, REFRESH_TOKEN, refreshToken);
  await dependencies.database.models.Session.destroy({ where: { companyId, id: sessionId } });
}

/** Signs out any device in the company of `admin`. */
export function revokeSession(dependencies, admin, sessionId) {
  const { companyId } = admin;
  return writeCompanyRecords(dependencies, companyId, async (writer) => {
    const { transaction } = writer;
    const session = await dependencies.database.models.Session.findOne({
      where: { companyId, id: sessionId },
      transaction,
    });
    if (!session) throw new RuleError('not_found', 'That device is not signed in.');
    await session.destroy({ transaction });
    logActivity(writer, admin, 'user.signOutDevice', { id: session.userId, deviceName: session.deviceName });
  });
}

/** Returns the signed-in devices of a company, or of its user `userId`, most recently synced first. */
export function listSessions({ database, clock }, { companyId, userId }) {
  return database.models.Session.findAll({
    attributes: ['id', 'userId', 'deviceName', 'createdAt', 'lastSyncAt'],
    where: { companyId, ...(userId && { userId }), expiresAt: { [Op.gt]: clock.now() } },
    order: [
      ['lastSyncAt', 'DESC NULLS LAST'],
      ['createdAt', 'DESC'],
    ],
    raw: true,
  });
}
