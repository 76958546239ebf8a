import { FEATURE_LABELS, hasFeature, isAdmin, isManager } from '@roadtill/core';
import { authenticateAccessToken } from '../services/sessions/authenticate.js';
import { HttpError } from './HttpError.js';

/** Returns a middleware that authenticates the bearer token and then awaits `authorize(request)`, which may throw. */
function createGuard(authorize) {
  return async (request, _response, next) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const { user, sessionId, lastSyncAt, lastCommitAt } = await authenticateAccessToken(
      request.app.locals,
      accessToken,
    );
    Object.assign(request, { user, sessionId, lastSyncAt, lastCommitAt });
    await authorize?.(request);
    next();
  };
}

export function allowAnyone(_request, _response, next) {
  next();
}

export const requireUser = createGuard();

export const requireManager = createGuard(({ user }) => {
  if (!isManager(user)) throw new HttpError(403, 'forbidden', 'Only a Manager can do this.');
});

export const requireAdmin = createGuard(({ user }) => {
  if (!isAdmin(user)) throw new HttpError(403, 'forbidden', 'Only an Admin can do this.');
});

export function requireFeature(feature) {
  return createGuard(async ({ app, user }) => {
    const query = { attributes: ['featureRoles'], where: { companyId: user.companyId } };
    if (hasFeature(await app.locals.database.models.Company.findOne(query), user, feature)) return;
    throw new HttpError(
      403,
      'feature_disabled',
      `“${FEATURE_LABELS[feature]}” is turned off for your role. Ask an Admin.`,
    );
  });
}
