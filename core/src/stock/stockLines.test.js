import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';
import { listEnteredLines, planRefill, sumUndeliveredQuantities, upsertStockLines } from './stockLines.js';

test('sellable and unsellable units of one product are separate lines', () => {
  const unsellableLine = { productId: 'water', qty: 2, unsellable: true };
  const lines = upsertStockLines([{ productId: 'water', qty: 1 }, unsellableLine], [{ productId: 'water', qty: 5 }]);
  assert.deepEqual(lines, [{ productId: 'water', qty: 5 }, unsellableLine]);
});

test('a quantity of 0 is a line on a count only', () => {
  const lines = [{ qty: 0 }, { qty: null }];
  assert.deepEqual([listEnteredLines('count', lines), listEnteredLines('receipt', lines)], [[{ qty: 0 }], []]);
});

test('a refill takes no more than the source holds', () => {
  const company = new TestCompany();
  const productId = company.addProduct({ stock: 4 });
  assert.deepEqual(planRefill(company.records, company.warehouseId, [{ productId, qty: 9 }]), {
    lines: [{ productId, qty: 4 }],
    shortCount: 1,
  });
});

test('a refill leaves out a product that is no longer sold', () => {
  const company = new TestCompany();
  const productId = company.addProduct({ active: false });
  assert.deepEqual(planRefill(company.records, company.warehouseId, [{ productId, qty: 9 }]).lines, []);
});

test('only confirmed orders count as held for delivery', () => {
  const company = new TestCompany();
  const productId = company.addProduct();
  company.sell(company.buildOrder([company.buildLine(productId, 7)]));
  company.submit(company.repId, 'order.confirm', company.buildOrder([company.buildLine(productId, 3)]));
  assert.equal(sumUndeliveredQuantities(company.records, company.warehouseId).get(productId), 3);
});
