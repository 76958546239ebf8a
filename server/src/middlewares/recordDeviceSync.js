// Writing on every pull would make an idle pull several times as expensive.
const WRITE_INTERVAL_MS = 60_000;

/** Stores when the session's device last synced. It follows a guard. */
export async function recordDeviceSync({ app, user, sessionId, lastSyncAt }, _response, next) {
  const { database, clock } = app.locals;
  const now = clock.now();
  if (!lastSyncAt || now - lastSyncAt >= WRITE_INTERVAL_MS) {
    await database.models.Session.update({ lastSyncAt: now }, { where: { companyId: user.companyId, id: sessionId } });
  }
  next();
}
