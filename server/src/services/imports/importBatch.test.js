import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { IMPORT_KINDS, LIMITS } from '@roadtill/core';
import { importContent, sendImportRows, uploadImportFile } from '../../../test/importSteps.js';
import { CompanyFixture, startTestServer } from '../../../test/index.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});
after(() => server.stop());

const runImport = (kind, content, options) =>
  importContent(company.manager, kind, content, { warehouseId: company.warehouseId, ...options });
const listStatuses = (rows) => rows.map(({ status }) => status);
const getStockQty = async () => (await company.listRecords('stockLevels'))[0].qty;
const getLastCommitTime = async () => (await company.manager.pullAll()).timestamp;
const getTemplate = async (kind) => (await company.manager.get(`/imports/${kind}/template`)).bytes;

for (const [description, prefix] of [
  ['with', '\ufeff'],
  ['without', ''],
]) {
  test(`300 products ${description} a byte-order mark keep leading zeros and quoted commas`, async () => {
    const otherLines = Array.from({ length: 299 }, (_, index) => `P${index},Product ${index},2`);
    await runImport('products', [`${prefix}SKU,Name,Price`, '00417,"Water, still",9.50', ...otherLines].join('\r\n'));
    const products = await company.listRecords('products');
    assert.equal(products.length, 300);
    assert.equal(products.find(({ sku }) => sku === '00417').name, 'Water, still');
  });
}

test('each template is previewed without a write, then imports once', async () => {
  for (const kind of Object.keys(IMPORT_KINDS)) {
    const { body: reading } = await uploadImportFile(company.manager, kind, await getTemplate(kind));
    async function runAction(action) {
      const previousCommitTime = await getLastCommitTime();
      const rows = await sendImportRows(company.manager, kind, reading, { action, warehouseId: company.warehouseId });
      return {
        statuses: [...new Set(listStatuses(rows))],
        hasWritten: previousCommitTime !== (await getLastCommitTime()),
      };
    }
    assert.deepEqual(await runAction('preview'), { statuses: ['added'], hasWritten: false }, kind);
    assert.deepEqual(await runAction('apply'), { statuses: ['added'], hasWritten: true }, kind);
    assert.deepEqual(await runAction('apply'), { statuses: ['unchanged'], hasWritten: false }, kind);
  }
});

test('the preview gives the operations’ own refusals', async () => {
  const [row] = await runImport('customers', 'Code,Name,Latitude\nC1,Deli,51.5', { action: 'preview' });
  assert.equal(row.message, 'A pin needs both a latitude and a longitude.');
});

test('exported customers import again unchanged', async () => {
  await company.addCustomer({
    code: '007',
    name: '=Deli; "Quay"',
    phone: '+1 202 555 0142',
    address: '4 Mill Lane\nLeeds',
    creditLimit: 0,
  });
  await company.addCustomer({
    code: '1E5',
    name: "'@home",
    phone: '0123',
    lat: 51.123456789012344,
    lng: -0.125,
    creditLimit: 1250.5,
  });
  const { bytes } = await company.manager.get('/exports/customers');
  const rows = await runImport('customers', bytes, { answers: { zeroLimit: 'no-credit', blankCells: 'clear' } });
  assert.deepEqual(listStatuses(rows), ['unchanged', 'unchanged', 'unchanged']);
});

test('exported products import again unchanged', async () => {
  await company.addProduct({ sku: '5012345678900', name: '-20% juice', price: 1.125, taxable: false });
  await company.addProduct({ sku: 'MAR-1', name: 'TRUE', uom: '1/2', price: 0.0125, active: false });
  const { bytes } = await company.manager.get('/exports/products');
  assert.deepEqual(listStatuses(await runImport('products', bytes)), ['unchanged', 'unchanged']);
});

test('blank cells keep stored values, and the code ignores letter case', async () => {
  const id = await company.addCustomer({ code: 'C1', address: '4 Mill Lane, Leeds', creditLimit: 500 });
  await runImport('customers', 'Code,Street,City,Credit limit,Terms\nc1,,Leeds,,Net 30');
  const { code, address, creditLimit, termsDays } = await company.getRecord('customers', id);
  assert.deepEqual([code, address, creditLimit, termsDays], ['C1', '4 Mill Lane, Leeds', 500, 30]);
});

test('blank cells clear stored values when the user says so', async () => {
  const id = await company.addCustomer({ code: 'C1', creditLimit: 500 });
  await runImport('customers', 'Code,Credit limit\nC1,', { answers: { blankCells: 'clear' } });
  assert.equal((await company.getRecord('customers', id)).creditLimit, null);
});

test('a SKU that lost its zeros in a spreadsheet adds no second product', async () => {
  await company.addProduct({ sku: '00417', name: 'Water' });
  const [row] = await runImport('products', 'SKU,Name,Price\n417,Water,9');
  assert.match(row.message, /417 looks like 00417 without its zeros/);
});

