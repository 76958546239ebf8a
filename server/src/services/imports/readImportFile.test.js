import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readImportFile } from './readImportFile.js';

const WATER = { sku: '00417', name: 'Water', price: 9.5 };

const readText = (kind, text, choices) => readImportFile(Buffer.from(text), { kind, currency: 'USD', ...choices });

async function readOutcomes(kind, text, choices) {
  const { rows } = await readText(kind, text, choices);
  return rows.map(({ values, status }) => values ?? status);
}

const PRODUCT_FILES = {
  'semicolons and a decimal comma': 'SKU;Name;Price\r\n00417;Water;9,5\r\n',
  'tabs and capitals': 'ITEM CODE\tITEM NAME\tRATE\n00417\tWater\t9.5',
  'a title that holds commas': 'Prices, north, 2026\n\nInternal Reference;Name*;Sales Price\n;;\n00417;Water;9,5',
  'a sep= line': 'sep=|\nsku|display_name|unit_price\n00417|Water|9.5',
  'a currency in a heading': 'SKU,Name,Price ($)\n00417,Water,9.5',
  'spaces before quotes': 'SKU, Name, UnitPrice\n00417, "Water", 9.5',
  'protected text': 'SKU,Name,Price\n"=""00417""",Water,9.5',
};

for (const [description, text] of Object.entries(PRODUCT_FILES)) {
  test(`a file with ${description} gives the clean result`, async () => {
    assert.deepEqual(await readOutcomes('products', text), [WATER]);
  });
}

test('row numbers count empty rows, but not a sep= line or a line break in a cell', async () => {
  const { rows } = await readText('products', 'sep=,\nTitle\n\nSKU,Name\nA,"Two\nlines"\n\nB,Rice');
  assert.deepEqual(
    rows.map(({ rowNumber }) => rowNumber),
    [4, 6],
  );
});

test('an address is joined from its parts, and two addresses are never mixed', async () => {
  const text =
    'AccountNumber,*ContactName,SAAddressLine1,SACity,POPostalCode,POCity,POAddressLine1\nC1,Deli,,Hull,01234,Leeds,4 Mill Lane';
  assert.deepEqual(await readOutcomes('customers', text), [
    { code: 'C1', name: 'Deli', address: '4 Mill Lane, Leeds, 01234' },
  ]);
});

test('a Discontinued column is the opposite of Active', async () => {
  assert.deepEqual(await readOutcomes('products', 'SKU,Discontinued\nA,1'), [{ sku: 'A', active: false }]);
});

test('a price in another currency is not matched', async () => {
  assert.deepEqual((await readText('products', 'SKU,Name,Price (EUR)\nA,Water,5')).mapping.price, []);
});

test('two columns that fit equally are left to the user', async () => {
  const { mappingErrors } = await readText('stock', 'Product,Quantity,Counted Quantity\n[A] Water,16,0');
  assert.match(mappingErrors.qty, /“Quantity” \(column B\) or “Counted Quantity” \(column C\)/);
});

test('a chosen column overrides the matching', async () => {
  const text = 'Product,Quantity,Counted Quantity\n[A] Water,16,3';
  assert.deepEqual(await readOutcomes('stock', text, { mapping: { qty: ['C'] } }), [{ sku: 'A', qty: 3 }]);
});

test('an invoice’s total is not taken as due when the file also says what was paid', async () => {
  const { mappingErrors } = await readText('invoices', 'Customer,Number,Date,Total,Paid\nC1,1,2026-01-31,100,40');
  assert.deepEqual(Object.keys(mappingErrors), ['amount']);
});

test('a first row without known headings is asked about', async () => {
  const { questions } = await readText('stock', 'A,5\nB,6');
  assert.equal(questions[0].title, 'Does row 1 hold the column headings?');
});

test('a file without headings keeps its first row', async () => {
  const choices = { answers: { headings: 'no' }, mapping: { sku: ['A'], qty: ['B'] } };
  assert.deepEqual((await readOutcomes('stock', 'A,5\nB,6', choices))[0], { sku: 'A', qty: 5 });
});

test('totals and repeated headings are skipped', async () => {
  assert.deepEqual(await readOutcomes('stock', 'SKU,Qty\nA,5\nSKU,Qty\nGrand total:,5'), [
    { sku: 'A', qty: 5 },
    'skipped',
    'skipped',
  ]);
});

test('a customer called Total is no totals row', async () => {
  assert.deepEqual(await readOutcomes('customers', 'Name,Code\nTotal,17'), [{ code: '17', name: 'Total' }]);
});

test('a row shifted by an unquoted comma is refused, even if its last cell is blank', async () => {
  const outcomes = await readOutcomes('products', 'SKU,Price,Unit\nA,9,50,\nB,2,box\nC,3,50,box');
  assert.deepEqual(outcomes, ['refused', { sku: 'B', price: 2, uom: 'box' }, 'refused']);
});

test('a delimiter at the end of every row is ignored', async () => {
  assert.deepEqual((await readOutcomes('stock', 'SKU,Qty\nA,5,\nB,6,'))[0], { sku: 'A', qty: 5 });
});

test('rows that disagree about one SKU are all refused', async () => {
  assert.deepEqual(await readOutcomes('products', 'SKU,Price\nA,1\na,2'), ['refused', 'refused']);
});

test('a repeated product is imported once', async () => {
  assert.deepEqual(await readOutcomes('products', 'SKU,Price\nA,1\nA,1'), [{ sku: 'A', price: 1 }, 'skipped']);
});

test('a repeated count is refused, since it may be a second lot', async () => {
  assert.deepEqual(await readOutcomes('stock', 'SKU,Qty\nA,5\nA,5'), ['refused', 'refused']);
});

test('a SKU that a spreadsheet shortened is refused', async () => {
  assert.deepEqual(await readOutcomes('products', 'SKU,Price\n5.01235E+12,1'), ['refused']);
});

test('a row without a code is refused unless its name may stand in', async () => {
  const text = 'Code,Name\n,Deli';
  assert.deepEqual(await readOutcomes('customers', text), ['refused']);
  assert.deepEqual(await readOutcomes('customers', text, { answers: { missingCode: 'name' } }), [
    { code: 'Deli', name: 'Deli' },
  ]);
});

test('a credit limit of 0 means what the user answers', async () => {
  const readLimit = async (answers) =>
    (await readText('customers', 'Code,Credit limit\nC1,0', { answers })).rows?.[0].values.creditLimit;
  assert.equal(await readLimit({}), undefined);
  assert.equal(await readLimit({ zeroLimit: 'no-credit' }), 0);
  assert.equal(await readLimit({ zeroLimit: 'no-limit' }), null);
});
