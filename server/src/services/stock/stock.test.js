import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import Papa from 'papaparse';
import { buildOperation } from '../../../test/ApiClient.js';
import { CompanyFixture, startTestServer } from '../../../test/index.js';

const MILLISECONDS_PER_MINUTE = 60_000;

let server;
let company;
let warehouseId;
let productId;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  company = await CompanyFixture.create(server);
  warehouseId = company.warehouseId;
  productId = await company.addProduct({ sku: 'WATER', name: '=Water', stock: 100 });
  server.clock.advance(MILLISECONDS_PER_MINUTE);
});
after(() => server.stop());

async function postDocument(type, line) {
  server.clock.advance(MILLISECONDS_PER_MINUTE);
  await company.apply(type, { id: randomUUID(), warehouseId, lines: [{ productId, ...line }] });
  server.clock.advance(MILLISECONDS_PER_MINUTE);
}

const getSuggestedLines = async () => (await company.manager.get('/stock/suggested-load', { warehouseId })).body.lines;

async function getCsvCells(name, query, titles) {
  const { body } = await company.manager.get(`/exports/${name}`, query);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data.map((row) => titles.map((title) => row[title]));
}

test('a product’s history pages newest first with the level after each movement', async () => {
  const createdAt = server.clock.now().toISOString();
  const sales = Array.from({ length: 60 }, () =>
    company.buildSale(company.buildOrder([company.buildLine(productId, 1)]), { createdAt }),
  );
  await company.rep.push(sales.flat());
  await company.addProduct();

  const { body: first } = await company.rep.get('/stock/movements', { warehouseId, productId });
  const { body: second } = await company.rep.get('/stock/movements', { warehouseId, productId, page: first.nextPage });

  const balances = [...first.movements, ...second.movements].map(({ balance }) => balance);
  assert.deepEqual(
    balances,
    Array.from({ length: 61 }, (_value, index) => 40 + index),
  );
  assert.equal(second.nextPage, null);
});

test('an unsellable movement leaves the sellable balance', async () => {
  await postDocument('stock.receive', { qty: 6, unsellable: true });
  const { body } = await company.rep.get('/stock/movements', { warehouseId, productId });
  assert.deepEqual(
    body.movements.map(({ balance }) => balance),
    [100, 100],
  );
});

test('a date range gives the balance of that time', async () => {
  const to = server.clock.now().toISOString().slice(0, 10);
  await company.advanceDays(2);
  await company.sell(productId, 30);
  const { body } = await company.rep.get('/stock/movements', { warehouseId, productId, from: '2000-01-01', to });
  assert.deepEqual(
    body.movements.map(({ kind, balance }) => [kind, balance]),
    [['receipt', 100]],
  );
});

for (const path of ['/stock/movements', '/stock/suggested-load']) {
  test(`${path} refuses a rep a warehouse that is not theirs`, async () => {
    assert.equal((await company.rep.get(path, { warehouseId: await company.addWarehouse() })).status, 403);
  });

  test(`${path} refuses a malformed warehouse id`, async () => {
    assert.equal((await company.manager.get(path, { warehouseId: 'van' })).status, 400);
  });
}

test('another company’s Manager gets no movements', async () => {
  const { manager } = await CompanyFixture.create(server);
  assert.deepEqual((await manager.get('/stock/movements', { warehouseId })).body.movements, []);
});

test('the suggested load is what was sold, less what came back', async () => {
  const sale = await company.sell(productId, 7.5);
  await company.apply('return.record', company.buildReturn(sale, 2));
  assert.deepEqual(await getSuggestedLines(), [{ productId, qty: 5.5 }]);
});

test('loading one product leaves the suggestion for the others', async () => {
  const otherId = await company.addProduct();
  server.clock.advance(MILLISECONDS_PER_MINUTE);
  await company.sell(productId, 7);
  await company.sell(otherId, 3);
  await postDocument('stock.receive', { qty: 7 });
  assert.deepEqual(await getSuggestedLines(), [{ productId: otherId, qty: 3 }]);
});

test('a sale that was made before a load and synced after it is still suggested', async () => {
  const sale = company.buildOrder([company.buildLine(productId, 4)]);
  const offlineSale = buildOperation('order.confirm', sale, { createdAt: server.clock.now().toISOString() });
  await postDocument('stock.receive', { qty: 10 });
  await company.rep.push([offlineSale]);
  assert.deepEqual(await getSuggestedLines(), [{ productId, qty: 4 }]);
});

test('the levels export keeps unsellable stock apart and a name as text', async () => {
  await postDocument('stock.receive', { qty: 0.5, unsellable: true });
  const cells = await getCsvCells('stockLevels', { warehouseId }, [
    'Warehouse',
    'SKU',
    'Product',
    'Quantity',
    'Unsellable',
  ]);
  assert.deepEqual(cells, [['Van 1', 'WATER', "'=Water", '100', '0.5']]);
});

test('the movements export has a signed row for each line of the product', async () => {
  await company.addProduct();
  await company.sell(productId, 5);
  await postDocument('stock.count', { qty: 94 });
  assert.deepEqual(
    await getCsvCells('stockMovements', { warehouseId, productId, from: '2000-01-01' }, ['Type', 'Quantity']),
    [
      ['Receipt', '100'],
      ['Sale', '-5'],
      ['Count', '-1'],
    ],
  );
});

test('the documents export follows the list’s filter', async () => {
  await postDocument('stock.count', { qty: 94 });
  assert.deepEqual(await getCsvCells('stockDocuments', { state: 'count' }, ['Document', 'Lines']), [
    ['CNT-000001', '1'],
  ]);
});
