import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';
import { buildResetMail } from '../mail/accountMails.js';
import { sendResetCode } from './passwordCodes.js';

const PASSWORD = 'a new password';
const HOUR_MS = 3_600_000;

const mailbox = new EventEmitter();

let server;
let company;

before(async () => {
  server = await startTestServer({ mailer: { send: async (mail) => mailbox.emit(mail.to, mail) } });
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const postSignIn = (email, password = PASSWORD) => server.api.post('/auth/sign-in', { email, password });
const postForgotPassword = (email) => server.api.post('/auth/forgot-password', { email });
const setPassword = ({ email, code }) => server.api.post('/auth/set-password', { email, code, password: PASSWORD });
const assignRepPassword = (password) => company.admin.post(`/users/${company.rep.user.id}/password`, { password });

async function receiveCode(email, sendRequest) {
  const [[{ text }]] = await Promise.all([
    once(mailbox, email, { signal: AbortSignal.timeout(10_000) }),
    sendRequest(email),
  ]);
  return { email, text, code: text.match(/Code: (\S+)/)[1] };
}

const inviteUser = () =>
  receiveCode(`${randomUUID()}@example.com`, (email) =>
    company.admin.post('/users', { displayName: 'Ravi', email, role: 'rep' }),
  );
const requestReset = (email = company.rep.user.email) => receiveCode(email, postForgotPassword);

test('an invited user chooses a password with the mailed code', async () => {
  const invitation = await inviteUser();
  await setPassword(invitation);
  assert.equal((await postSignIn(invitation.email)).status, 200);
});

test('a code can be typed in lower case, with spaces and look-alike letters', async () => {
  const { email, code } = await inviteUser();
  const typedCode = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
  assert.equal((await setPassword({ email, code: typedCode })).status, 200);
});

test('without PUBLIC_URL an invitation holds no address', async () => {
  assert.doesNotMatch((await inviteUser()).text, /http|127\.0\.0\.1|undefined/);
});

test('with PUBLIC_URL the mail links to the portal', () => {
  const user = { displayName: 'Ravi', email: 'ravi+van@example.com' };
  const { text } = buildResetMail({ user, code: 'AB-CD', validity: '1 hour', publicUrl: 'https://sales.example.com' });
  assert.ok(text.includes('https://sales.example.com/portal/set-password?email=ravi%2Bvan%40example.com&code=AB-CD'));
});

test('a code works once, even in parallel', async () => {
  const invitation = await inviteUser();
  const responses = await Promise.all([setPassword(invitation), setPassword(invitation)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('a code does not work for another user', async () => {
  const { code } = await inviteUser();
  assert.equal((await setPassword({ email: company.admin.user.email, code })).body.error.code, 'invalid_code');
});

test('an invitation expires after 7 days', async () => {
  const invitation = await inviteUser();
  server.clock.advance(7 * 24 * HOUR_MS);
  assert.equal((await setPassword(invitation)).status, 422);
});

test('a reset code expires after an hour', async () => {
  const reset = await requestReset();
  server.clock.advance(HOUR_MS);
  assert.equal((await setPassword(reset)).status, 422);
});

test('asking for a reset does not cancel an invitation', async () => {
  const invitation = await inviteUser();
  await requestReset(invitation.email);
  assert.equal((await setPassword(invitation)).status, 200);
});

test('a reset signs out every device', async () => {
  await setPassword(await requestReset());
  assert.equal((await company.rep.get('/sync/pull')).status, 401);
});

test('a reset lifts the sign-in limit', async () => {
  const { email } = company.rep.user;
  await Promise.all(Array.from({ length: 10 }, () => postSignIn(email, 'wrong')));
  await setPassword(await requestReset());
  assert.equal((await postSignIn(email)).status, 200);
});

test('known and unknown e-mails get the same replies, five resets an hour', async () => {
  for (const email of [company.rep.user.email, 'nobody@example.com']) {
    const responses = await Promise.all(Array.from({ length: 6 }, () => postForgotPassword(email)));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 429]);
  }
});

test('the reply to a reset request does not wait for the mail server', async (context) => {
  const hasStartedSending = new Promise((resolve) => {
    context.mock.method(server.dependencies.mailer, 'send', () => new Promise(() => resolve(true)));
  });
  assert.equal((await postForgotPassword(company.rep.user.email)).status, 200);
  assert.equal(await hasStartedSending, true);
});

test('a deactivated user gets no reset code', async () => {
  const { id, email } = company.rep.user;
  await company.apply('user.update', { id, active: false });
  await sendResetCode(server.dependencies, email);
  assert.equal(await server.database.models.PasswordCode.count({ where: { userId: id } }), 0);
});

test('a password set by an Admin replaces the user’s sessions', async () => {
  await assignRepPassword(PASSWORD);
  assert.equal((await company.rep.get('/sync/pull')).status, 401);
  assert.equal((await postSignIn(company.rep.user.email)).status, 200);
});

test('changing a password keeps this device signed in and signs out the others', async () => {
  await assignRepPassword('the old password');
  const [phone, tablet] = [await company.signIn(company.rep.user), await company.signIn(company.rep.user)];
  await phone.post('/auth/change-password', { currentPassword: 'the old password', password: PASSWORD });
  assert.equal((await phone.get('/sync/pull')).status, 200);
  assert.equal((await tablet.get('/sync/pull')).status, 401);
  assert.equal((await postSignIn(phone.user.email, 'the old password')).status, 401);
});

test('a wrong current password is a 422, which signs nobody out', async () => {
  const { status, body } = await company.rep.post('/auth/change-password', {
    currentPassword: 'wrong',
    password: PASSWORD,
  });
  assert.deepEqual([status, body.error.details.field], [422, 'currentPassword']);
});
