import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';
import { issueCode, requestCode } from '../../../test/otpSteps.js';

const MINUTE_MS = 60_000;

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const verifyCode = (id, code, client = company.rep) => client.post('/otp/verify', { id, code });
const getRefusal = ({ status, body }) => [status, body.error?.code];

test('the right code makes the request used', async () => {
  const { id, code } = await issueCode(company);
  assert.equal((await verifyCode(id, code)).body.request.state, 'used');
});

test('a code in Arabic-Indic digits is the same code', async () => {
  const { id, code } = await issueCode(company);
  assert.equal(
    (
      await verifyCode(
        id,
        code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
      )
    ).status,
    200,
  );
});

test('after a lost reply only the right code succeeds again, even past its expiry', async () => {
  const { id, code, wrongCode } = await issueCode(company);
  await verifyCode(id, code);
  server.clock.advance(11 * MINUTE_MS);
  assert.equal((await verifyCode(id, wrongCode)).status, 422);
  assert.equal((await verifyCode(id, code)).status, 200);
});

test('the third try can still be right', async () => {
  const { id, code, wrongCode } = await issueCode(company);
  await verifyCode(id, wrongCode);
  assert.equal((await verifyCode(id, wrongCode)).body.error.message, 'That code is not right. 1 try left.');
  assert.equal((await verifyCode(id, code)).status, 200);
});

test('twenty parallel guesses on two servers count as three, and deny the request', async (context) => {
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  context.after(() => otherServer.stop());
  const clients = [company.rep, await new CompanyFixture(otherServer).signIn(company.rep.user)];
  const { id, code, wrongCode } = await issueCode(company);
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => verifyCode(id, wrongCode, clients[index % 2])),
  );
  const attemptsLeft = responses.map(({ body }) => body.error.details.request.attemptsLeft);
  assert.deepEqual(attemptsLeft.sort(), [...Array(18).fill(0), 1, 2]);
  assert.deepEqual(getRefusal(await verifyCode(id, code)), [422, 'otp_denied']);
});

test('an incomplete code costs no try', async () => {
  const { id } = await issueCode(company);
  assert.equal((await verifyCode(id, '123')).status, 400);
  assert.equal((await company.getRecord('otpRequests', id)).attemptsLeft, 3);
});

test('the ten minutes start at issue', async () => {
  const { id } = await requestCode(company);
  await company.advanceDays(1);
  const { code } = (await company.manager.post('/otp/issue', { id })).body;
  server.clock.advance(9 * MINUTE_MS);
  assert.equal((await verifyCode(id, code)).status, 200);
});

test('a code expires after ten minutes', async () => {
  const { id, code } = await issueCode(company);
  server.clock.advance(10 * MINUTE_MS);
  assert.deepEqual(getRefusal(await verifyCode(id, code)), [422, 'otp_expired']);
});

test('a code issued after the server’s clock was set back still lasts only ten minutes', async () => {
  server.clock.advance(-60 * MINUTE_MS);
  const { id, code } = await issueCode(company);
  server.clock.advance(10 * MINUTE_MS);
  assert.deepEqual(getRefusal(await verifyCode(id, code)), [422, 'otp_expired']);
});

test('a request that is not issued yet accepts no code', async () => {
  const { id } = await requestCode(company);
  assert.deepEqual(getRefusal(await verifyCode(id, '000000')), [422, 'otp_pending']);
});

test('a code that the Manager denied after issuing no longer works', async () => {
  const { id, code } = await issueCode(company);
  await company.manager.post('/otp/deny', { id });
  assert.deepEqual(getRefusal(await verifyCode(id, code)), [422, 'otp_denied']);
});

test('nobody but the requester can enter the code', async () => {
  const { id, code } = await issueCode(company);
  const { admin: foreignAdmin } = await CompanyFixture.create(server);
  assert.equal((await verifyCode(id, code, company.otherRep)).status, 403);
  assert.equal((await verifyCode(id, code, company.manager)).status, 403);
  assert.equal((await verifyCode(id, code, foreignAdmin)).status, 404);
});
