import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const postUser = (fields, client = company.admin) =>
  client.post('/users', { displayName: 'Ravi', email: `${randomUUID()}@example.com`, role: 'rep', ...fields });

test('a new user reaches other devices with the next pull', async () => {
  const { timestamp } = await company.manager.pullAll();
  const { user } = (await postUser({ warehouseIds: [company.warehouseId] })).body;
  assert.deepEqual((await company.manager.pullAll(timestamp)).records.list('users'), [user]);
});

test('only an Admin adds users', async () => {
  assert.equal((await postUser({}, company.manager)).status, 403);
});

test('of two parallel requests for one e-mail in different case, one succeeds', async () => {
  const responses = await Promise.all([
    postUser({ email: 'twice@example.com' }),
    postUser({ email: 'Twice@Example.com' }),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('another company’s warehouse cannot be assigned', async () => {
  const { warehouseId } = await CompanyFixture.create(server);
  assert.equal((await postUser({ warehouseIds: [warehouseId] })).status, 404);
});

test('a short password is refused', async () => {
  assert.equal(
    (await postUser({ password: '1234567' })).body.error.details.reason,
    'A password needs at least 8 characters.',
  );
});

test('the password is in no reply, table or log', async () => {
  const { body } = await postUser({ password: 'a-secret-phrase' });
  const operations = await company.listRecords('operations', { where: "type = 'user.create'" });
  const credentials = await server.database.models.Credential.findAll();
  assert.equal(operations[0].payload.email, body.user.email);
  assert.doesNotMatch(JSON.stringify([body, operations, credentials, server.logEntries]), /a-secret-phrase/);
});

test('when the invitation cannot be mailed, the user is kept and the Admin is told', async (context) => {
  context.mock.method(server.dependencies.mailer, 'send', () => Promise.reject(new Error('Connection refused')));
  const { body } = await postUser();
  assert.equal(body.isMailed, false);
  assert.deepEqual((await company.admin.get(`/users/${body.user.id}/account`)).body, { hasPassword: false });
});

test('another company’s Admin cannot reach a user’s account', async () => {
  const { admin } = await CompanyFixture.create(server);
  const path = `/users/${company.rep.user.id}`;
  const responses = [
    await admin.get(`${path}/account`),
    await admin.post(`${path}/invitation`),
    await admin.post(`${path}/password`, { password: 'a-secret-phrase' }),
  ];
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404],
  );
});
