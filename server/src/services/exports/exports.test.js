import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, describe, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { decodeSpreadsheetText } from '@roadtill/core';
import Papa from 'papaparse';
import { CompanyFixture, startTestServer } from '../../../test/index.js';
import { createReportScenario } from '../../../test/reportScenario.js';
import { selectRows } from '../database/queries.js';
import { LIST_DEFINITIONS } from '../lists/definitions/index.js';
import { REPORT_DEFINITIONS } from '../reports/definitions/index.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
  company = await createReportScenario(server);
});
after(() => server.stop());

async function getRows(name, query, client = company.manager) {
  const { status, body } = await client.get(`/exports/${name}`, query);
  assert.equal(status, 200, `${name}: ${body.error?.message}`);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data;
}

const pickColumns = (rows, ...titles) => rows.map((row) => titles.map((title) => row[title]));

test('a file has a byte-order mark, CRLF line ends and negative amounts as numbers', async () => {
  const { body } = await company.manager.get('/exports/takings');
  assert.equal(body, '\ufeffJournal,Received,Reversed,Net takings\r\nCash,50.00,-10.00,40.00\r\n');
});

test('a file is named after its content and period', async () => {
  const { headers } = await company.manager.get('/exports/invoiceLines', { from: '2031-03-01', to: '2031-03-31' });
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(
    headers.get('content-disposition'),
    /^attachment; filename="?invoice-lines-2031-03-01-to-2031-03-31\.csv/,
  );
});

test('invoice lines carry their share of the tax', async () => {
  const rows = await getRows('invoiceLines');
  assert.deepEqual(
    pickColumns(rows, 'Invoice', 'Customer', 'SKU', 'Quantity', 'Net', 'Tax', 'Free of cost', 'Promotion'),
    [
      ['INV-000001', 'Alba', 'WATER', '3', '9.90', '0.50', 'No', ''],
      ['INV-000001', 'Alba', 'JUICE', '1', '0.70', '0.03', 'No', ''],
      ['INV-000001', 'Alba', 'BREAD', '2', '4.00', '0.00', 'No', ''],
      ['INV-000001', 'Alba', 'WATER', '1', '0.00', '0.00', 'Yes', ''],
      ['INV-000002', 'Bay', 'WATER', '10', '33.00', '1.65', 'No', ''],
      ['INV-000002', 'Bay', 'JUICE', '2', '0.00', '0.00', 'Yes', 'Spring'],
    ],
  );
});

test('credit note lines name their invoice', async () => {
  assert.deepEqual(pickColumns(await getRows('creditNoteLines', { from: '2031-04-01' }), 'Invoice', 'Date', 'Total'), [
    ['INV-000001', '2031-04-01', '3.47'],
    ['INV-000001', '2031-04-01', '0.00'],
  ]);
});

test('the cash book lists a reversal as a negative entry', async () => {
  assert.deepEqual(pickColumns(await getRows('cashBook'), 'Number', 'Date', 'Rep', 'Amount', 'Reverses'), [
    ['PAY-000001', '2031-03-10', 'Ann', '10.00', ''],
    ['PAY-000002', '2031-03-31', 'Bob', '40.00', ''],
    ['REV-000001', '2031-04-01', 'Ann', '-10.00', 'PAY-000001'],
  ]);
});

test('a list exports its filtered rows in words and in the company’s time', async () => {
  const rows = await getRows('orders', { search: 'bay', state: 'invoiced' });
  assert.deepEqual(pickColumns(rows, 'Order', 'State', 'Invoice', 'Total', 'Created'), [
    ['SO-000002', 'Invoiced', 'INV-000002', '34.65', '2031-03-31 23:00'],
  ]);
});

test('every list exports one row per record', async () => {
  for (const { name } of LIST_DEFINITIONS) {
    const { body } = await company.manager.get(`/lists/${name}`);
    assert.equal((await getRows(name)).length, body.records.length, name);
  }
});

