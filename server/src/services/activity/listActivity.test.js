import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { buildOperation, CompanyFixture, startTestServer } from '../../../test/index.js';
import { issueCode } from '../../../test/otpSteps.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const fetchPage = async (params) => (await company.admin.get('/activity', params)).body;

async function fetchNewestText(params) {
  const [{ title, details }] = (await fetchPage(params)).entries;
  return [title, ...details];
}

test('a settings change is put into words in the reader’s locale', async () => {
  await company.apply('company.update', { taxRate: 0.075, geofenceEnabled: true, otpActions: [] });
  assert.deepEqual(await fetchNewestText({ locale: 'nl-NL' }), [
    'Changed the settings',
    'Tax rate: 7,5%',
    'Geofence: on',
    'Code needed to: none',
  ]);
});

test('a change to a user names the user and the assignments', async () => {
  await company.apply('user.update', { id: company.rep.user.id, role: 'manager', warehouseIds: [company.warehouseId] });
  assert.deepEqual(await fetchNewestText(), ['Edited the user rep', 'Role: Manager', 'Warehouses: Van 1']);
});

test('an edit lists only the fields that it changed', async () => {
  await company.apply('customer.save', { id: company.customerId, creditLimit: 750 });
  assert.deepEqual(await fetchNewestText(), ['Saved the customer Corner Pantry', 'Credit limit: $750.00']);
});

test('a document shows its author, number, customer and amount', async () => {
  await company.rep.submit('payment.record', company.buildPayment(47.5));
  const [{ userId, title, details, amount }] = (await fetchPage()).entries;
  assert.deepEqual(
    [userId, title, details, amount],
    [company.rep.user.id, 'Payment PAY-000001', ['Corner Pantry'], 47.5],
  );
});

test('a return shows the posted total, to the cent', async () => {
  const productId = await company.addProduct({ price: 3.3333 });
  const lines = [company.buildLine(productId, 3, { unitPrice: 3.3333 })];
  const sale = await company.sell(productId, 3, { lines });
  await company.rep.submit('return.record', company.buildReturn(sale, 1));
  await company.rep.submit('return.record', company.buildReturn(sale, 1));
  const [second, first] = (await fetchPage()).entries;
  assert.deepEqual([first.amount, second.amount], [3.33, 3.34]);
});

test('a category leaves out the others', async () => {
  await issueCode(company);
  await company.addProduct();
  assert.deepEqual(await fetchNewestText({ category: 'approvals' }), [
    'Issued rep a code to sell over the credit limit to Corner Pantry, $100.00',
  ]);
});

test('pages that split one commit hold every entry of this company exactly once', async () => {
  const createdAt = new Date().toISOString();
  await company.rep.push(
    Array.from({ length: 120 }, () => buildOperation('payment.record', company.buildPayment(1), { createdAt })),
  );
  const pages = [await fetchPage()];
  while (pages.at(-1).nextPage) pages.push(await fetchPage({ page: pages.at(-1).nextPage }));
  const listIds = (records) => records.map(({ id }) => id).sort();
  assert.deepEqual(listIds(pages.flatMap(({ entries }) => entries)), listIds(await company.listRecords('operations')));
});

test('only an Admin reads the log', async () => {
  assert.equal((await company.manager.get('/activity')).status, 403);
});

test('a malformed parameter is refused', async () => {
  for (const name of ['category', 'page', 'locale']) {
    assert.equal((await company.admin.get('/activity', { [name]: "';--" })).body.error.details.field, name);
  }
});
