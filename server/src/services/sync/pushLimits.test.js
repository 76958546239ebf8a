import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { LIMITS } from '@roadtill/core';
import { buildOperation, CompanyFixture, startTestServer } from '../../../test/index.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const buildPayments = (count) =>
  Array.from({ length: count }, () => buildOperation('payment.record', company.buildPayment(0.1)));
const getBalance = async () => (await company.getRecord('customers', company.customerId)).balance;

function pushBodyOfSize(byteCount) {
  const body = JSON.stringify({ deviceId: 'test', operations: buildPayments(1) }).padEnd(byteCount);
  return company.rep.request('/sync/push', { method: 'POST', body });
}

async function confirmOrderWithLines(lineCount) {
  const productId = await company.addProduct({ stock: lineCount });
  const lines = Array.from({ length: lineCount }, () => company.buildLine(productId, 1));
  return company.rep.submit('order.confirm', company.buildOrder(lines));
}

test('a push of 1,000 operations is applied', async () => {
  await company.rep.push(buildPayments(LIMITS.pushOperations));
  assert.equal(await getBalance(), -100);
});

test('a push of 1,001 operations is refused whole', async () => {
  const operations = buildPayments(LIMITS.pushOperations + 1);
  const { status, body } = await company.rep.post('/sync/push', { deviceId: 'test', operations });
  assert.deepEqual([status, body.error.message], [413, 'A push can have at most 1,000 operations.']);
  assert.equal(await getBalance(), 0);
});

test('a push of exactly 8 MB is applied', async () => {
  await pushBodyOfSize(LIMITS.pushBytes);
  assert.equal(await getBalance(), -0.1);
});

test('a push one byte over 8 MB is refused', async () => {
  const { status, body } = await pushBodyOfSize(LIMITS.pushBytes + 1);
  assert.deepEqual([status, body.error.message], [413, 'This request can be at most 8 MB.']);
});

test('an order of 2,000 lines is applied', async () => {
  assert.equal((await confirmOrderWithLines(LIMITS.documentLines)).status, 'applied');
});

test('an order of 2,001 lines fails', async () => {
  assert.match((await confirmOrderWithLines(LIMITS.documentLines + 1)).error.message, /At most 2,000 lines/);
});

test('the largest amount is stored to the cent', async () => {
  await company.rep.submit('payment.record', company.buildPayment(999_999_999_999.99));
  assert.equal(await getBalance(), -999_999_999_999.99);
});

test('an amount of 10^12 fails', async () => {
  const { error } = await company.rep.submit('payment.record', company.buildPayment(LIMITS.amount));
  assert.match(error.message, /below 1,000,000,000,000/);
});
