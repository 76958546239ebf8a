import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import jwt from 'jsonwebtoken';
import { ApiClient, CompanyFixture, startTestServer } from '../../../test/index.js';
import { requireFeature } from '../../middlewares/guards.js';
import { startSession } from './sessions.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const startRepSession = (device) => startSession(server.dependencies, company.rep.user, device);
const pullWith = (accessToken) => new ApiClient(server.url, accessToken).get('/sync/pull');
const refreshTokens = (refreshToken) => server.api.post('/auth/refresh', { refreshToken });
const getRefusal = ({ status, body }) => [status, body.error?.code];
const updateUser = ({ user }, changes) => company.apply('user.update', { id: user.id, ...changes });

async function findRepSession(deviceName) {
  const { body } = await company.admin.get('/sessions', { userId: company.rep.user.id });
  return body.sessions.find((session) => session.deviceName === deviceName);
}

test('only an access token signed by this server authenticates', async () => {
  const { accessToken, refreshToken } = await startRepSession();
  const claims = jwt.decode(accessToken);
  for (const token of [
    undefined,
    'text',
    refreshToken,
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
  ]) {
    assert.deepEqual(getRefusal(await pullWith(token)), [401, 'unauthenticated']);
  }
});

test('only a refresh token refreshes', async () => {
  for (const token of [undefined, 7, company.rep.accessToken]) {
    assert.deepEqual(getRefusal(await refreshTokens(token)), [401, 'unauthenticated']);
  }
});

test('an access token expires after 15 minutes and a refresh replaces it', async () => {
  const { accessToken, refreshToken } = await startRepSession();
  server.clock.advance(15 * MINUTE_MS);
  assert.deepEqual(getRefusal(await pullWith(accessToken)), [401, 'token_expired']);
  assert.equal((await pullWith((await refreshTokens(refreshToken)).body.accessToken)).status, 200);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const { refreshToken } = await startRepSession();
  await refreshTokens(refreshToken);
  server.clock.advance(6 * DAY_MS);
  const { body } = await refreshTokens(refreshToken);
  assert.equal((await refreshTokens(body.refreshToken)).status, 200);
});

test('a refresh token stops working once its successor is used', async () => {
  const { refreshToken } = await startRepSession();
  await refreshTokens((await refreshTokens(refreshToken)).body.refreshToken);
  assert.equal((await refreshTokens(refreshToken)).status, 401);
});

test('a session that is idle for 60 days expires', async () => {
  const { refreshToken } = await startRepSession();
  server.clock.advance(60 * DAY_MS);
  assert.deepEqual(getRefusal(await refreshTokens(refreshToken)), [401, 'token_expired']);
});

test('signing out ends that session and no other', async () => {
  const { accessToken, refreshToken } = await startRepSession();
  await server.api.post('/auth/sign-out', { refreshToken });
  assert.deepEqual(getRefusal(await pullWith(accessToken)), [401, 'session_ended']);
  assert.deepEqual(getRefusal(await refreshTokens(refreshToken)), [401, 'session_ended']);
  assert.equal((await company.rep.get('/sync/pull')).status, 200);
});

test('signing in again on a device replaces its session', async () => {
  const { accessToken } = await startRepSession({ deviceId: 'phone' });
  await startRepSession({ deviceId: 'phone' });
  assert.equal((await pullWith(accessToken)).status, 401);
});

test('deactivation binds on the next request', async () => {
  const { accessToken, refreshToken } = await startRepSession();
  await updateUser(company.rep, { active: false });
  assert.deepEqual(getRefusal(await pullWith(accessToken)), [401, 'account_deactivated']);
  assert.deepEqual(getRefusal(await refreshTokens(refreshToken)), [401, 'account_deactivated']);
});

test('reactivation does not revive old tokens', async () => {
  await updateUser(company.rep, { active: false });
  await updateUser(company.rep, { active: true });
  assert.deepEqual(getRefusal(await company.rep.get('/sync/pull')), [401, 'session_ended']);
});

test('a role change binds on the next request', async () => {
  assert.equal((await company.manager.get('/sessions')).status, 200);
  await updateUser(company.manager, { role: 'rep' });
  assert.deepEqual(getRefusal(await company.manager.get('/sessions')), [403, 'forbidden']);
});

test('requireFeature refuses only the roles that the feature is off for', async (context) => {
  await company.apply('feature.set', { feature: 'statements', roles: ['manager'] });
  const next = context.mock.fn();
  const runGuard = ({ accessToken }) =>
    requireFeature('statements')(
      { app: { locals: server.dependencies }, headers: { authorization: `Bearer ${accessToken}` } },
      {},
      next,
    );
  await runGuard(company.manager);
  await assert.rejects(runGuard(company.rep), { status: 403, code: 'feature_disabled' });
  assert.equal(next.mock.callCount(), 1);
});

test('a pull records the last sync of its device', async () => {
  const { accessToken } = await startRepSession({ deviceName: 'Pixel 9' });
  assert.equal((await findRepSession('Pixel 9')).lastSyncAt, null);
  await pullWith(accessToken);
  server.clock.advance(2 * MINUTE_MS);
  const secondPullTime = server.clock.now().toISOString();
  await pullWith(accessToken);
  assert.ok((await findRepSession('Pixel 9')).lastSyncAt >= secondPullTime);
});

test('an Admin signs out a lost device', async () => {
  const { accessToken } = await startRepSession({ deviceName: 'Pixel 9' });
  await company.admin.post(`/sessions/${(await findRepSession('Pixel 9')).id}/sign-out`);
  assert.deepEqual(getRefusal(await pullWith(accessToken)), [401, 'session_ended']);
});

test('another company’s Admin can neither see nor end a session', async () => {
  await startRepSession({ deviceName: 'Pixel 9' });
  const { admin } = await CompanyFixture.create(server);
  assert.deepEqual((await admin.get('/sessions', { userId: company.rep.user.id })).body.sessions, []);
  assert.equal((await admin.post(`/sessions/${(await findRepSession('Pixel 9')).id}/sign-out`)).status, 404);
});
