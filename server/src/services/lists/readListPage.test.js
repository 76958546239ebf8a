import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { filterListRecords, normalizeSearchText, PAYMENT_LIST } from '@roadtill/core';
import { buildOperation, CompanyFixture, startTestServer } from '../../../test/index.js';
import { createReportScenario } from '../../../test/reportScenario.js';
import { selectRows } from '../database/queries.js';
import { LIST_DEFINITIONS } from './definitions/index.js';
import { buildNormalizedTextSql } from './searchSql.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
  company = await createReportScenario(server);
});
after(() => server.stop());

async function getPage(client, name, query) {
  const { status, body } = await client.get(`/lists/${name}`, query);
  assert.equal(status, 200, body.error?.message);
  return body;
}

const getNumbers = ({ records }) => records.map(({ number }) => number);
const listNumbers = async (name, query) => getNumbers(await getPage(company.manager, name, query));

describe('filters', () => {
  for (const [name, query, expectedNumbers] of [
    ['invoices', {}, ['INV-000002', 'OLD-1', 'INV-000001']],
    ['invoices', { state: 'overdue' }, ['OLD-1', 'INV-000001']],
    ['invoices', { from: '2031-03-15', to: '2031-03-15' }, ['OLD-1']],
    ['orders', { state: 'confirmed' }, ['SO-000003']],
    ['payments', { state: 'reversed' }, ['PAY-000001']],
    ['creditNotes', { state: 'onAccount' }, ['OLD-1']],
  ]) {
    test(`${name} ${JSON.stringify(query)}`, async () => {
      assert.deepEqual(await listNumbers(name, query), expectedNumbers);
    });
  }

  test('rep and customer filters combine', async () => {
    const query = { repId: company.otherRep.user.id, customerId: company.customerId };
    assert.deepEqual(await listNumbers('orders', query), ['SO-000003']);
  });

  test('overdue customers are those with an overdue invoice', async () => {
    const { records } = await getPage(company.manager, 'customers', { state: 'overdue' });
    assert.deepEqual(
      records.map(({ name }) => name),
      ['Alba'],
    );
  });
});

describe('search', () => {
  let shop;

  before(async () => {
    shop = await CompanyFixture.create(server);
    for (const [customer, payment] of [
      [{ code: 'K-77', name: 'Olive Tree CAFÉ' }, { tmpNumber: 'TMP-7K3Q-014' }],
      [{ code: 'M-88', name: 'МАГАЗИН O’Neil' }, { reference: '50% of a_b\\' }],
    ]) {
      const customerId = await shop.addCustomer(customer);
      await shop.apply('payment.record', shop.buildPayment(1, { customerId, ...payment }));
    }
  });

  for (const [search, expectedNumbers] of [
    ['pay-000002', ['PAY-000002']],
    ['7k3q-014', ['PAY-000001']],
    ['cafe olive', ['PAY-000001']],
    ['k-٧٧', ['PAY-000001']],
    ["магазин o'neil", ['PAY-000002']],
    ['olive 000001', ['PAY-000001']],
    ['olive 000002', []],
    ['%', ['PAY-000002']],
    ['_', ['PAY-000002']],
    ['\\', ['PAY-000002']],
    ['$companyId', []],
  ]) {
    test(`“${search}” finds the same payments on the server and on a device`, async () => {
      const customers = await shop.listRecords('customers');
      const records = filterListRecords(PAYMENT_LIST, await shop.listRecords('payments'), { search }, { customers });
      assert.deepEqual(getNumbers(await getPage(shop.rep, 'payments', { search })), expectedNumbers);
      assert.deepEqual(getNumbers({ records }), expectedNumbers);
    });
  }

  test('SQL folds Latin, Greek, Cyrillic, Hebrew and Arabic as core does', async () => {
    const texts = Array.from({ length: 0x6e0 }, (_, index) => String.fromCodePoint(0x20 + index));
    const sql = `SELECT text, ${buildNormalizedTextSql('text')} AS folded FROM unnest($texts::text[]) text`;
    const rows = await selectRows(server.database, sql, { texts });
    assert.deepEqual(
      rows.filter(({ text, folded }) => folded !== normalizeSearchText(text)),
      [],
    );
  });
});

test('pages have no gap or repeat when documents share a time and new ones arrive', async () => {
  const shop = await CompanyFixture.create(server);
  const envelope = { createdAt: '2031-03-30T10:00:00.000Z' };
  await shop.rep.push(
    [1, 2, 3, 4].map((amount) => buildOperation('payment.record', shop.buildPayment(amount), envelope)),
  );

  const firstPage = await getPage(shop.rep, 'payments', { limit: 2 });
  await shop.apply('payment.record', shop.buildPayment(5));
  const secondPage = await getPage(shop.rep, 'payments', { limit: 2, page: firstPage.nextPage });

  assert.deepEqual([firstPage, secondPage].flatMap(getNumbers), [
    'PAY-000004',
    'PAY-000003',
    'PAY-000002',
    'PAY-000001',
  ]);
  assert.equal(secondPage.nextPage, null);
});

describe('visibility', () => {
  test('records have the fields that a pull gives', async () => {
    const { records: pulled } = await company.rep.pullAll();
    const [customer] = (await getPage(company.rep, 'customers', { search: 'alba' })).records;
    assert.deepEqual(customer, pulled.get('customers', customer.id));
  });

  test('a rep sees only the stock documents of their own warehouses', async () => {
    const shop = await CompanyFixture.create(server);
    await shop.addProduct();
    await shop.addProduct({ warehouseId: await shop.addWarehouse() });
    assert.deepEqual(getNumbers(await getPage(shop.rep, 'stockDocuments')), ['RCV-000001']);
  });

  test('no list shows another company’s records', async () => {
    const other = await CompanyFixture.create(server);
    const pages = await Promise.all(LIST_DEFINITIONS.map(({ name }) => getPage(other.admin, name)));
    assert.deepEqual(
      pages.flatMap(({ records }) => records.map(({ id }) => id)),
      [other.customerId],
    );
  });
});

describe('invalid input', () => {
  for (const [field, query] of [
    ['state', { state: 'constructor' }],
    ['repId', { repId: 'Ann' }],
    ['from', { from: '2031-03-02', to: '2031-03-01' }],
    ['to', { to: '2031-02-30' }],
    ['limit', { limit: 201 }],
    ['page', { page: randomUUID() }],
    ['search', { search: 'a\u0000' }],
  ]) {
    test(`names ${field}`, async () => {
      const { status, body } = await company.manager.get('/lists/orders', query);
      assert.deepEqual([status, body.error.details.field], [400, field]);
    });
  }

  test('an unknown list is not found', async () => {
    assert.equal((await company.manager.get('/lists/operations')).status, 404);
  });
});
