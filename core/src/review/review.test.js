import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

function setUpFailedSale() {
  const company = new TestCompany();
  const sale = company.buildSale(company.buildOrderWithTotal(40));
  company.submit(company.adminId, 'user.update', { id: company.repId, warehouseIds: [] });
  company.push(company.repId, sale);
  const listItemStates = () => company.records.list('reviewItems').map(({ state }) => state);
  return { company, sale, item: company.records.list('reviewItems')[0], listItemStates };
}

test('a stock conflict notifies every Manager and Admin', () => {
  const company = new TestCompany();
  company.sell(company.buildOrder([company.buildLine(company.addProduct({ stock: 1 }), 2)]));
  assert.deepEqual(
    company.records.list('notifications').map(({ userId }) => userId),
    [company.adminId, company.managerId],
  );
});

test('a failed sale is one item with its cause, however often it is retried', () => {
  const { company, sale } = setUpFailedSale();
  company.push(company.repId, sale);
  const items = company.records.list('reviewItems');
  assert.equal(items.length, 1);
  assert.match(items[0].message, /Van 1/);
});

test('a successful retry closes the item', () => {
  const { company, sale, listItemStates } = setUpFailedSale();
  company.submit(company.adminId, 'user.update', { id: company.repId, warehouseIds: [company.warehouseId] });
  company.push(company.repId, sale);
  assert.deepEqual(listItemStates(), ['corrected']);
});

test('a sale posted anyway is not doubled by a retry', () => {
  const { company, sale, item } = setUpFailedSale();
  company.submit(company.managerId, 'review.post', { id: item.id });
  assert.equal(company.push(company.repId, sale)[1].number, 'INV-000001');
  assert.equal(company.customer.balance, 40);
});

test('a dismissed item is not reopened by a retry that fails again', () => {
  const { company, sale, item, listItemStates } = setUpFailedSale();
  company.submit(company.managerId, 'review.dismiss', { id: item.id, reason: 'Never delivered' });
  company.push(company.repId, sale);
  assert.deepEqual(listItemStates(), ['dismissed']);
});

for (const [description, firstIndex] of [
  ['a delivery', 0],
  ['an invoice alone', 1],
]) {
  test(`${description} of an order that the office cancelled can be posted anyway`, () => {
    const company = new TestCompany();
    const productId = company.addProduct({ stock: 10 });
    const order = company.buildOrder([company.buildLine(productId, 4)]);
    company.submit(company.repId, 'order.confirm', order);
    company.submit(company.managerId, 'order.cancel', { orderId: order.id, reason: 'Customer called' });
    company.push(company.repId, company.buildSale(order).slice(firstIndex));
    company.submit(company.managerId, 'review.post', { id: company.records.list('reviewItems')[0].id });
    const { balance, uninvoicedTotal } = company.customer;
    assert.deepEqual([balance, uninvoicedTotal, company.getStockLevel(productId).qty], [40, 0, 6]);
  });
}

test('returning more than was sold cannot be posted anyway', () => {
  const company = new TestCompany();
  const order = company.buildOrderWithTotal(10);
  company.submit(
    company.repId,
    'return.record',
    company.buildReturn(company.sell(order), [{ orderLineId: order.lines[0].id, qty: 2 }]),
  );
  const result = company.submit(company.managerId, 'review.post', { id: company.records.list('reviewItems')[0].id });
  assert.equal(result.error.code, 'return_exceeds_sale');
});

/** A held order of 1 unit fails, and so does its later delivery with 3. */
function setUpTwoFailedVersions() {
  const company = new TestCompany();
  const order = company.buildOrderWithTotal(10);
  const olderConfirm = company.buildOperation('order.confirm', order);
  const delivery = company.buildSale({ ...order, lines: [{ ...order.lines[0], qty: 3 }] });
  const assignWarehouses = (warehouseIds) =>
    company.submit(company.adminId, 'user.update', { id: company.repId, warehouseIds });
  assignWarehouses([]);
  company.push(company.repId, [olderConfirm, ...delivery]);
  return { company, olderConfirm, delivery, assignWarehouses };
}

for (const isAssigned of [false, true]) {
  test(`an older confirm that ${isAssigned ? 'applies' : 'fails'} late does not change what is posted anyway`, () => {
    const { company, olderConfirm, assignWarehouses } = setUpTwoFailedVersions();
    assignWarehouses(isAssigned ? [company.warehouseId] : []);
    company.push(company.repId, [olderConfirm]);
    company.submit(company.managerId, 'review.post', { id: company.records.list('reviewItems')[0].id });
    assert.equal(company.records.list('invoices')[0].total, 30);
  });
}

test('a failed confirm that is sent again does not undo a newer one', () => {
  const { company, olderConfirm, delivery, assignWarehouses } = setUpTwoFailedVersions();
  assignWarehouses([company.warehouseId]);
  company.push(company.repId, [delivery[0]]);
  assert.equal(company.push(company.repId, [olderConfirm])[0].error?.code, 'superseded');
  assert.equal(company.records.list('orders')[0].total, 30);
});
