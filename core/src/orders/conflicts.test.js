import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

const confirmOrder = (company, order, seenAt) => company.submit(company.repId, 'order.confirm', order, { seenAt });

function setUpCreditLimit(settings) {
  const company = new TestCompany(settings);
  company.submit(company.managerId, 'customer.save', { id: company.customerId, creditLimit: 500 });
  company.sell(company.buildOrderWithTotal(300));
  return company;
}

function setUpGeofence() {
  const company = new TestCompany({ geofenceEnabled: true });
  company.submit(company.managerId, 'customer.save', { id: company.customerId, lat: 50, lng: 0 });
  return company;
}

test('a device refuses paid and FOC lines that together exceed the stock', () => {
  const company = new TestCompany();
  const productId = company.addProduct({ stock: 10 });
  const order = company.buildOrder([company.buildLine(productId, 10), company.buildLine(productId, 1, { foc: true })]);
  assert.throws(() => company.previewOnDevice(company.repId, 'order.confirm', order), { code: 'insufficient_stock' });
});

test('the server keeps and flags a sale that exceeds the stock', () => {
  const company = new TestCompany();
  const productId = company.addProduct({ stock: 2 });
  assert.deepEqual(confirmOrder(company, company.buildOrder([company.buildLine(productId, 3)])).flags, ['stock']);
  assert.equal(company.getStockLevel(productId).qty, -1);
});

for (const change of [{ price: 11 }, { taxable: false }, { active: false }]) {
  test(`an unseen product change ${JSON.stringify(change)} is flagged`, () => {
    const company = new TestCompany();
    const order = company.buildOrderWithTotal(10);
    const seenAt = company.timestamp;
    company.submit(company.managerId, 'product.save', { id: order.lines[0].productId, ...change });
    assert.deepEqual(confirmOrder(company, order, seenAt).flags, ['price']);
  });

  test(`a seen product change ${JSON.stringify(change)} fails the sale`, () => {
    const company = new TestCompany();
    const order = company.buildOrderWithTotal(10);
    company.submit(company.managerId, 'product.save', { id: order.lines[0].productId, ...change });
    assert.equal(confirmOrder(company, order, company.timestamp).status, 'failed');
  });
}

test('a price that was never in force fails although the price changed unseen', () => {
  const company = new TestCompany();
  const productId = company.addProduct({ price: 10 });
  const seenAt = company.timestamp;
  company.submit(company.managerId, 'product.save', { id: productId, price: 11 });
  const order = company.buildOrder([company.buildLine(productId, 1, { unitPrice: 1 })]);
  assert.equal(confirmOrder(company, order, seenAt).error.code, 'price_mismatch');
});

test('an unseen tax rate change is flagged', () => {
  const company = new TestCompany({ taxRate: 0.05 });
  const order = company.buildOrderWithTotal(10);
  const seenAt = company.timestamp;
  company.submit(company.adminId, 'company.update', { taxRate: 0.1 });
  assert.deepEqual(confirmOrder(company, order, seenAt).flags, ['price']);
});

test('reaching the credit limit exactly is allowed', () => {
  const company = setUpCreditLimit();
  assert.equal(confirmOrder(company, company.buildOrderWithTotal(200)).status, 'applied');
});

test('the same rep’s uninvoiced order counts towards the limit and is no excuse', () => {
  const company = setUpCreditLimit();
  const seenAt = company.timestamp;
  confirmOrder(company, company.buildOrderWithTotal(150), seenAt);
  assert.equal(confirmOrder(company, company.buildOrderWithTotal(100), seenAt).error.code, 'approval_required');
});

test('passing the limit after an unseen sale by another rep is flagged', () => {
  const company = setUpCreditLimit();
  const seenAt = company.timestamp;
  company.sell(company.buildOrderWithTotal(120), company.otherRepId);
  assert.deepEqual(confirmOrder(company, company.buildOrderWithTotal(150), seenAt).flags, ['credit']);
});

test('passing the limit is flagged when the action is unprotected', () => {
  const company = setUpCreditLimit({ otpActions: [] });
  assert.deepEqual(confirmOrder(company, company.buildOrderWithTotal(201)).flags, ['credit']);
});

test('a Manager passing the limit is recorded as self-approved', () => {
  const company = setUpCreditLimit();
  const order = company.buildOrderWithTotal(201);
  company.submit(company.managerId, 'order.confirm', order);
  assert.equal(company.records.get('orders', order.id).events[0].approvedBy, company.managerId);
});

test('a sale outside the geofence fails with the distance', () => {
  const company = setUpGeofence();
  const result = confirmOrder(company, { ...company.buildOrderWithTotal(10), position: { lat: 50.009, lng: 0 } });
  assert.match(result.error.message, /1 km from Corner Pantry/);
});

test('a sale at a pin that moved unseen is flagged', () => {
  const company = setUpGeofence();
  const order = { ...company.buildOrderWithTotal(10), position: { lat: 50, lng: 0 } };
  const seenAt = company.timestamp;
  company.submit(company.managerId, 'customer.save', { id: company.customerId, lat: 51 });
  assert.deepEqual(confirmOrder(company, order, seenAt).flags, ['geofence']);
});

test('a FOC line fails without the feature, even if it was turned off unseen', () => {
  const company = new TestCompany();
  const order = company.buildOrder([company.buildLine(company.addProduct(), 1, { foc: true })]);
  const seenAt = company.timestamp;
  company.submit(company.adminId, 'feature.set', { feature: 'foc', roles: ['admin'] });
  assert.equal(confirmOrder(company, order, seenAt).error.code, 'feature_disabled');
});

test('a sale more than 8 days old is flagged late', () => {
  const company = new TestCompany();
  const result = company.submit(company.repId, 'order.confirm', company.buildOrderWithTotal(10), {
    createdAt: '2027-03-01T09:00:00Z',
  });
  assert.deepEqual(result.flags, ['late']);
});

for (const createdAt of ['1999-01-01T00:00:00Z', '2099-01-01T00:00:00Z']) {
  test(`a device clock at ${createdAt} does not move the document date`, () => {
    const company = new TestCompany();
    const order = company.buildOrderWithTotal(10);
    company.submit(company.repId, 'order.confirm', order, { createdAt, seenAt: company.timestamp });
    assert.equal(company.records.get('orders', order.id).date, '2027-03-10');
  });
}
