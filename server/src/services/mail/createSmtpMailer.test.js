import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSmtpServer } from '../../../test/smtpServer.js';
import { createSmtpMailer } from './createSmtpMailer.js';

const MAIL = { to: 'ravi@example.com', subject: 'Join مخبز Café', text: 'Hello Zoë' };

async function startServerForTest(context, options) {
  const smtpServer = await startSmtpServer(options);
  context.after(() => smtpServer.stop());
  return smtpServer;
}

test('a message arrives intact from MAIL_FROM, using the credentials in SMTP_URL', async (context) => {
  const onAuth = ({ username, password }, _session, callback) =>
    callback(null, { user: password === 'p@ss' && username });
  const { url, messages } = await startServerForTest(context, { authOptional: false, onAuth });
  await createSmtpMailer({ smtpUrl: url.replace('//', '//office:p%40ss@'), mailFrom: 'office@example.com' }).send(MAIL);
  const [{ from, subject, text }] = messages;
  assert.deepEqual([from.text, subject, text.trim()], ['office@example.com', MAIL.subject, MAIL.text]);
});

test('a line break in a subject adds no header and no recipient', async (context) => {
  const { url, messages } = await startServerForTest(context);
  await createSmtpMailer({ smtpUrl: url }).send({ ...MAIL, subject: 'Join us\r\nBcc: other@example.com' });
  assert.deepEqual([messages[0].recipients, messages[0].headers.has('bcc')], [[MAIL.to], false]);
});

test('a refused recipient rejects', async (context) => {
  const { url } = await startServerForTest(context, {
    onRcptTo: (_address, _session, callback) => callback(new Error('No such user')),
  });
  await assert.rejects(createSmtpMailer({ smtpUrl: url }).send(MAIL), /No such user/);
});

test('a server that never greets rejects after timeoutMs', { timeout: 10_000 }, async (context) => {
  const { url } = await startServerForTest(context, { onConnect() {}, closeTimeout: 100 });
  await assert.rejects(createSmtpMailer({ smtpUrl: url, timeoutMs: 200 }).send(MAIL), { code: 'ETIMEDOUT' });
});

test('without SMTP_URL sending rejects and names the setting', async () => {
  await assert.rejects(createSmtpMailer({}).send(MAIL), /SMTP_URL is not set/);
});
