import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, systemClock } from '@roadtill/server';
import { createEmptyDatabase, createTestDatabase } from '@roadtill/server/test';
import { DEMO_USERS } from '../demo/users.js';
import { assertNoOtherCompany, openDevDatabase } from './database.js';

async function createDatabaseWithAdmin(context, adminEmail) {
  const { database, drop } = await createTestDatabase();
  context.after(drop);
  await createCompany({ database, clock: systemClock }, { name: 'Test', currency: 'USD', timeZone: 'UTC', adminEmail });
  return database;
}

test('a server that is not running gets advice on starting it', async () => {
  const urlWithoutSocket = `postgresql:///roadtill?host=${encodeURIComponent(import.meta.dirname)}`;

  await assert.rejects(openDevDatabase(urlWithoutSocket), /Check that PostgreSQL is running/);
});

test('a missing database gets the command that creates it', async () => {
  const { name, url, drop } = await createEmptyDatabase();
  await drop();

  await assert.rejects(openDevDatabase(url), new RegExp(`createdb ${name}`));
});

test('a database with a real company is refused', async (context) => {
  const database = await createDatabaseWithAdmin(context, 'owner@example.com');

  await assert.rejects(assertNoOtherCompany(database), /holds a real company/);
});

test('a database with only the demo company is accepted', async (context) => {
  const database = await createDatabaseWithAdmin(context, DEMO_USERS.admin.email);

  await assert.doesNotReject(assertNoOtherCompany(database));
});
