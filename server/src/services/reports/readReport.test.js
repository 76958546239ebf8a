import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';
import { applyAs, createReportScenario } from '../../../test/reportScenario.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
  company = await createReportScenario(server);
});
after(() => server.stop());

async function getReport(name, query, client = company.manager) {
  const { status, body } = await client.get(`/reports/${name}`, query);
  assert.equal(status, 200, body.error?.message);
  return body;
}

const pickColumns = ({ rows }, ...keys) => rows.map((row) => keys.map((key) => row[key]));

describe('sales', () => {
  for (const groupBy of ['day', 'month', 'rep', 'product', 'customer']) {
    test(`totals by ${groupBy} are net of returns, without opening documents or undelivered orders`, async () => {
      const { totals } = await getReport('sales', { groupBy });
      assert.deepEqual(totals, { sales: 47.6, returns: -3.3, net: 44.3, tax: 2.01, total: 46.31 });
    });
  }

  test('a return counts in its own month, in the company’s time zone', async () => {
    assert.deepEqual(pickColumns(await getReport('sales', { groupBy: 'month' }), 'name', 'net', 'tax'), [
      ['2031-04', -3.3, -0.17],
      ['2031-03', 47.6, 2.18],
    ]);
  });

  test('both ends of the period are included', async () => {
    assert.deepEqual(pickColumns(await getReport('sales', { from: '2031-03-10', to: '2031-03-31' }), 'name', 'total'), [
      ['2031-03-31', 34.65],
      ['2031-03-10', 15.13],
    ]);
  });

  test('reps are ranked by net sales', async () => {
    assert.deepEqual(pickColumns(await getReport('sales', { groupBy: 'rep' }), 'name', 'net'), [
      ['Bob', 33],
      ['Ann', 11.3],
    ]);
  });

  test('an invoice’s tax is shared among its taxable products without gaining a cent', async () => {
    // Rounded alone, the juice's 0.035 would be 0.04.
    assert.deepEqual(pickColumns(await getReport('sales', { groupBy: 'product' }), 'code', 'qty', 'net', 'tax'), [
      ['WATER', 12, 39.6, 1.98],
      ['BREAD', 2, 4, 0],
      ['JUICE', 1, 0.7, 0.03],
    ]);
  });

  for (const [currency, price, expectedTaxes] of [
    ['JPY', 10, [0, 1, 1]],
    ['KWD', 0.01, [0, 0.001, 0.001]],
  ]) {
    test(`tax shares have the decimals of ${currency}`, async () => {
      const other = await CompanyFixture.create(server, { currency, taxRate: 0.05 });
      const productIds = await Promise.all([1, 2, 3].map(() => other.addProduct({ price })));
      const lines = productIds.map((productId) => other.buildLine(productId, 1, { unitPrice: price }));
      await other.sell(productIds[0], 1, { lines, taxRate: 0.05 });

      const { rows } = await getReport('sales', { groupBy: 'product' }, other.manager);
      assert.deepEqual(rows.map(({ tax }) => tax).sort(), expectedTaxes);
    });
  }
});

describe('free goods', () => {
  test('promotions, manual lines and returned units are apart', async () => {
    assert.deepEqual(pickColumns(await getReport('freeGoods'), 'name', 'promotion', 'manual', 'returned', 'net'), [
      ['Bob', 1.4, 0, 0, 1.4],
      ['Ann', 0, 3.3, -3.3, 0],
    ]);
  });

  test('a later return leaves the period as it was', async () => {
    const report = await getReport('freeGoods', { groupBy: 'product', to: '2031-03-31' });
    assert.deepEqual(pickColumns(report, 'name', 'qty', 'net'), [
      ['Water', 1, 3.3],
      ['Juice', 2, 1.4],
    ]);
  });

  test('units that come back in pieces cancel exactly the value given', async () => {
    const other = await CompanyFixture.create(server);
    const productId = await other.addProduct({ price: 0.335 });
    const sale = await other.sell(productId, 3, {
      lines: [other.buildLine(productId, 3, { unitPrice: 0.335, foc: true })],
    });
    for (const qty of [1, 1, 1]) await other.apply('return.record', other.buildReturn(sale, qty));

    const { totals } = await getReport('freeGoods', {}, other.manager);
    assert.deepEqual(totals, { promotion: 0, manual: 1.01, returned: -1.01, net: 0 });
  });
});

describe('takings', () => {
  test('a journal shows what was received and what was reversed', async () => {
    assert.deepEqual(pickColumns(await getReport('takings'), 'name', 'received', 'reversed', 'net'), [
      ['Cash', 50, -10, 40],
    ]);
  });

  test('a reversal counts on its own date', async () => {
    assert.deepEqual(pickColumns(await getReport('takings', { groupBy: 'month' }), 'name', 'net'), [
      ['2031-04', -10],
      ['2031-03', 50],
    ]);
  });

  test('a reversal counts against the rep who took the payment', async () => {
    assert.deepEqual(pickColumns(await getReport('takings', { groupBy: 'rep' }), 'name', 'net'), [
      ['Bob', 40],
      ['Ann', 0],
    ]);
  });
});

describe('aged receivables', () => {
  test('open invoices and credit on account add up to each customer’s balance', async () => {
    const report = await getReport('agedReceivables');
    assert.deepEqual(pickColumns(report, 'name', 'days1To30', 'credit', 'balance'), [
      ['Alba', 111.66, 0, 111.66],
      ['Bay', 0, -12.35, -12.35],
    ]);
    for (const { key, balance } of report.rows)
      assert.equal((await company.getRecord('customers', key)).balance, balance);
  });

  test('an invoice moves to the next bucket the day after each boundary', async () => {
    const other = await CompanyFixture.create(server);
    // On 31 March these are 0, 1, 30, 31, 60, 61, 90 and 91 days overdue.
    const dueDates = [
      '2031-03-31',
      '2031-03-30',
      '2031-03-01',
      '2031-02-28',
      '2031-01-30',
      '2031-01-29',
      '2030-12-31',
      '2030-12-30',
    ];
    for (const [index, dueDate] of dueDates.entries()) {
      const invoice = {
        customerId: other.customerId,
        number: dueDate,
        date: '2030-12-01',
        dueDate,
        amount: 2 ** index,
      };
      await applyAs(other, other.manager, 'opening.invoice', invoice);
    }

    const { totals } = await getReport('agedReceivables', {}, other.manager);
    assert.deepEqual(totals, {
      notDue: 1,
      days1To30: 6,
      days31To60: 24,
      days61To90: 96,
      over90: 128,
      credit: 0,
      balance: 255,
    });
  });

  test('a date is refused, not ignored', async () => {
    const { status, body } = await company.manager.get('/reports/agedReceivables', { to: '2031-03-01' });
    assert.deepEqual([status, body.error.details.field], [400, 'to']);
  });
});

test('another company’s reports are empty', async () => {
  const other = await CompanyFixture.create(server);
  for (const name of ['sales', 'freeGoods', 'takings', 'agedReceivables']) {
    const { rows, totals } = await getReport(name, {}, other.admin);
    assert.deepEqual([rows, new Set(Object.values(totals))], [[], new Set([0])]);
  }
});

test('a rep cannot read a report', async () => {
  assert.equal((await company.rep.get('/reports/sales')).status, 403);
});

test('an unknown grouping is refused with the valid ones', async () => {
  const { body } = await company.manager.get('/reports/takings', { groupBy: 'product' });
  assert.equal(body.error.message, 'Use one of: journal, rep, day, month. (groupBy)');
});
