import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { CompanyFixture } from './CompanyFixture.js';

const TAX_RATE = 0.05;

/** Sets the server's clock and renews the access tokens. */
export async function setServerTime(company, time) {
  company.server.clock.set(time);
  await company.advanceDays(0);
}

/** Applies one operation as `client` at the server's time, and returns the id of its record. */
export async function applyAs(company, client, type, fields) {
  const payload = { id: randomUUID(), ...fields };
  const { error } = await client.submit(type, payload, { createdAt: company.server.clock.now().toISOString() });
  assert.equal(error, undefined);
  return payload.id;
}

async function addProduct(company, { name, price, taxable }) {
  const id = await company.addProduct({ name, sku: name.toUpperCase(), price, taxable });
  return { id, buildLine: (qty, fields) => company.buildLine(id, qty, { unitPrice: price, taxable, ...fields }) };
}

async function addSale(company, client, customerId, lines) {
  const order = company.buildOrder(lines, { customerId, taxRate: TAX_RATE });
  const orderId = await applyAs(company, client, 'order.confirm', order);
  return applyAs(company, client, 'order.invoice', { orderId });
}

/**
 * Creates a company in Dubai (UTC+4) with 5% tax and this trade in 2031. Bread is not taxable.
 *
 * - 10 March, Ann, Alba: 3 water 9.90, 1 juice 0.70, 2 bread 4.00, 1 free water; tax 0.53. Alba pays 10.00.
 * - 15 March: Alba's opening invoice of 100.00, and Bay's opening credit of 7.00.
 * - 31 March, Bob, Bay: 10 water 33.00, 2 free juice by promotion; tax 1.65. Bay pays 40.00. One order stays confirmed.
 * - 1 April at 01:00, Ann: Alba returns 1 paid water, 3.30 and tax 0.17, and the free one. Its payment is reversed.
 */
export async function createReportScenario(server) {
  server.clock.set('2031-03-10T08:00:00Z');
  const company = await CompanyFixture.create(server, { taxRate: TAX_RATE, timeZone: 'Asia/Dubai' });
  await company.apply('user.update', { id: company.rep.user.id, displayName: 'Ann' });
  await company.apply('user.update', { id: company.otherRep.user.id, displayName: 'Bob' });
  const albaId = await company.addCustomer({ code: 'A1', name: 'Alba' });
  const bayId = await company.addCustomer({ code: 'B1', name: 'Bay' });
  const water = await addProduct(company, { name: 'Water', price: 3.3, taxable: true });
  const juice = await addProduct(company, { name: 'Juice', price: 0.7, taxable: true });
  const bread = await addProduct(company, { name: 'Bread', price: 2, taxable: false });
  const promotionId = await applyAs(company, company.manager, 'promotion.save', {
    name: 'Spring',
    productId: water.id,
    buyQty: 10,
    freeProductId: juice.id,
    freeQty: 2,
    startDate: '2031-03-01',
    endDate: '2031-03-31',
  });

  const albaLines = [water.buildLine(3), juice.buildLine(1), bread.buildLine(2), water.buildLine(1, { foc: true })];
  const invoiceId = await addSale(company, company.rep, albaId, albaLines);
  const paymentId = await applyAs(
    company,
    company.rep,
    'payment.record',
    company.buildPayment(10, { customerId: albaId }),
  );

  await setServerTime(company, '2031-03-31T19:00:00Z');
  const opening = { number: 'OLD-1', date: '2031-03-15' };
  await applyAs(company, company.manager, 'opening.invoice', { ...opening, customerId: albaId, amount: 100 });
  await applyAs(company, company.manager, 'opening.credit', { ...opening, customerId: bayId, amount: 7 });
  await addSale(company, company.otherRep, bayId, [
    water.buildLine(10),
    juice.buildLine(2, { foc: true, promotionId }),
  ]);
  await applyAs(company, company.otherRep, 'payment.record', company.buildPayment(40, { customerId: bayId }));
  const heldOrder = company.buildOrder([water.buildLine(5), water.buildLine(1, { foc: true })], { taxRate: TAX_RATE });
  await applyAs(company, company.otherRep, 'order.confirm', heldOrder);

  await setServerTime(company, '2031-03-31T21:00:00Z');
  await applyAs(company, company.rep, 'return.record', {
    invoiceId,
    warehouseId: company.warehouseId,
    reason: 'Not needed',
    lines: [albaLines[0], albaLines[3]].map(({ id }) => ({ orderLineId: id, qty: 1 })),
  });
  await applyAs(company, company.manager, 'payment.reverse', { paymentId, reason: 'Bounced cheque' });
  return company;
}
