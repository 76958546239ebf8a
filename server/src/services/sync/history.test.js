import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { addDaysToDate, getDateInZone } from '@roadtill/core';
import { buildOperation, CompanyFixture, startTestServer } from '../../../test/index.js';
import { MAX_HISTORY_DOCUMENTS } from './history.js';

let server;
let company;
let productId;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
  productId = await company.addProduct();
});

const listIds = (records) => records.map(({ id }) => id).sort();
const fetchHistory = (customerIds) => company.otherRep.post('/sync/history', { customerIds });

test('the balance brought forward sums every kind of document older than 400 days', async () => {
  const sale = await company.sell(productId, 10);
  await company.apply('return.record', company.buildReturn(sale, 2));
  await company.apply('payment.record', company.buildPayment(30.1));
  const paymentId = await company.apply('payment.record', company.buildPayment(7));
  await company.apply('payment.reverse', { id: randomUUID(), paymentId, reason: 'Bounced cheque' });
  await company.advanceDays(402);
  await company.sell(productId, 1);
  const { body } = await fetchHistory([company.customerId]);
  const from = addDaysToDate(getDateInZone(server.clock.now(), 'UTC'), -400);
  assert.deepEqual(body.histories, [{ customerId: company.customerId, from, broughtForward: 49.9 }]);
});

test('history holds recent documents and older open invoices with their orders', async () => {
  await company.sell(productId, 1);
  await company.apply('payment.record', company.buildPayment(10));
  const openSale = await company.sell(productId, 2);
  await company.advanceDays(402);
  const recentSale = await company.sell(productId, 3);
  const paymentId = await company.apply('payment.record', company.buildPayment(1));
  await company.sell(productId, 1, { customerId: await company.addCustomer() });
  const { changes, timestamp } = (await fetchHistory([company.customerId])).body;
  assert.deepEqual(listIds(changes.invoices), [openSale.invoiceId, recentSale.invoiceId].sort());
  assert.deepEqual(listIds(changes.orders), [openSale.orderId, recentSale.orderId].sort());
  assert.deepEqual(listIds(changes.payments), [paymentId]);
  assert.equal(timestamp, (await company.rep.pullAll()).timestamp);
});

test('history holds an older invoice that was settled recently', async () => {
  const { invoiceId } = await company.sell(productId, 1);
  await company.advanceDays(402);
  await company.apply('payment.record', company.buildPayment(10));
  assert.deepEqual(listIds((await fetchHistory([company.customerId])).body.changes.invoices), [invoiceId]);
});

test('a reply that would be too large answers a prefix of whole customers', async () => {
  const buildPayment = () =>
    buildOperation('payment.record', company.buildPayment(1), { createdAt: server.clock.now().toISOString() });
  for (let count = 0; count < MAX_HISTORY_DOCUMENTS; count += 1000)
    await company.rep.push(Array.from({ length: 1000 }, buildPayment));
  await company.rep.push([buildPayment()]);
  const { body } = await fetchHistory([company.customerId, await company.addCustomer()]);
  assert.deepEqual(
    body.histories.map(({ customerId }) => customerId),
    [company.customerId],
  );
  assert.equal(body.changes.payments.length, MAX_HISTORY_DOCUMENTS + 1);
});

test('a request can name 200 customers but not 201', async () => {
  const customerIds = Array.from({ length: 201 }, () => randomUUID());
  assert.equal((await fetchHistory(customerIds.slice(1))).body.histories.length, 200);
  assert.match((await fetchHistory(customerIds)).body.error.message, /At most 200 customers/);
});
