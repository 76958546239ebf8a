import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

function setUpConfirmedOrder(settings) {
  const company = new TestCompany(settings);
  const productId = company.addProduct({ stock: 20 });
  const order = company.buildOrder([company.buildLine(productId, 5)]);
  company.submit(company.repId, 'order.confirm', order);
  const withQuantity = (qty) => ({ ...order, lines: [{ ...order.lines[0], qty }] });
  return { company, productId, order, withQuantity, cancellation: { orderId: order.id, reason: 'Shop closed' } };
}

test('a FOC unit takes stock and adds nothing to the total', () => {
  const company = new TestCompany({ taxRate: 0.05 });
  const productId = company.addProduct({ stock: 10 });
  const invoiceId = company.sell(
    company.buildOrder([company.buildLine(productId, 3), company.buildLine(productId, 1, { foc: true })]),
  );
  assert.equal(company.records.get('invoices', invoiceId).total, 31.5);
  assert.equal(company.getStockLevel(productId).qty, 6);
});

for (const [currency, expectedTotal] of [
  ['JPY', 12],
  ['USD', 11.04],
  ['KWD', 11.032],
]) {
  test(`totals in ${currency} are rounded to its decimals`, () => {
    const company = new TestCompany({ currency, taxRate: 0.05 });
    company.sell(company.buildOrder([company.buildLine(company.addProduct({ price: 3.5022 }), 3)]));
    assert.equal(company.customer.balance, expectedTotal);
  });
}

test('an invoice is dated in the company time zone and due after the terms', () => {
  const company = new TestCompany({ timeZone: 'Pacific/Auckland' });
  company.submit(company.managerId, 'customer.save', { id: company.customerId, termsDays: 30 });
  company.push(
    company.repId,
    company.buildSale(company.buildOrderWithTotal(10), { createdAt: '2027-03-08T20:00:00Z' }),
  );
  const [{ date, dueDate }] = company.records.list('invoices');
  assert.deepEqual([date, dueDate], ['2027-03-09', '2027-04-08']);
});

test('an invoice of 0 is paid', () => {
  const company = new TestCompany();
  const invoiceId = company.sell(company.buildOrder([company.buildLine(company.addProduct(), 1, { foc: true })]));
  assert.equal(company.records.get('invoices', invoiceId).state, 'paid');
});

test('invoice numbers follow the configured prefix and first number', () => {
  const company = new TestCompany({ invoicePrefix: 'F/', firstInvoiceNumber: 900 });
  company.sell(company.buildOrderWithTotal(1));
  company.sell(company.buildOrderWithTotal(1));
  assert.deepEqual(
    company.records.list('invoices').map(({ number }) => number),
    ['F/000900', 'F/000901'],
  );
});

test('a draft takes no stock', () => {
  const company = new TestCompany();
  const productId = company.addProduct({ stock: 1 });
  const result = company.submit(company.repId, 'order.draft', company.buildOrder([company.buildLine(productId, 5)]));
  assert.equal(result.status, 'applied');
  assert.equal(company.getStockLevel(productId).qty, 1);
});

test('an edit reverses and reapplies the stock', () => {
  const { company, productId, withQuantity } = setUpConfirmedOrder();
  company.submit(company.repId, 'order.confirm', withQuantity(20));
  assert.equal(company.getStockLevel(productId).qty, 0);
});

test('a rep lowering a confirmed total is flagged', () => {
  const { company, withQuantity } = setUpConfirmedOrder();
  assert.deepEqual(company.submit(company.repId, 'order.confirm', withQuantity(4)).flags, ['reduced']);
});

test('an edit keeps the signed price and tax rate', () => {
  const { company, productId, order, withQuantity } = setUpConfirmedOrder({ taxRate: 0.05 });
  company.submit(company.managerId, 'product.save', { id: productId, price: 12 });
  company.submit(company.adminId, 'company.update', { taxRate: 0.1 });
  company.submit(company.repId, 'order.confirm', withQuantity(6));
  assert.equal(company.records.get('orders', order.id).total, 63);
});

test('delivery restores a signed line that the office removed', () => {
  const { company, productId, order } = setUpConfirmedOrder();
  company.submit(company.managerId, 'order.confirm', { ...order, lines: [company.buildLine(company.addProduct(), 1)] });
  company.submit(company.managerId, 'product.save', { id: productId, price: 12 });
  assert.equal(company.records.get('invoices', company.sell(order)).total, 50);
});

test('a rep cannot change the order of another rep', () => {
  const { company, withQuantity } = setUpConfirmedOrder();
  assert.equal(company.submit(company.otherRepId, 'order.confirm', withQuantity(6)).error.code, 'forbidden');
});

test('cancelling needs a code from a rep', () => {
  const { company, cancellation } = setUpConfirmedOrder();
  assert.equal(company.submit(company.repId, 'order.cancel', cancellation).error.code, 'approval_required');
});

test('cancelling releases the stock and the credit', () => {
  const { company, productId, order, cancellation } = setUpConfirmedOrder();
  const otpRequestId = company.addVerifiedOtpRequest({ action: 'orderCancel', targetId: order.id });
  company.submit(company.repId, 'order.cancel', { ...cancellation, otpRequestId });
  assert.equal(company.getStockLevel(productId).qty, 20);
  assert.equal(company.customer.uninvoicedTotal, 0);
});

test('an invoiced order cannot be cancelled', () => {
  const { company, order, cancellation } = setUpConfirmedOrder();
  company.sell(order);
  assert.equal(company.submit(company.managerId, 'order.cancel', cancellation).error.code, 'invalid_state');
});

test('an invoiced order cannot be edited', () => {
  const { company, order, withQuantity } = setUpConfirmedOrder();
  company.sell(order);
  assert.equal(company.submit(company.repId, 'order.confirm', withQuantity(6)).error.code, 'invalid_state');
});
