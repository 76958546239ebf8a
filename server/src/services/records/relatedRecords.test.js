import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';

let server;
let company;
let sale;
let paymentId;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
  const productId = await company.addProduct();
  sale = await company.sell(productId, 5);
  paymentId = await company.apply('payment.record', company.buildPayment(20));
  // Unrelated documents of the same customer.
  const otherSale = await company.sell(productId, 5);
  await company.apply('return.record', company.buildReturn(otherSale, 1));
  await company.apply('payment.record', company.buildPayment(1, { allocations: [] }));
});

async function fetchIds(collection, id) {
  const { body } = await company.otherRep.get(`/records/${collection}/${id}`);
  const entries = Object.entries(body.changes).map(([name, records]) => [name, records.map((record) => record.id)]);
  return Object.fromEntries(entries);
}

test('an order comes with its invoice', async () => {
  assert.deepEqual(await fetchIds('orders', sale.orderId), { orders: [sale.orderId], invoices: [sale.invoiceId] });
});

test('an invoice comes with its order, credit notes and payments', async () => {
  const creditNoteId = await company.apply('return.record', company.buildReturn(sale, 1));
  assert.deepEqual(await fetchIds('invoices', sale.invoiceId), {
    invoices: [sale.invoiceId],
    orders: [sale.orderId],
    creditNotes: [creditNoteId],
    payments: [paymentId],
  });
});

test('a credit note comes with its invoice and order', async () => {
  const creditNoteId = await company.apply('return.record', company.buildReturn(sale, 1));
  assert.deepEqual(await fetchIds('creditNotes', creditNoteId), {
    creditNotes: [creditNoteId],
    invoices: [sale.invoiceId],
    orders: [sale.orderId],
  });
});

test('a payment comes with its invoices and reversal', async () => {
  const reversalId = await company.apply('payment.reverse', { id: randomUUID(), paymentId, reason: 'Bounced cheque' });
  assert.deepEqual(await fetchIds('payments', paymentId), {
    payments: [paymentId],
    invoices: [sale.invoiceId],
    paymentReversals: [reversalId],
  });
});

test('a record that the user may not see is not found', async () => {
  const warehouseId = await company.addWarehouse();
  const path = `/records/stockLevels/${warehouseId}:${await company.addProduct({ warehouseId })}`;
  assert.equal((await company.manager.get(path)).status, 200);
  assert.equal((await company.rep.get(path)).status, 404);
});

test('a record of another company is not found', async () => {
  const otherCompany = await CompanyFixture.create(server);
  assert.equal((await otherCompany.admin.get(`/records/orders/${sale.orderId}`)).status, 404);
});

test('a server-only collection and a malformed id are not found', async () => {
  assert.equal((await company.admin.get('/records/counters/invoice')).status, 404);
  assert.equal((await company.admin.get('/records/orders/SO-000001')).status, 404);
});
