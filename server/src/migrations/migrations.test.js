import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { createEmptyDatabase } from '../../test/index.js';
import { connectDatabase } from '../config/database.js';
import { migrateDatabase } from './index.js';

let emptyDatabase;
let databases;

beforeEach(async () => {
  emptyDatabase = await createEmptyDatabase();
  databases = await Promise.all([1, 2, 3].map(() => connectDatabase(emptyDatabase.url)));
});
afterEach(async () => {
  await Promise.all(databases.map((database) => database.close()));
  await emptyDatabase.drop();
});

test('servers that start at once apply each migration once', async () => {
  const fileNames = await readdir(new URL('.', import.meta.url));
  const appliedNames = await Promise.all(databases.map((database) => migrateDatabase(database)));
  assert.deepEqual(appliedNames.flat().sort(), fileNames.filter((name) => name.endsWith('.sql')).sort());
});

test('a failed migration leaves nothing behind and can be run again', async (context) => {
  const directory = await mkdtemp(join(tmpdir(), 'roadtill-migrations-'));
  context.after(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, '1.sql'), 'CREATE TABLE first_table ()');
  await writeFile(join(directory, '2.sql'), 'CREATE TABLE second_table (); SELECT 1 / 0');
  await assert.rejects(migrateDatabase(databases[0], directory), /division by zero/);

  await writeFile(join(directory, '2.sql'), 'CREATE TABLE second_table ()');
  assert.deepEqual(await migrateDatabase(databases[0], directory), ['2.sql']);
});
