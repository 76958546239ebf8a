import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { compareStrings } from '@roadtill/core';
import { TestCompany } from '../../../core/test/TestCompany.js';
import { createTestDatabase } from '../../test/index.js';
import { systemClock } from '../config/clock.js';
import { selectRows } from '../services/database/queries.js';
import { selectStoredRecords } from '../services/records/selectRecords.js';
import { writeCompanyRecords } from '../services/records/writeCompanyRecords.js';
import { listTables, SYNCED_TABLES } from './index.js';

const UNUSUAL_TEXT = `<b>O'Neil "$1" $name \\u0000 \\ بقالة 🚚\n%`;

/** Runs operations in memory until every collection has records. */
function buildSampleCompany() {
  const company = new TestCompany({ currency: 'KWD' });
  const { adminId, customerId, warehouseId } = company;
  function apply(type, fields) {
    const payload = { id: randomUUID(), ...fields };
    assert.equal(company.submit(adminId, type, payload).error, undefined);
    return payload.id;
  }
  const productId = company.addProduct({ name: UNUSUAL_TEXT, stock: 1.125 });
  company.addCustomer({ name: UNUSUAL_TEXT, lat: 51.50735091234567, lng: -1e-7, creditLimit: 999_999_999_999.999 });
  apply('company.update', { taxRate: 0.088751, geofenceRadiusM: 150.5 });
  apply('product.save', { id: productId, price: 12.3456 });
  apply('listedGroup.save', { name: 'Drinks', productIds: [productId] });
  const period = { startDate: '1900-01-01', endDate: '2199-12-31' };
  apply('promotion.save', {
    name: 'Offer',
    productId,
    freeProductId: productId,
    buyQty: 2.5,
    freeQty: 0.001,
    ...period,
  });

  const line = company.buildLine(productId, 3.333);
  const invoiceId = company.sell(company.buildOrder([line], { position: { lat: 1.5, lng: 2 }, tmpNumber: 'TMP-A-1' }));
  apply('order.cancel', { orderId: apply('order.draft', company.buildOrder([line])), reason: UNUSUAL_TEXT });
  apply('return.record', company.buildReturn(invoiceId, [{ orderLineId: line.id, qty: 0.5, unsellable: true }]));
  apply('payment.reverse', { paymentId: apply('payment.record', company.buildPayment(100.001)), reason: 'Bounced' });
  apply('opening.invoice', { customerId, number: 'INV-000001', date: '2020-02-29', amount: 0.001 });
  apply('opening.credit', { customerId, number: 'CN-000001', date: '2020-02-29', amount: 5 });
  const toWarehouseId = apply('warehouse.save', { name: 'Depot', type: 'main', ownerUserId: adminId });
  apply('stock.transfer', { warehouseId, toWarehouseId, lines: [{ productId, qty: 1 }] });
  apply('stock.count', { warehouseId, lines: [{ productId, qty: 0 }] });
  company.submit(company.repId, 'payment.record', company.buildPayment(5, { journalId: randomUUID() }));
  apply('case.update', { id: apply('case.open', { customerId, subject: UNUSUAL_TEXT }), status: 'in_progress' });
  apply('route.publish', { repId: company.repId, date: company.timestamp.slice(0, 10), customerIds: [customerId] });
  apply('visit.checkOut', { id: apply('visit.checkIn', { customerId, position: { lat: 1.5, lng: 2 } }) });
  const issuedNumbers = [{ tmpNumber: 'TMP-A-2', collection: 'orders', id: randomUUID(), isWithdrawn: true }];
  const count = { warehouseId, lines: [{ productId, qty: 0.125 }] };
  apply('dayClose.accept', { id: apply('dayClose.submit', { countedCash: 100.001, count, issuedNumbers }) });
  const times = { createdAt: company.timestamp, expiresAt: company.timestamp };
  company.addVerifiedOtpRequest({
    action: 'orderCancel',
    targetId: invoiceId,
    note: '',
    attemptsLeft: 3,
    codeHash: 'ab',
    ...times,
  });
  return company;
}

const sample = buildSampleCompany();
let testDatabase;
let updatedAt;

before(async () => {
  testDatabase = await createTestDatabase();
  const dependencies = { database: testDatabase.database, clock: systemClock };
  updatedAt = await writeCompanyRecords(dependencies, sample.id, ({ records, timestamp }) => {
    for (const collection of sample.records.listCollections()) {
      for (const record of sample.records.list(collection)) records.put(collection, structuredClone(record));
    }
    return timestamp;
  });
});
after(() => testDatabase.drop());

for (const collection of sample.records.listCollections()) {
  test(`${collection} records round-trip exactly`, async () => {
    const expected = sample.records
      .list(collection)
      .map((record) => ({ ...record, updatedAt }))
      .sort((left, right) => compareStrings(left.id, right.id));
    assert.deepEqual(await selectStoredRecords(testDatabase.database, { companyId: sample.id, collection }), expected);
  });
}

test('each model declares exactly the columns and types of its table', async () => {
  const sql = `
    SELECT '"' || attname || '"' AS name, atttypid = (($types::json) ->> ('"' || attname || '"'))::regtype AS "isTypeEqual"
    FROM pg_attribute WHERE attrelid = $table::regclass AND attnum > 0 AND NOT attisdropped`;
  for (const table of listTables()) {
    const types = {
      '"company_id"': 'uuid',
      ...Object.fromEntries(table.columns.map(({ name, sqlType }) => [name, sqlType])),
    };
    const rows = await selectRows(testDatabase.database, sql, { table: table.name, types: JSON.stringify(types) });
    const expected = Object.keys(types).map((name) => ({ name, isTypeEqual: true }));
    assert.deepEqual({ [table.name]: new Set(rows) }, { [table.name]: new Set(expected) });
  }
});

test('each synced table has the index that pulls use', async () => {
  const sql = "SELECT tablename FROM pg_indexes WHERE indexdef LIKE '%(company_id, updated_at, id)'";
  const indexedNames = (await selectRows(testDatabase.database, sql)).map(({ tablename }) => tablename);
  assert.deepEqual(
    SYNCED_TABLES.map(({ name }) => name).filter((name) => !indexedNames.includes(name)),
    [],
  );
});

for (const [violation, sql] of [
  ['a residual above the total', 'UPDATE invoices SET residual = total + 1'],
  ['a total that is not subtotal plus tax', 'UPDATE orders SET total = total + 0.001'],
  ['a repeated order number', "UPDATE orders SET number = 'SO-000001'"],
  ['more unallocated than paid', 'UPDATE payments SET unallocated = amount + 1'],
  ['a repeated customer code', "UPDATE customers SET code_key = 'a'"],
]) {
  test(`the schema rejects ${violation}`, async () => {
    await assert.rejects(testDatabase.database.query(sql), (error) => error.parent.code.startsWith('23'));
  });
}
