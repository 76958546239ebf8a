import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { getDateInZone, isInvoiceOverdue, subtractDecimals, sumDecimals } from '@roadtill/core';
import { createLogger, pushOperations, selectStoredRecords } from '@roadtill/server';
import { buildOperation, createTestDatabase } from '@roadtill/server/test';
import { seedDemoCompany } from './seedDemoCompany.js';

const listDistinct = (records, field) => [...new Set(records.map((record) => record[field]))].sort();

class DemoFixture {
  async open() {
    this.testDatabase = await createTestDatabase();
    return this;
  }

  /** Seeds at `localTime`, in this machine's time zone, which is also the demo company's. */
  async seed(localTime, options) {
    const now = new Date(localTime);
    this.dependencies = {
      database: this.testDatabase.database,
      clock: { now: () => now },
      logger: createLogger('error'),
    };
    Object.assign(this, await seedDemoCompany(this.dependencies, options));
    const [{ timeZone }] = await this.list('companies');
    this.today = getDateInZone(now, timeZone);
  }

  list(collection) {
    return selectStoredRecords(this.testDatabase.database, { companyId: this.companyId, collection });
  }
}

async function seedShortHistory(context, localTime) {
  const demo = await new DemoFixture().open();
  context.after(() => demo.testDatabase.drop());
  await demo.seed(localTime, { historyDays: 10 });
  return demo;
}

describe('a year of demo trade', () => {
  const demo = new DemoFixture();
  before(async () => (await demo.open()).seed('2027-06-16T14:00'));
  after(() => demo.testDatabase.drop());

  test('breaks no rule', () => {
    assert.deepEqual(demo.refusals, []);
  });

  test('has orders in every state', async () => {
    assert.deepEqual(listDistinct(await demo.list('orders'), 'state'), ['cancelled', 'confirmed', 'draft', 'invoiced']);
  });

  test('has overdue and partly paid invoices', async () => {
    const overdueInvoices = (await demo.list('invoices')).filter((invoice) => isInvoiceOverdue(invoice, demo.today));

    assert.deepEqual(listDistinct(overdueInvoices, 'state'), ['open', 'partial']);
  });

  test('leaves work for a Manager', async () => {
    const openItems = (await demo.list('reviewItems')).filter(({ state }) => state === 'open');

    for (const kind of ['failed', 'flagged', 'newCustomer'])
      assert.ok(listDistinct(openItems, 'kind').includes(kind), kind);
    assert.deepEqual(listDistinct(await demo.list('otpRequests'), 'action'), ['creditLimit', 'orderCancel']);
  });

  test('has balances that equal its open invoices less credit on account', async () => {
    const customers = await demo.list('customers');
    const openTotal = sumDecimals(await demo.list('invoices'), ({ residual }) => residual);
    const creditTotal = sumDecimals(customers, ({ credit }) => credit);

    assert.equal(
      sumDecimals(customers, ({ balance }) => balance),
      subtractDecimals(openTotal, creditTotal),
    );
  });
});

test('just after midnight every van has sold today, and nothing is dated in the future', async (context) => {
  const localTime = '2027-01-01T00:02';
  const demo = await seedShortHistory(context, localTime);

  const todaysInvoices = (await demo.list('invoices')).filter(({ date }) => date === demo.today);

  assert.equal(listDistinct(todaysInvoices, 'repId').length, 3);
  assert.ok(todaysInvoices.every(({ createdAt }) => new Date(createdAt) <= new Date(localTime)));
});

test('a second start on the same day adds nothing', async (context) => {
  const demo = await seedShortHistory(context, '2027-06-16T09:00');
  const operationCount = (await demo.list('operations')).length;

  await demo.seed('2027-06-16T20:00');

  assert.equal((await demo.list('operations')).length, operationCount);
});

test('a later start adds trade for each day since', async (context) => {
  const demo = await seedShortHistory(context, '2027-06-16T09:00');

  await demo.seed('2027-06-19T09:00');

  assert.deepEqual(demo.refusals, []);
  assert.deepEqual(listDistinct(await demo.list('invoices'), 'date').slice(-3), [
    '2027-06-17',
    '2027-06-18',
    '2027-06-19',
  ]);
});

test('a later start skips what a changed setting forbids, and leaves no failed sale to review', async (context) => {
  const demo = await seedShortHistory(context, '2027-06-16T09:00');
  const operations = [buildOperation('feature.set', { feature: 'orders', roles: [] })];
  await pushOperations(demo.dependencies, demo.users.admin, { deviceId: 'test', operations });
  const reviewItemCount = (await demo.list('reviewItems')).length;

  await demo.seed('2027-06-17T09:00');

  assert.ok(demo.refusals.some(({ type }) => type === 'order.confirm'));
  assert.equal((await demo.list('reviewItems')).length, reviewItemCount);
});
