// Writes the database dump and the phone's storage that later releases must open. See "Upgrading" in docs/server.md.
import assert from 'node:assert/strict';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { ApiScenario } from '../support/api/ApiScenario.js';
import { applyEveryOperation } from '../support/api/operationRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';
import { createBackup } from '../support/backups.js';
import { setPassword } from '../support/passwords.js';
import { Phone } from '../support/Phone.js';

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const outputDirectory = new URL(`../fixtures/${version}/`, import.meta.url);

async function addFailedPayment(phone, company, customerId) {
  const assignJournals = (journalIds) => company.apply('user.update', { id: phone.user.id, journalIds });
  await phone.goOffline();
  await phone.takePayment({ customerId, amount: 4 });
  await assignJournals([]);
  await phone.goOnline();
  await assignJournals([company.journalId]);
  await phone.sync();
}

async function addPaymentWithLostReply(phone, customerId) {
  const { server } = phone.device;
  const { fetch: sendRequest } = server;
  server.fetch = (url, init) => sendRequest(url, init).then(() => Promise.reject(new TypeError('Reply lost')));
  await phone.takePayment({ customerId, amount: 12.5 });
  await phone.sync();
  await phone.goOffline();
}

/** Leaves an archived sale of 50.00, two unsettled payments, and an unsent sale, return, customer and draft. */
async function fillQueue(phone, scenario) {
  const { company, productId } = scenario;
  const customerId = await company.addCustomer({ code: 'C-1', name: 'Olive Tree Café' });
  await phone.sync();
  const sale = await phone.sell({ customerId, productId, qty: 5 });
  await phone.sync();
  await company.advanceDays(2);
  await phone.sync();
  await addFailedPayment(phone, company, customerId);
  await addPaymentWithLostReply(phone, customerId);
  await phone.sell({ customerId, productId, qty: 3 });
  await phone.save('return.record', company.buildReturn(sale, 1));
  await phone.save('customer.save', { code: 'C-2', name: 'New Shop' });
  const draft = { customerId, note: 'Half typed' };
  await phone.app.client.drafts.save('fixture', draft);
  const expected = { customerId, balance: 53.5, pendingCount: 4, failedCount: 1, draft };
  assert.equal(phone.app.view.get('customers', customerId).balance, expected.balance);
  return expected;
}

const server = await startScenarioServer();
const phone = new Phone({ clock: server.clock, getServerUrl: () => server.url });
try {
  const scenario = await ApiScenario.create(server);
  const { user } = scenario.rep;
  await applyEveryOperation(scenario);
  await scenario.addCodeRequest(scenario.rep);
  await setPassword(scenario.company, user);
  await phone.setUp(user);
  const expected = await fillQueue(phone, scenario);
  await phone.device.shutDown();

  const [storage, secrets] = [phone.device.storage, phone.device.secrets].map(({ values }) =>
    Object.fromEntries(values),
  );
  const fixture = {
    savedAt: server.clock.now(),
    companyId: user.companyId,
    email: user.email,
    expected,
    storage,
    secrets,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(new URL('phone.json', outputDirectory), `${JSON.stringify(fixture, null, 2)}\n`);
  await createBackup(server.databaseUrl, outputDirectory);
  console.log(`Wrote test/fixtures/${version}/`);
} finally {
  await phone.device.shutDown();
  await server.stop();
}
