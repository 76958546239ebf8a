import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createEmptyDatabase, startTestServer } from '../../test/index.js';

const COMMAND_PATH = fileURLToPath(new URL('createCompany.js', import.meta.url));
const OPTIONS = { name: 'Coastline', currency: 'kwd', 'time-zone': 'Asia/Kuwait', 'admin-email': 'Ada@Example.com' };

let emptyDatabase;
let server;
let firstRun;

function runCommand(options, input = ' spaced password \r\n') {
  const commandArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const env = { ...process.env, DATABASE_URL: emptyDatabase.url };
  return spawnSync(process.execPath, [COMMAND_PATH, ...commandArguments], { env, input, encoding: 'utf8' });
}

before(async () => {
  emptyDatabase = await createEmptyDatabase();
  firstRun = runCommand(OPTIONS);
  server = await startTestServer({ databaseUrl: emptyDatabase.url });
});
after(async () => {
  await server.stop();
  await emptyDatabase.drop();
});

test('it migrates an empty database, and the Admin signs in with the piped password', async () => {
  assert.equal(firstRun.stdout, 'Created Coastline. Sign in as ada@example.com.\n');
  const { body } = await server.api.post('/auth/sign-in', { email: 'ada@example.com', password: ' spaced password ' });
  assert.deepEqual([body.user.role, body.company.currency, body.company.timeZone], ['admin', 'KWD', 'Asia/Kuwait']);
});

test('an e-mail that is in use leaves no company behind', async () => {
  const { status, stderr } = runCommand(OPTIONS);
  assert.deepEqual([status, stderr], [1, 'No company was created. That e-mail address is already in use.\n']);
  assert.equal(await server.database.models.Company.count(), 1);
});

test('a missing option prints the usage', () => {
  assert.match(runCommand({ name: 'Coastline' }).stderr, /--currency is missing\.\nUsage:/);
});

test('an unknown time zone is explained', () => {
  assert.match(runCommand({ ...OPTIONS, 'time-zone': 'Mars/Olympus' }).stderr, /Use a time zone name/);
});

test('empty input is refused as a password', () => {
  assert.match(runCommand({ ...OPTIONS, 'admin-email': 'other@example.com' }, '').stderr, /at least 8 characters/);
});
