import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import {
  ApiClient,
  buildOperation,
  CompanyFixture,
  createEmptyDatabase,
  startTestServer,
  TEST_TOKEN_SECRET,
} from '../test/index.js';

function spawnServer(settings) {
  const env = {
    ...process.env,
    TOKEN_SECRET: TEST_TOKEN_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...settings,
  };
  // This directory has no .env file.
  return spawn(process.execPath, ['index.js'], { cwd: fileURLToPath(new URL('.', import.meta.url)), env });
}

async function waitForUrl(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const { url } = JSON.parse(line);
    if (url) return url;
  }
  throw new Error(`The server exited: ${await text(child.stderr)}`);
}

async function waitForFailure(child) {
  const [message, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  assert.equal(exitCode, 1);
  return message;
}

test('the server migrates an empty database, serves, and exits cleanly on SIGTERM', async (context) => {
  const { url, drop } = await createEmptyDatabase();
  const child = spawnServer({ DATABASE_URL: url });
  context.after(() => child.kill('SIGKILL'));
  context.after(drop);
  const api = new ApiClient(await waitForUrl(child));
  assert.equal((await api.get('/health')).status, 200);
  assert.equal(
    (await api.post('/auth/sign-in', { email: 'nobody@example.com', password: 'not a password' })).status,
    401,
  );
  child.kill('SIGTERM');
  assert.deepEqual(await once(child, 'exit'), [0, null]);
});

test('missing settings are named without a stack trace', async () => {
  const message = await waitForFailure(spawnServer({ DATABASE_URL: '', TOKEN_SECRET: '' }));
  assert.match(message, /^DATABASE_URL is missing.*\nTOKEN_SECRET is missing.*\n$/);
});

test('a database that does not exist is reported without a stack trace', async () => {
  const { url, drop } = await createEmptyDatabase();
  await drop();
  assert.match(
    await waitForFailure(spawnServer({ DATABASE_URL: url })),
    /^Cannot connect to the database in DATABASE_URL: .*\n$/,
  );
});

test('a push in progress is answered before the server stops', async () => {
  const server = await startTestServer();
  const company = await CompanyFixture.create(server);
  const stopped = new Promise((resolve) => server.database.addHook('beforeQuery', resolve)).then(() => server.stop());
  const { results } = await company.rep.push([buildOperation('payment.record', company.buildPayment(5))]);
  await stopped;
  assert.equal(results[0].status, 'applied');
});
