import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';
import { buildApproval, issueCode, requestCode } from '../../../test/otpSteps.js';
import { startSmtpServer } from '../../../test/smtpServer.js';
import { createSmtpMailer } from '../mail/createSmtpMailer.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const postRequest = (fields) => company.rep.post('/otp/request', buildApproval(company, fields));

async function listNotifications(client) {
  const { records } = await client.pullAll();
  return records.list('notifications').map(({ title, body }) => `${title}: ${body}`);
}

test('the code arrives at a real SMTP server, addressed to the requester', async (context) => {
  const smtpServer = await startSmtpServer();
  context.after(() => smtpServer.stop());
  context.mock.method(server.dependencies.mailer, 'send', createSmtpMailer({ smtpUrl: smtpServer.url }).send);
  const { code, isMailed } = await issueCode(company);
  const [{ recipients, text }] = smtpServer.messages;
  assert.deepEqual([isMailed, recipients], [true, [company.rep.user.email]]);
  assert.equal(text.match(/Your code is (\d{6})/)[1], code);
});

test('without SMTP_URL the Manager still gets a working code and is told it was not mailed', async (context) => {
  context.mock.method(server.dependencies.mailer, 'send', createSmtpMailer({}).send);
  const { id, code, isMailed } = await issueCode(company);
  assert.equal(isMailed, false);
  assert.equal((await company.rep.post('/otp/verify', { id, code })).status, 200);
});

test('the code is stored and logged nowhere', async () => {
  const { code } = await issueCode(company);
  const tables = await Promise.all(
    ['otpRequests', 'notifications', 'operations'].map((name) => company.listRecords(name)),
  );
  assert.doesNotMatch(JSON.stringify([tables, server.logEntries]), new RegExp(`\\b${code}\\b`));
});

test('the code’s hash is in no reply and no pull', async () => {
  const { id, code, wrongCode, request } = await issueCode(company);
  const refusal = await company.rep.post('/otp/verify', { id, code: wrongCode });
  const success = await company.rep.post('/otp/verify', { id, code });
  const { pages } = await company.manager.pullAll();
  assert.doesNotMatch(JSON.stringify([request, refusal.body, success.body, pages]), /codeHash/);
});

test('of two Managers issuing at once, one gets a code', async () => {
  const { id } = await requestCode(company);
  const responses = await Promise.all(
    [company.manager, company.admin].map((client) => client.post('/otp/issue', { id })),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('a denied request cannot be issued', async () => {
  const { id } = await requestCode(company);
  await company.manager.post('/otp/deny', { id });
  assert.equal((await company.admin.post('/otp/issue', { id })).body.error.message, 'This request was already denied.');
});

test('neither a rep nor another company’s Admin can decide a request', async () => {
  const { id } = await requestCode(company);
  const { admin: foreignAdmin } = await CompanyFixture.create(server);
  for (const path of ['/otp/issue', '/otp/deny']) {
    assert.equal((await company.rep.post(path, { id })).status, 403);
    assert.equal((await foreignAdmin.post(path, { id })).status, 404);
  }
});

test('a request notifies the Managers and the Admins only', async () => {
  await requestCode(company);
  const expected = ['rep asks for a code: To sell over the credit limit to Corner Pantry, $100.00'];
  assert.deepEqual(await Promise.all([company.manager, company.admin, company.otherRep].map(listNotifications)), [
    expected,
    expected,
    [],
  ]);
});

test('each decision notifies the requester', async () => {
  const { id } = await issueCode(company);
  await company.admin.post('/otp/deny', { id });
  const titles = (await listNotifications(company.rep)).map((text) => text.split(':')[0]);
  assert.deepEqual(titles.sort(), ['admin denied your request', 'manager issued your code']);
});

test('repeating a pending request returns it', async () => {
  const approval = buildApproval(company);
  assert.deepEqual(await requestCode(company, approval), await requestCode(company, approval));
});

test('a request for another amount replaces the pending one', async () => {
  const { id, targetId } = await requestCode(company);
  assert.equal((await postRequest({ targetId, amount: 120 })).body.request.amount, 120);
  assert.equal((await company.getRecord('otpRequests', id)).state, 'expired');
});

test('a cancel request is bound to the order’s customer and total, whatever it claims', async () => {
  const order = company.buildOrder([company.buildLine(await company.addProduct(), 9)]);
  await company.rep.submit('order.confirm', order);
  const { body } = await postRequest({
    action: 'orderCancel',
    targetId: order.id,
    customerId: await company.addCustomer(),
    amount: 1,
  });
  assert.deepEqual([body.request.customerId, body.request.amount], [company.customerId, 90]);
});

test('credit and return requests need an amount and a customer', async () => {
  for (const action of ['creditLimit', 'largeReturn']) {
    for (const field of ['amount', 'customerId']) {
      assert.equal((await postRequest({ action, [field]: undefined })).body.error.details.field, field);
    }
  }
});

test('a request for a feature that is off is refused', async () => {
  await company.apply('feature.set', { feature: 'returns', roles: ['manager'] });
  assert.equal((await postRequest({ action: 'largeReturn' })).status, 403);
});