test('every grouping of every report exports the figures that it shows', async () => {
  for (const { name, groupings, measures } of REPORT_DEFINITIONS) {
    const { key, label } = measures.at(-1);
    for (const groupBy of groupings) {
      const { body } = await company.manager.get(`/reports/${name}`, { groupBy });
      const exportedFigures = (await getRows(name, { groupBy })).map((row) => Number(row[label]));
      assert.deepEqual(
        exportedFigures,
        body.rows.map((row) => row[key]),
        `${name} by ${groupBy}`,
      );
    }
  }
});

test('users’ text stays text', async () => {
  const shop = await CompanyFixture.create(server);
  await shop.addCustomer({ code: '00417', name: '=1+1', phone: '+1 555 0100', address: '@home' });
  assert.deepEqual(
    pickColumns(await getRows('customers', { search: '=1' }, shop.admin), 'Code', 'Name', 'Phone', 'Address'),
    [['="00417"', "'=1+1", "'+1 555 0100", "'@home"]],
  );
});

test('an exported customer decodes to the stored values', async () => {
  const shop = await CompanyFixture.create(server);
  const customer = {
    code: '1E5',
    name: '-"Best", مقهى',
    address: '1 Quay\nBay',
    lat: 25.204849318273645,
    lng: -1e-7,
    creditLimit: 0,
  };
  await shop.addCustomer(customer);

  const rows = await getRows('customers', { search: 'best' }, shop.admin);
  const [texts] = pickColumns(rows, 'Code', 'Name', 'Address');
  const [numbers] = pickColumns(rows, 'Latitude', 'Longitude', 'Credit limit');
  assert.deepEqual([...texts.map(decodeSpreadsheetText), ...numbers.map(Number.parseFloat)], Object.values(customer));
});

test('a rep cannot export', async () => {
  assert.equal((await company.rep.get('/exports/customers')).status, 403);
});

test('another company’s ledgers are empty', async () => {
  const other = await CompanyFixture.create(server);
  for (const name of ['invoiceLines', 'creditNoteLines', 'cashBook']) {
    assert.deepEqual(await getRows(name, {}, other.admin), []);
  }
});

describe('an export larger than the socket’s buffers', { timeout: 60_000 }, () => {
  const PRODUCT_COUNT = 10_000;
  const OPEN_CURSORS_SQL = `FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'FETCH%' AND xact_start IS NOT NULL`;
  let shop;

  before(async () => {
    shop = await CompanyFixture.create(server);
    await server.database.query(
      `INSERT INTO products (company_id, id, sku, sku_key, name, uom, price, taxable, active, price_history, updated_at)
       SELECT $companyId, gen_random_uuid(), 'p' || n, 'p' || n, repeat('x', 3000), 'case', 1, true, true, '[]', now()
       FROM generate_series(1, ${PRODUCT_COUNT}) n`,
      { bind: { companyId: shop.id } },
    );
  });

  async function startDownload() {
    const headers = { authorization: `Bearer ${shop.admin.accessToken}` };
    const [response] = await once(http.get(`${server.url}/exports/products`, { headers }), 'response');
    return response;
  }

  async function countOpenCursors() {
    const sql = `SELECT count(*)::integer ${OPEN_CURSORS_SQL}`;
    return (await selectRows(server.database, sql))[0].count;
  }

  test('frees its connection when the client goes away', async () => {
    const response = await startDownload();
    assert.equal(await countOpenCursors(), 1);

    response.destroy();

    while ((await countOpenCursors()) > 0) await setTimeout(20);
    assert.deepEqual(
      server.logEntries.filter(({ err }) => err),
      [],
    );
  });

  test('fails visibly when its database connection is lost', async () => {
    const response = await startDownload();
    await server.database.query(`SELECT pg_terminate_backend(pid) ${OPEN_CURSORS_SQL}`);
    await assert.rejects(response.toArray(), { code: 'ECONNRESET' });
  });

  test('shows the data as it was at its start', async () => {
    const response = await startDownload();
    await server.database.query('UPDATE products SET price = 2 WHERE company_id = $companyId', {
      bind: { companyId: shop.id },
    });

    const csv = Buffer.concat(await response.toArray()).toString();
    assert.equal(csv.match(/,case,1,Yes/g).length, PRODUCT_COUNT);
  });
});