test('repeating a count does not undo a sale made after it', async () => {
  const productId = await company.addProduct({ sku: 'A' });
  await runImport('stock', 'SKU,Qty\nA,20');
  await company.sell(productId, 5);
  await runImport('stock', 'SKU,Qty\nA,20');
  assert.equal(await getStockQty(), 15);
});

test('a count can be corrected and corrected back', async () => {
  await company.addProduct({ sku: 'A' });
  for (const qty of [20, 12, 20]) {
    await runImport('stock', `SKU,Qty\nA,${qty}`);
    assert.equal(await getStockQty(), qty);
  }
});

test('a sale made between reading a count and applying it stays deducted', async () => {
  const productId = await company.addProduct({ sku: 'A' });
  const { body: reading } = await uploadImportFile(company.manager, 'stock', 'SKU,Qty\nA,20');
  await company.sell(productId, 5);
  await sendImportRows(company.manager, 'stock', reading, { warehouseId: company.warehouseId });
  assert.equal(await getStockQty(), 15);
});

test('a count that matches the books still absorbs an earlier sale that syncs late', async () => {
  const productId = await company.addProduct({ sku: 'A', stock: 15 });
  const offlineSale = company.buildSale(company.buildOrder([company.buildLine(productId, 5)]));
  await runImport('stock', 'SKU,Qty\nA,15');
  await company.rep.push(offlineSale);
  assert.equal(await getStockQty(), 15);
});

test('another warehouse’s row is refused', async () => {
  await company.addProduct({ sku: 'A' });
  assert.deepEqual(listStatuses(await runImport('stock', 'Warehouse,SKU,Qty\nDepot,A,90\nvan 1,A,7')), [
    'refused',
    'changed',
  ]);
});

test('opening invoices and credits sent twice at once reach the balance once', async () => {
  const text =
    'Customer,Number,Date,Amount,Type\ncorner pantry,A1,2025-03-14,100.10,\nCorner Pantry,C1,2025-03-15,(0.30),\nCorner Pantry,C2,2025-03-16,20,Credit note';
  await Promise.all([runImport('invoices', text), runImport('invoices', text)]);
  const { balance, credit } = await company.getRecord('customers', company.customerId);
  assert.deepEqual({ balance, credit }, { balance: 79.8, credit: 20.3 });
});

test('an imported invoice cannot be changed by a later file', async () => {
  await runImport('invoices', 'Customer,Number,Date,Amount\nCorner Pantry,A1,2025-03-14,100');
  const [row] = await runImport('invoices', 'Customer,Number,Date,Amount\nCorner Pantry,a1,2025-03-14,90');
  assert.match(row.message, /already imported as .*100/);
});

test('an invoice number that lost its zeros in a spreadsheet is the same invoice', async () => {
  await runImport('invoices', 'Customer,Number,Date,Amount\nCorner Pantry,00417,2025-03-14,100');
  const rows = await runImport('invoices', 'Customer,Number,Date,Amount\nCorner Pantry,417,2025-03-14,100');
  assert.deepEqual(listStatuses(rows), ['unchanged']);
});

test('an invoice issued in Roadtill cannot be imported as an opening one', async () => {
  await company.sell(await company.addProduct(), 1);
  const [row] = await runImport('invoices', (await company.manager.get('/exports/invoices')).bytes);
  assert.match(row.message, /issued in Roadtill/);
});

test('a name that two customers share is refused', async () => {
  await company.addCustomer({ name: 'Corner Pantry' });
  const [row] = await runImport('invoices', 'Customer,Number,Date,Amount\nCorner Pantry,A1,2025-03-14,100');
  assert.match(row.message, /More than one customer/);
});

test('paid and voided invoices are skipped', async () => {
  const text =
    'Customer,Number,Date,Total,Status\nCorner Pantry,A1,2025-03-14,100,Paid\nCorner Pantry,A2,2025-03-14,50,VOIDED';
  assert.deepEqual(listStatuses(await runImport('invoices', text)), ['skipped', 'skipped']);
});

test('a file of 20 MB is read, and one byte more is refused', async () => {
  const text = 'SKU,Qty,Note\nA,1,'.padEnd(LIMITS.importBytes, 'x');
  assert.equal((await uploadImportFile(company.manager, 'stock', text)).body.rowCount, 1);
  const { status, body } = await uploadImportFile(company.manager, 'stock', `${text}x`);
  assert.deepEqual([status, body.error.message], [413, 'A file to import can be at most 20 MB.']);
});

test('a batch above its kind’s size is refused', async () => {
  const rows = Array.from({ length: 501 }, () => ({ rowNumber: 2, values: {} }));
  assert.match(
    (await company.manager.post('/imports/products/apply', { rows })).body.error.message,
    /At most 500 rows/,
  );
});

test('a count needs a warehouse of this company', async () => {
  for (const warehouseId of [undefined, randomUUID()]) {
    assert.equal((await company.manager.post('/imports/stock/apply', { rows: [], warehouseId })).status, 400);
  }
});

test('a rep cannot import', async () => {
  for (const action of ['read', 'preview', 'apply']) {
    assert.equal((await company.rep.post(`/imports/customers/${action}`, { rows: [] })).status, 403);
  }
});
