import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

function setUpSale({ qty, price, focQty, taxRate = 0, stock = 100 }) {
  const company = new TestCompany({ taxRate });
  const productId = company.addProduct({ price, stock });
  const paidLine = company.buildLine(productId, qty);
  const focLine = focQty && company.buildLine(productId, focQty, { foc: true });
  const invoiceId = company.sell(company.buildOrder(focLine ? [paidLine, focLine] : [paidLine]));

  function returnUnits(line, returnedQty, unsellable) {
    const payload = company.buildReturn(invoiceId, [{ orderLineId: line.id, qty: returnedQty, unsellable }]);
    const { error } = company.submit(company.repId, 'return.record', payload);
    return error ? error.code : company.records.get('creditNotes', payload.id).total;
  }
  return { company, productId, invoiceId, paidLine, focLine, returnUnits };
}

test('a sale returned in pieces credits exactly its total at the invoice’s price and tax', () => {
  const { company, productId, paidLine, returnUnits } = setUpSale({ qty: 3, price: 3.3, taxRate: 0.05 });
  company.submit(company.managerId, 'product.save', { id: productId, price: 4 });
  company.submit(company.adminId, 'company.update', { taxRate: 0.1 });
  assert.deepEqual(
    [1, 1, 1].map((qty) => returnUnits(paidLine, qty)),
    [3.47, 3.46, 3.47],
  );
});

test('paid and FOC units of one product never mix', () => {
  const { company, productId, paidLine, focLine, returnUnits } = setUpSale({ qty: 10, price: 6, focQty: 2, stock: 12 });
  assert.deepEqual(
    [returnUnits(focLine, 2), returnUnits(paidLine, 11), returnUnits(paidLine, 10)],
    [0, 'return_exceeds_sale', 60],
  );
  assert.equal(company.getStockLevel(productId).qty, 12);
});

test('an invoice returned in full is reversed', () => {
  const { company, invoiceId, paidLine, returnUnits } = setUpSale({ qty: 2, price: 6 });
  returnUnits(paidLine, 2);
  assert.equal(company.records.get('invoices', invoiceId).state, 'reversed');
});

test('unsellable units are credited but cannot be sold', () => {
  const { company, productId, paidLine, returnUnits } = setUpSale({ qty: 6, price: 2.5, stock: 26 });
  assert.equal(returnUnits(paidLine, 6, true), 15);
  const { qty, unsellableQty } = company.getStockLevel(productId);
  assert.deepEqual([qty, unsellableQty], [20, 6]);
  const order = company.buildOrder([company.buildLine(productId, 21)]);
  assert.throws(() => company.previewOnDevice(company.repId, 'order.confirm', order), { code: 'insufficient_stock' });
});

test('credit above the residual goes on account', () => {
  const { company, paidLine, returnUnits } = setUpSale({ qty: 10, price: 10 });
  company.submit(company.repId, 'payment.record', company.buildPayment(90));
  returnUnits(paidLine, 3);
  assert.deepEqual([company.customer.balance, company.customer.credit], [-20, 20]);
});

test('the return threshold counts all returns against one invoice', () => {
  const { paidLine, returnUnits } = setUpSale({ qty: 10, price: 100 });
  assert.deepEqual([returnUnits(paidLine, 5), returnUnits(paidLine, 1)], [500, 'approval_required']);
});
