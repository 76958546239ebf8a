import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

const listStatuses = (results) => results.map(({ status, error }) => error?.code ?? status);

test('a repeated operation gives its first result and changes nothing', () => {
  const company = new TestCompany();
  const sale = company.buildSale(company.buildOrderWithTotal(10));
  assert.deepEqual(company.push(company.repId, sale), company.push(company.repId, sale));
  assert.equal(company.customer.balance, 10);
});

test('a sale repeated under new operation ids posts once', () => {
  const company = new TestCompany();
  const sale = company.buildSale(company.buildOrderWithTotal(10));
  company.push(company.repId, sale);
  const results = company.push(
    company.repId,
    sale.map((operation) => ({ ...operation, id: randomUUID() })),
  );
  assert.deepEqual(
    results.map(({ number }) => number),
    ['SO-000001', 'INV-000001'],
  );
  assert.equal(company.customer.balance, 10);
});

test('a payment id reused with different content fails', () => {
  const company = new TestCompany();
  const payment = company.buildPayment(10);
  company.submit(company.repId, 'payment.record', payment);
  assert.equal(company.submit(company.repId, 'payment.record', { ...payment, amount: 11 }).error.code, 'duplicate');
});

test('an operation id reused for another document fails', () => {
  const company = new TestCompany();
  const { id } = company.submit(company.repId, 'payment.record', company.buildPayment(10));
  assert.equal(
    company.submit(company.repId, 'payment.record', company.buildPayment(20), { id }).error.code,
    'id_reused',
  );
});

test('a failed operation leaves no gap in the numbers', () => {
  const company = new TestCompany();
  company.submit(company.managerId, 'customer.save', { id: company.customerId, creditLimit: 50 });
  company.submit(company.repId, 'order.confirm', company.buildOrderWithTotal(51));
  assert.equal(company.submit(company.repId, 'order.confirm', company.buildOrderWithTotal(1)).number, 'SO-000001');
});

test('a refused customer holds up only its own sale', () => {
  const company = new TestCompany();
  const customerId = randomUUID();
  const results = company.push(company.repId, [
    company.buildOperation('customer.save', { id: customerId, code: company.customer.code.toUpperCase(), name: 'New' }),
    ...company.buildSale({ ...company.buildOrderWithTotal(10), customerId }),
    ...company.buildSale(company.buildOrderWithTotal(10)),
  ]);
  assert.deepEqual(listStatuses(results), [
    'code_taken',
    'dependency_failed',
    'dependency_failed',
    'applied',
    'applied',
  ]);
});

test('a refused edit holds up the invoice but not the payment for it', () => {
  const company = new TestCompany();
  const order = company.buildOrderWithTotal(10);
  company.submit(company.repId, 'order.confirm', order);
  const sale = company.buildSale({ ...order, lines: [] });
  const payment = company.buildPayment(10, { allocations: [{ invoiceId: sale[1].payload.id, amount: 10 }] });
  const results = company.push(company.repId, [...sale, company.buildOperation('payment.record', payment)]);
  assert.deepEqual(listStatuses(results), ['invalid', 'dependency_failed', 'applied']);
});

test('malformed operations fail alone', () => {
  const company = new TestCompany();
  const valid = company.buildOperation('payment.record', company.buildPayment(10));
  const results = company.push(company.repId, [null, { ...valid, type: 'unknown' }, { ...valid, payload: 7 }, valid]);
  assert.deepEqual(listStatuses(results), ['invalid', 'unknown_type', 'invalid', 'applied']);
});
