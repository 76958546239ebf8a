import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { systemClock } from '@roadtill/server';
import { issueCode } from '../../server/test/otpSteps.js';
import { setPassword } from '../support/passwords.js';
import { Phone } from '../support/Phone.js';
import { readCheckedBooks } from '../support/readCheckedBooks.js';
import { waitUntil } from '../support/waitUntil.js';
import { Cluster } from './Cluster.js';

const PHONE_COUNT = 4;
const SALE_INTERVAL_MS = 100;
const MAX_SALES_PER_PHONE = 1000;
const MAX_SYNC_ATTEMPTS = 20;

const cluster = new Cluster();

async function startPhone(context, company, getServerUrl) {
  const phone = new Phone({ clock: systemClock, getServerUrl });
  context.after(() => phone.device.shutDown());
  const { user } = await company.addUser('rep', { signatureUrl: null });
  await setPassword(company, user);
  await phone.setUp(user);
  return phone;
}

function createRoundRobin() {
  let connectionCount = 0;
  return () => cluster.servers[connectionCount++ % cluster.servers.length].url;
}

async function drainQueue(phone) {
  for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) {
    await phone.sync();
    if (!phone.state.sync.error) break;
  }
  assert.deepEqual([phone.state.sync.error, phone.state.queueItems], [null, []]);
}

/**
 * Has phones sell 30.00 and take 12.50 repeatedly through both servers while `causeFault(company)` runs. Then asserts
 * that each of those documents posted once, with gapless numbers, and that every phone shows the server's balance.
 */
async function checkTradeDuring(context, causeFault) {
  const company = await cluster.createCompany();
  const { customerId } = company;
  const productId = await company.addProduct({ stock: 100_000 });
  const phones = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => startPhone(context, company, createRoundRobin())),
  );
  const savedIds = new Set();
  let isTrading = true;
  async function trade(phone) {
    for (let saleCount = 0; isTrading && saleCount < MAX_SALES_PER_PHONE; saleCount += 1) {
      await setTimeout(SALE_INTERVAL_MS);
      savedIds.add((await phone.sell({ customerId, productId, qty: 3 })).invoiceId);
      savedIds.add(await phone.takePayment({ customerId, amount: 12.5 }));
    }
  }
  await Promise.all([...phones.map(trade), causeFault(company).finally(() => (isTrading = false))]);
  for (const { isRunning, exitOutput } of cluster.servers) assert.ok(isRunning, exitOutput);
  await Promise.all(phones.map(drainQueue));

  const { invoices, payments } = await readCheckedBooks(cluster.database, company.id);
  assert.deepEqual(new Set([...invoices, ...payments].map(({ id }) => id)), savedIds);
  for (const phone of phones) {
    await drainQueue(phone);
    assert.equal(phone.app.view.get('customers', customerId).balance, invoices.length * 17.5);
  }
  assert.equal(cluster.countResponses(500), 0);
}

describe('two server processes on one database', { timeout: 180_000 }, () => {
  before(() => cluster.start());
  after(() => cluster.stop());

  it('lose and double nothing when one is killed during a push', (context) =>
    checkTradeDuring(context, async () => {
      await cluster.interruptPush((server) => server.kill());
      await cluster.servers.find(({ isRunning }) => !isRunning).start();
    }));

  it('lose and double nothing when their database connections are cut', async (context) => {
    await checkTradeDuring(context, async () => {
      await cluster.interruptPush(() => cluster.cutConnections());
      for (let delayMs = 10; delayMs <= 200; delayMs += 10)
        await setTimeout(delayMs).then(() => cluster.cutConnections());
    });
    assert.ok(cluster.countResponses(503) > 0);
  });

  it('keep trading and issuing codes while the mail server is down', (context) =>
    checkTradeDuring(context, async (company) => {
      assert.equal((await issueCode(company)).isMailed, true);
      await cluster.stopSmtpServer();
      const reset = await company.rep.post('/auth/forgot-password', { email: company.rep.user.email });
      const { id, code, isMailed } = await issueCode(company);
      const verification = await company.rep.post('/otp/verify', { id, code });
      assert.deepEqual([reset.status, isMailed, verification.body.request.state], [200, false, 'used']);
    }));

  it('nudge a phone on one after a sale on the other', async (context) => {
    const company = await cluster.createCompany();
    const productId = await company.addProduct();
    const phone = await startPhone(context, company, () => cluster.servers[1].url);
    // The first sale could arrive with the socket's greeting. The next sync by timer is a minute away.
    for (const qty of [1, 2, 3]) {
      const { invoiceId } = await company.sell(productId, qty);
      await waitUntil(() => phone.app.view.get('invoices', invoiceId));
    }
    assert.equal(phone.app.view.get('customers', company.customerId).balance, 60);
  });

  it('stop cleanly when a service manager sends SIGTERM to npm', async () => {
    const [{ subprocess, logEntries }] = cluster.servers;
    subprocess.kill('SIGTERM');
    await waitUntil(() => logEntries.some(({ msg }) => msg === 'Server stopping'));
    assert.equal((await subprocess).exitCode, 0);
  });
});
