import { idSchema, parseInput } from '@roadtill/core';
import { listSessions, revokeSession } from '../services/sessions/sessions.js';

export async function handleListSessions({ app, query, user, sessionId }, response) {
  const userId = parseInput(idSchema.optional(), query.userId);
  const sessions = await listSessions(app.locals, { companyId: user.companyId, userId });
  response.json({ sessions: sessions.map((session) => ({ ...session, isCurrent: session.id === sessionId })) });
}

export async function handleRevokeSession({ app, params, user }, response) {
  await revokeSession(app.locals, user, parseInput(idSchema, params.id));
  response.json({});
}
