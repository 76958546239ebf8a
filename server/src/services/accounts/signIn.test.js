import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { ApiClient, CompanyFixture, countQueries, startTestServer } from '../../../test/index.js';
import { createUser } from './createUser.js';
import { signIn } from './signIn.js';

const PASSWORD = 'café au lait';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const createEmail = () => `${randomUUID()}@example.com`;
const addRep = (fields) =>
  createUser(server.dependencies, company.admin.user, {
    displayName: 'Ravi',
    email: createEmail(),
    role: 'rep',
    password: PASSWORD,
    ...fields,
  });
const postSignIn = (email, password = PASSWORD) => server.api.post('/auth/sign-in', { email, password });

async function guessInParallel(email, guessCount) {
  const responses = await Promise.all(Array.from({ length: guessCount }, () => postSignIn(email, 'wrong')));
  return responses.map(({ status }) => status).sort();
}

test('signing in returns working tokens, the user, the company and its features', async () => {
  const user = await addRep({ journalIds: [company.journalId] });
  const { body } = await postSignIn(user.email);
  assert.deepEqual(body.user, user);
  assert.equal(body.company.currency, 'USD');
  assert.deepEqual(body.features[0], { feature: 'orders', roles: ['admin', 'manager', 'rep'] });
  assert.equal((await new ApiClient(server.url, body.accessToken).get('/sync/pull')).status, 200);
});

test('the e-mail ignores case and surrounding spaces', async () => {
  const { email } = await addRep();
  assert.equal((await postSignIn(` ${email.toUpperCase()} `)).status, 200);
});

test('a password matches whichever way its accents are composed', async () => {
  const { email } = await addRep();
  assert.equal((await postSignIn(email, PASSWORD.normalize('NFD'))).status, 200);
});

test('unknown, invited and deactivated e-mails are refused exactly as a wrong password is', async () => {
  const [active, invited, deactivated] = await Promise.all([addRep(), addRep({ password: null }), addRep()]);
  await company.apply('user.update', { id: deactivated.id, active: false });
  const outcomes = [];
  for (const email of [active.email, invited.email, deactivated.email, createEmail()]) {
    let response;
    const queryCount = await countQueries(async () => {
      response = await postSignIn(email, 'wrong');
    });
    outcomes.push({ status: response.status, body: response.body, queryCount });
  }
  assert.equal(outcomes[0].body.error.code, 'invalid_credentials');
  assert.deepEqual(outcomes, Array(4).fill(outcomes[0]));
});

test('a deactivated user with the right password is told why', async () => {
  const { id, email } = await addRep();
  await company.apply('user.update', { id, active: false });
  assert.equal((await postSignIn(email)).body.error.code, 'account_deactivated');
});

test('after ten wrong guesses', async (context) => {
  const [{ email }, colleague] = await Promise.all([addRep(), addRep()]);
  assert.deepEqual(await guessInParallel(email, 60), [...Array(10).fill(401), ...Array(50).fill(429)]);

  await context.test('the right password is refused too', async () => {
    assert.equal((await postSignIn(email)).body.error.message, 'Too many attempts. Try again in 15 minutes.');
  });
  await context.test('another server on the same database refuses it', async (subtest) => {
    const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
    subtest.after(() => otherServer.stop());
    assert.equal((await otherServer.api.post('/auth/sign-in', { email, password: PASSWORD })).status, 429);
  });
  await context.test('a colleague on the same IP address can sign in', async () => {
    assert.equal((await postSignIn(colleague.email)).status, 200);
  });
  await context.test('the owner can sign in from another IP address', async () => {
    const { user } = await signIn(server.dependencies, { email, password: PASSWORD }, '192.0.2.1');
    assert.equal(user.email, email);
  });
});

test('an unknown e-mail reaches the attempt limit like a known one', async () => {
  assert.deepEqual(await guessInParallel(createEmail(), 11), [...Array(10).fill(401), 429]);
});

test('a malformed body is refused with the field at fault', async () => {
  for (const email of [undefined, 7, { $ne: '' }, 'no-at-sign', 'a\u0000@example.com']) {
    const { status, body } = await postSignIn(email);
    assert.deepEqual([status, body.error.details.field], [400, 'email']);
  }
});
