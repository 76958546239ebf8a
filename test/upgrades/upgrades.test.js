import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { migrateDatabase } from '@roadtill/server';
import { createTestDatabase, startTestServer } from '@roadtill/server/test';
import { restoreBackup } from '../support/backups.js';
import { PASSWORD } from '../support/passwords.js';
import { Phone } from '../support/Phone.js';
import { readCheckedBooks } from '../support/readCheckedBooks.js';

const FIXTURES_DIRECTORY = new URL('../fixtures/', import.meta.url);

const SCHEMA_SQL = `
  SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) AS definition
    FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT conname || ' ' || pg_get_constraintdef(oid, true) FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  ORDER BY definition`;

const readSchema = async (database) => (await database.query(SCHEMA_SQL))[0];

async function startPhone(context, server, fixture) {
  const phone = new Phone({ clock: server.clock, getServerUrl: () => server.url });
  context.after(() => phone.device.shutDown());
  for (const storeName of ['storage', 'secrets']) {
    for (const [key, value] of Object.entries(fixture[storeName])) await phone.device[storeName].set(key, value);
  }
  phone.device.setOnline(false);
  await phone.launch();
  return phone;
}

const entries = await readdir(FIXTURES_DIRECTORY, { withFileTypes: true });

for (const { name: version } of entries.filter((entry) => entry.isDirectory())) {
  describe(`the data of release ${version}`, () => {
    const directory = new URL(`${version}/`, FIXTURES_DIRECTORY);
    let fixture;
    let restoredDatabase;
    let server;

    before(async () => {
      fixture = JSON.parse(await readFile(new URL('phone.json', directory)));
      restoredDatabase = await restoreBackup(directory);
      server = await startTestServer({ databaseUrl: restoredDatabase.url });
      server.clock.set(Date.parse(fixture.savedAt) + 3_600_000);
      await migrateDatabase(server.database);
    });
    after(() => server.stop().then(restoredDatabase.drop));

    it('migrates to the schema of a new database', async (context) => {
      const { database, drop } = await createTestDatabase();
      context.after(drop);
      const message = `A migration of ${version} was edited. Add a new one, or run "npm run fixtures" if it is unreleased.`;
      assert.deepEqual(await readSchema(server.database), await readSchema(database), message);
    });

    it('keeps its passwords', async () => {
      const { status } = await server.api.post('/auth/sign-in', { email: fixture.email, password: PASSWORD });
      assert.equal(status, 200);
    });

    it('opens on a phone that is offline, with its queue and draft', async (context) => {
      const { app, state } = await startPhone(context, server, fixture);
      const { id: customerId, balance } = app.view.get('customers', fixture.expected.customerId);
      const { pendingCount, failedCount } = state.sync;
      const draft = await app.client.drafts.load('fixture');
      assert.deepEqual({ customerId, balance, pendingCount, failedCount, draft }, fixture.expected);
    });

    it('posts each document of the phone’s queue once', async (context) => {
      const phone = await startPhone(context, server, fixture);
      await phone.app.client.retry(...phone.state.queueItems);
      await phone.goOnline();
      const { customers } = await readCheckedBooks(server.database, fixture.companyId);
      const { balance } = customers.find(({ id }) => id === fixture.expected.customerId);
      assert.deepEqual([balance, phone.state.sync.error, phone.state.queueItems], [fixture.expected.balance, null, []]);
    });
  });
}
