import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { CompanyFixture, startTestServer } from '../../test/index.js';

const COMMAND_PATH = fileURLToPath(new URL('importFile.js', import.meta.url));
const AMBIGUOUS_INVOICE = 'Customer,Number,Date,Amount\nCorner Pantry,A1,03/04/2025,100';

const callerDirectory = mkdtempSync(join(tmpdir(), 'roadtill-import-'));
let server;
let company;

function runCommand(kind, content, ...options) {
  writeFileSync(join(callerDirectory, 'rows.csv'), content);
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, INIT_CWD: callerDirectory };
  const commandArguments = [COMMAND_PATH, kind, 'rows.csv', '--as', company.admin.user.email, ...options];
  return spawnSync(process.execPath, commandArguments, { env, encoding: 'utf8' });
}

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});
after(async () => {
  await server.stop();
  rmSync(callerDirectory, { recursive: true });
});

test('good rows apply, and refused ones are listed with exit status 1', async () => {
  const { status, stdout } = runCommand('products', 'SKU,Name,Price\nA,Water,9\nB,Rice,cheap');
  assert.equal(status, 1);
  assert.match(stdout, /Row 3 refused \(B · Rice\): Price “cheap” is not a number\./);
  assert.deepEqual(
    (await company.listRecords('products')).map(({ sku }) => sku),
    ['A'],
  );
});

test('--dry-run writes nothing', async () => {
  assert.match(runCommand('products', 'SKU,Name,Price\nA,Water,9', '--dry-run').stdout, /nothing written: 1 added/);
  assert.deepEqual(await company.listRecords('products'), []);
});

test('an open question stops the import and names its option', () => {
  const { status, stderr } = runCommand('invoices', AMBIGUOUS_INVOICE);
  assert.equal(status, 2);
  assert.match(stderr, /--date-order dmy: 3 April 2025\n.*--date-order mdy: 4 March 2025/);
});

test('an option answers a question', async () => {
  assert.equal(runCommand('invoices', AMBIGUOUS_INVOICE, '--date-order', 'dmy').status, 0);
  assert.equal((await company.listRecords('invoices'))[0].date, '2025-04-03');
});

test('a count goes to the named warehouse, from the named column', async () => {
  await company.addProduct({ sku: 'A' });
  runCommand('stock', 'SKU,Found\nA,7', '--warehouse', 'van 1', '--column', 'qty=found');
  assert.equal((await company.listRecords('stockLevels'))[0].qty, 7);
});

test('a rep’s e-mail is refused', () => {
  assert.match(
    runCommand('products', 'SKU,Price\nA,9', '--as', company.rep.user.email).stderr,
    /No active Admin or Manager/,
  );
});
