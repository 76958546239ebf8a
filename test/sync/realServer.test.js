import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { selectStoredRecords } from '@roadtill/server';
import { startTestServer } from '@roadtill/server/test';
import WebSocket from 'ws';
import { PASSWORD, setUpCompany } from '../simulation/setUpCompany.js';
import { TestDevice } from '../support/TestDevice.js';

it('a phone brings back the payments that a restored pg_dump backup lacks', async (context) => {
  const server = await startTestServer();
  const device = new TestDevice({ ...server, fetch, createWebSocket: (url) => new WebSocket(url) });
  context.after(() => device.shutDown().then(server.stop));
  const rep = (await setUpCompany(server, { currency: 'USD', timeZone: 'UTC' })).at(-1);
  const app = await device.launch();
  await app.client.signIn({ email: rep.email, password: PASSWORD });
  await app.client.syncNow();

  const [{ id: customerId }] = app.view.list('customers');
  async function recordPayment(amount) {
    const payload = { id: randomUUID(), customerId, journalId: rep.journalIds[0], amount };
    await app.client.commit([{ type: 'payment.record', payload }]);
    await app.client.syncNow();
  }

  await recordPayment(1);
  const backup = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  await recordPayment(2);
  execFileSync('pg_restore', ['--clean', '--single-transaction', '--dbname', server.databaseUrl], { input: backup });
  await recordPayment(4);

  const query = { companyId: rep.companyId, collection: 'payments', orderBy: 'number' };
  const payments = await selectStoredRecords(server.database, query);
  assert.deepEqual(
    payments.map(({ amount }) => amount),
    [1, 2, 4],
  );
  assert.equal(app.view.get('customers', customerId).balance, -7);
});
