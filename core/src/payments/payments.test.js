import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

function setUpInvoices(totals) {
  const company = new TestCompany();
  const invoiceIds = totals.map((total) => company.sell(company.buildOrderWithTotal(total)));
  const listResiduals = () => invoiceIds.map((id) => company.records.get('invoices', id).residual);
  const recordPayment = (amount, fields, envelope) =>
    company.submit(company.repId, 'payment.record', company.buildPayment(amount, fields), envelope);
  const reversePayment = (paymentId, id = randomUUID()) =>
    company.submit(company.managerId, 'payment.reverse', { id, paymentId, reason: 'Cheque bounced' });
  return { company, invoiceIds, listResiduals, recordPayment, reversePayment };
}

test('a payment settles the oldest invoice first', () => {
  const { company, listResiduals, recordPayment } = setUpInvoices([100, 80]);
  recordPayment(130);
  assert.deepEqual(listResiduals(), [0, 50]);
  assert.deepEqual(
    company.records.list('invoices').map(({ state }) => state),
    ['paid', 'partial'],
  );
});

test('the unallocated remainder stays on account', () => {
  const { company, recordPayment } = setUpInvoices([100]);
  recordPayment(130);
  assert.deepEqual([company.customer.balance, company.customer.credit], [-30, 30]);
});

test('an amount with more decimals than the currency fails', () => {
  assert.equal(setUpInvoices([]).recordPayment(1.005).error.code, 'invalid');
});

test('allocations above the amount fail', () => {
  const { invoiceIds, recordPayment } = setUpInvoices([100]);
  assert.equal(recordPayment(10, { allocations: [{ invoiceId: invoiceIds[0], amount: 20 }] }).status, 'failed');
});

test('repeated allocations to one invoice are checked together', () => {
  const { invoiceIds, recordPayment } = setUpInvoices([100]);
  const allocation = { invoiceId: invoiceIds[0], amount: 60 };
  assert.equal(recordPayment(120, { allocations: [allocation, allocation] }).error.code, 'invalid_allocation');
});

test('an allocation to an invoice that was paid unseen is flagged and kept on account', () => {
  const { company, invoiceIds, recordPayment } = setUpInvoices([100]);
  const seenAt = company.timestamp;
  recordPayment(40);
  const result = recordPayment(100, { allocations: [{ invoiceId: invoiceIds[0], amount: 100 }] }, { seenAt });
  assert.deepEqual(result.flags, ['allocation']);
  assert.equal(company.customer.credit, 40);
});

test('an allocation waits on account until its invoice arrives', () => {
  const { company, recordPayment } = setUpInvoices([]);
  company.submit(company.managerId, 'customer.save', { id: company.customerId, creditLimit: 0 });
  const sale = company.buildSale(company.buildOrderWithTotal(45));
  const invoiceId = sale[1].payload.id;
  recordPayment(45, { allocations: [{ invoiceId, amount: 45 }] });
  company.push(company.repId, sale);
  assert.equal(company.records.get('invoices', invoiceId).state, 'paid');
  assert.equal(company.customer.credit, 0);
});

test('credit on account settles an invoice only when someone applies it', () => {
  const { company, recordPayment } = setUpInvoices([]);
  recordPayment(30);
  const invoiceId = company.sell(company.buildOrderWithTotal(100));
  assert.equal(company.records.get('invoices', invoiceId).residual, 100);
  company.submit(company.repId, 'credit.apply', { customerId: company.customerId });
  assert.equal(company.records.get('invoices', invoiceId).residual, 70);
});

test('a reversal sent twice reopens the invoices once', () => {
  const { company, listResiduals, recordPayment, reversePayment } = setUpInvoices([100, 80]);
  const [paymentId, reversalId] = [randomUUID(), randomUUID()];
  recordPayment(130, { id: paymentId });
  reversePayment(paymentId, reversalId);
  assert.equal(reversePayment(paymentId, reversalId).number, 'REV-000001');
  assert.deepEqual(listResiduals(), [100, 80]);
  assert.equal(company.customer.balance, 180);
});

test('a second reversal of one payment fails', () => {
  const { recordPayment, reversePayment } = setUpInvoices([100]);
  const paymentId = randomUUID();
  recordPayment(100, { id: paymentId });
  reversePayment(paymentId);
  assert.equal(reversePayment(paymentId).error.code, 'invalid_state');
});

test('a reversal does not reopen an invoice for goods that came back', () => {
  const { company, invoiceIds, listResiduals, recordPayment, reversePayment } = setUpInvoices([100]);
  const paymentId = randomUUID();
  recordPayment(100, { id: paymentId });
  const orderLineId = company.records.list('orders')[0].lines[0].id;
  company.submit(company.repId, 'return.record', company.buildReturn(invoiceIds[0], [{ orderLineId, qty: 1 }]));
  reversePayment(paymentId);
  assert.deepEqual(listResiduals(), [0]);
  assert.deepEqual([company.customer.balance, company.customer.credit], [0, 0]);
});
