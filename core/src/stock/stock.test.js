import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

function setUpVan() {
  const company = new TestCompany();
  const productId = company.addProduct({ stock: 20 });
  const buildDocument = (qty, fields) => ({
    id: randomUUID(),
    warehouseId: company.warehouseId,
    lines: [{ productId, qty }],
    ...fields,
  });
  const buildSale = (qty) => company.buildSale(company.buildOrder([company.buildLine(productId, qty)]));
  const getExpectedQty = (count) => company.records.get('stockDocuments', count.id).lines[0].expectedQty;
  const sumMovements = () =>
    company.records.list('stockMovements').reduce((total, { lines }) => total + lines[0].qty, 0);
  return { company, productId, buildDocument, buildSale, getExpectedQty, sumMovements };
}

test('a sale made before a count and synced after it changes the difference, not the level', () => {
  const { company, productId, buildDocument, buildSale, getExpectedQty, sumMovements } = setUpVan();
  const offlineSale = buildSale(5);
  company.time += 60_000;
  const count = buildDocument(15);
  company.submit(company.managerId, 'stock.count', count);
  company.push(company.repId, offlineSale);
  assert.deepEqual([company.getStockLevel(productId).qty, getExpectedQty(count), sumMovements()], [15, 15, 15]);
});

test('a count synced after a later sale keeps that sale deducted', () => {
  const { company, productId, buildDocument, buildSale, getExpectedQty, sumMovements } = setUpVan();
  const offlineCount = company.buildOperation('stock.count', buildDocument(18));
  company.time += 60_000;
  company.push(company.repId, buildSale(5));
  company.push(company.managerId, [offlineCount]);
  assert.deepEqual(
    [company.getStockLevel(productId).qty, getExpectedQty(offlineCount.payload), sumMovements()],
    [13, 20, 13],
  );
});

test('an older count arriving last does not override the newer count', () => {
  const { company, productId, buildDocument, sumMovements } = setUpVan();
  const olderCount = company.buildOperation('stock.count', buildDocument(18));
  company.time += 60_000;
  company.submit(company.managerId, 'stock.count', buildDocument(17));
  company.push(company.managerId, [olderCount]);
  assert.deepEqual([company.getStockLevel(productId).qty, sumMovements()], [17, 17]);
});

test('a transfer moves stock between warehouses', () => {
  const { company, buildDocument } = setUpVan();
  const toWarehouseId = randomUUID();
  company.submit(company.adminId, 'warehouse.save', { id: toWarehouseId, name: 'Depot', type: 'main' });
  company.submit(company.managerId, 'stock.transfer', buildDocument(7.5, { toWarehouseId }));
  assert.deepEqual(
    company.records.list('stockLevels').map(({ qty }) => qty),
    [12.5, 7.5],
  );
});

test('a write-off lowers the level', () => {
  const { company, productId, buildDocument } = setUpVan();
  company.submit(company.managerId, 'stock.writeOff', buildDocument(2, { reason: 'Broken' }));
  assert.equal(company.getStockLevel(productId).qty, 18);
});

test('a receipt sent under two operation ids is received once', () => {
  const { company, productId, buildDocument } = setUpVan();
  const receipt = buildDocument(5);
  company.submit(company.managerId, 'stock.receive', receipt);
  company.submit(company.managerId, 'stock.receive', receipt);
  assert.equal(company.getStockLevel(productId).qty, 25);
});
