import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { readImportFile } from '../readImportFile.js';

/** Reads `cells` as one column of opening invoices. Returns their values or refusals, or the open question's id. */
async function readColumn(field, cells, options) {
  const records = cells.map((cell, number) => ({
    customer: 'C1',
    number,
    date: '2026-01-31',
    amount: 1,
    [field]: cell,
  }));
  const { rows, questions } = await readImportFile(Buffer.from(Papa.unparse(records)), {
    kind: 'invoices',
    currency: 'USD',
    ...options,
  });
  return rows ? rows.map(({ values, message }) => message ?? values[field]) : questions[0].id;
}

const AMOUNT_SPELLINGS = [
  [1234.5, ['1,234.50', '1.234,50', '1 234,5', '1’234.50', '$1,234.50', '1234.50 usd', 'US$ 1234.5', '١٢٣٤٫٥']],
  [-12.5, ['-12.50', '(12.50)', '12.50-', '-$12.50', '$ (12.50)', '12.50 CR', '−12,5']],
  [12, ['12,-', '12.', '+12', '12 Dr']],
  [0.3, ['0.30000000000000004', '.3', '0.29999999999999716']],
  [0, ['$ -', '-0']],
];

for (const [expected, cells] of AMOUNT_SPELLINGS) {
  test(`every spelling of ${expected} is read`, async () => {
    for (const cell of cells) assert.deepEqual(await readColumn('amount', [cell]), [expected], cell);
  });
}

test('local signs of the company’s currency are accepted', async () => {
  const cellsByCurrency = { EUR: '5,50 €', INR: 'Rs.5.50', KES: 'KSh 5.50', KWD: '5.5 د.ك.', BRL: 'R$ 5,50' };
  for (const [currency, cell] of Object.entries(cellsByCurrency)) {
    assert.deepEqual(await readColumn('amount', [cell], { currency }), [5.5], cell);
  }
});

test('another currency is refused', async () => {
  for (const message of await readColumn('amount', ['€5', '5 GBP', 'CA$5'])) assert.match(message, /is not in USD/);
});

test('text that only resembles a number is refused', async () => {
  for (const message of await readColumn('amount', ['4,7,5', '5k', '10%', '-', '(5', '-(5)', '1-2', '12 34'])) {
    assert.match(message, /is not a number/);
  }
});

test('another cell of the column proves what 1,234 means', async () => {
  assert.deepEqual(await readColumn('amount', ['1,234', '5.50']), [1234, 5.5]);
  assert.deepEqual(await readColumn('amount', ['1,234', '5,50']), [1.234, 5.5]);
});

test('1,234 is asked about when its column proves nothing', async () => {
  assert.equal(await readColumn('amount', ['1,234', '5']), 'decimal.amount');
});

test('a column that mixes separators proves nothing', async () => {
  assert.equal(await readColumn('amount', ['1,234', '5.50', '6,50']), 'decimal.amount');
});

test('an answer settles what 1,234 means', async () => {
  assert.deepEqual(await readColumn('amount', ['1,234'], { answers: { decimal: 'point' } }), [1234]);
});

test('every unambiguous spelling of a date is read', async () => {
  const cells = [
    '2026-03-14',
    '2026/3/14',
    '20260314',
    '14.03.2026',
    '3/14/2026 2:05 PM',
    '14-Mar-26',
    'Sat, March 14th, 2026',
  ];
  for (const cell of cells) assert.deepEqual(await readColumn('date', [cell]), ['2026-03-14'], cell);
});

test('another cell of the column proves what 03/04/2026 means', async () => {
  assert.deepEqual(await readColumn('date', ['03/04/2026', '25/04/2026']), ['2026-04-03', '2026-04-25']);
  assert.deepEqual(await readColumn('date', ['03/04/2026', '04/25/2026']), ['2026-03-04', '2026-04-25']);
});

test('03/04/2026 is asked about when its column proves nothing', async () => {
  assert.equal(await readColumn('date', ['03/04/2026', '2026-04-25']), 'dateOrder.date');
});

test('a date that contradicts the answer is refused, and does not overrule it', async () => {
  assert.deepEqual(await readColumn('date', ['03/04/2026', '25/04/2026'], { answers: { dateOrder: 'mdy' } }), [
    '2026-03-04',
    'Date “25/04/2026” does not fit the answer “Month first”.',
  ]);
});

test('a day that does not exist is refused', async () => {
  for (const message of await readColumn('date', ['2026-02-29', '31/04/2026', '5 Foo 2026']))
    assert.match(message, /is not a date/);
});
