import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPORT_KINDS, LIMITS, RuleError } from '@roadtill/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildWorkbook } from '../../../../test/buildWorkbook.js';
import { readImportFile } from '../readImportFile.js';

const readContent = (kind, content, choices) =>
  readImportFile(Buffer.from(content), { kind, currency: 'USD', ...choices });

async function readFirstRow(kind, sheetRows) {
  const { rows } = await readContent(kind, buildWorkbook({ Sheet1: sheetRows }));
  return rows[0];
}

test('a workbook’s row numbers count its empty rows', async () => {
  assert.equal((await readFirstRow('stock', [[], ['Count'], [], ['SKU', 'Qty'], [], ['A', 5]])).rowNumber, 6);
});

test('a workbook’s numbers are read as they are displayed', async () => {
  const { values } = await readFirstRow('products', [
    ['SKU', 'Price'],
    [{ value: 417, format: '00000' }, 0.1 + 0.2],
  ]);
  assert.deepEqual(values, { sku: '00417', price: 0.3 });
});

test('a workbook’s dates and decimals raise no question', async () => {
  const cells = ['C1', 7, { value: 46115, format: '[$-409]dd/mm/yyyy' }, { value: 1.125, format: '[$$-409]0.000_€' }];
  const { values } = await readFirstRow('invoices', [['Customer', 'Number', 'Date', 'Amount'], cells]);
  assert.deepEqual(values, { customer: 'C1', number: '7', date: '2026-04-03', amount: 1.125 });
});

test('a number formatted as another currency is refused', async () => {
  const { message } = await readFirstRow('products', [
    ['SKU', 'Price'],
    ['A', { value: 5, format: '0.00 [$€-407]' }],
  ]);
  assert.match(message, /“€ 5” is not in USD/);
});

test('a formula error is refused rather than read as blank', async () => {
  const { message } = await readFirstRow('customers', [
    ['Code', 'Credit limit'],
    ['C1', { error: '#N/A' }],
  ]);
  assert.equal(message, 'Credit limit “#N/A” is a formula error.');
});

test('the only sheet with known headings is chosen', async () => {
  const { rows } = await readContent(
    'stock',
    buildWorkbook({
      Notes: [['Read me']],
      Van: [
        ['SKU', 'Qty'],
        ['A', 5],
      ],
    }),
  );
  assert.deepEqual(rows[0].values, { sku: 'A', qty: 5 });
});

test('of two sheets with known headings, the user chooses', async () => {
  const workbook = buildWorkbook({
    North: [
      ['SKU', 'Qty'],
      ['A', 5],
    ],
    South: [
      ['SKU', 'Qty'],
      ['A', 6],
    ],
  });
  assert.equal((await readContent('stock', workbook)).rows, null);
  assert.equal((await readContent('stock', workbook, { answers: { sheet: 'South' } })).rows[0].values.qty, 6);
});

test('a small workbook that declares over 150 MB is refused before it is unzipped', async () => {
  const randomBytes = Uint8Array.from(fc.sample(fc.noBias(fc.nat(255)), { seed: 1, numRuns: 160_000 }));
  const workbook = buildWorkbook({ Sheet1: [['SKU', 'Qty']] }, { 'xl/sharedStrings.xml': randomBytes });
  const lastDirectoryEntryOffset = workbook.lastIndexOf('PK\x01\x02');
  const uncompressedSizeOffset = lastDirectoryEntryOffset + 24;
  workbook.writeUInt32LE(150 * 1024 * 1024, uncompressedSizeOffset);
  await assert.rejects(readContent('stock', workbook), /at most 150 MB once unzipped/);
});

test('a stray cell far from the table is refused before its grid is allocated', async () => {
  const sheetXml =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  const workbook = buildWorkbook({ Sheet1: [] }, { 'xl/worksheets/sheet0.xml': Buffer.from(sheetXml) });
  await assert.rejects(readContent('stock', workbook), /at most 20,000,000 cells/);
});

const UNREADABLE_FILES = [
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
  ['Latin-1 text', Buffer.from('SKU,Name\nA,Café', 'latin1'), /not UTF-8/],
  ['a truncated workbook', buildWorkbook({ Sheet1: [['SKU']] }).subarray(0, 200), /damaged/],
  ['an unclosed quote', 'SKU,Name\nA,"Water\nB,Rice', /Row 2 has a quotation mark/],
  ['an empty file', '\n,,\n', /is empty/],
  ['headings alone', 'SKU,Name\n', /no rows/],
];

for (const [description, content, expectedMessage] of UNREADABLE_FILES) {
  test(`the refusal of ${description} names the cause`, () =>
    assert.rejects(readContent('products', content), expectedMessage));
}

test('100,000 rows are read, and one more is refused', async () => {
  const text = ['SKU,Qty', ...Array.from({ length: LIMITS.importRows }, (_, index) => `P${index},1`)].join('\n');
  assert.equal((await readContent('stock', text)).rows.length, LIMITS.importRows);
  await assert.rejects(readContent('stock', `${text}\nextra,1`), /at most 100,000 rows/);
});

test('500 columns are read, and one more is refused', async () => {
  const buildText = (columnCount) => `SKU,Qty${',Note'.repeat(columnCount - 2)}\nA,1`;
  assert.equal((await readContent('stock', buildText(500))).columns.length, 500);
  await assert.rejects(readContent('stock', buildText(501)), /at most 500 columns/);
});

function createFileArbitrary(kind) {
  const headings = IMPORT_KINDS[kind].fields.map(({ label }) => label);
  const unit = fc.constantFrom(...'0129,.;/-()$€"\n eE\0é', '2026', 'Mar', 'Total', '__proto__');
  const date = fc.record({ value: fc.double(), format: fc.constant('yyyy-mm-dd') });
  const cell = fc.oneof(fc.string({ unit, maxLength: 8 }), fc.double(), date);
  const table = fc.array(fc.array(cell, { maxLength: 10 }), { maxLength: 5 }).map((rows) => [headings, ...rows]);
  const intactFile = fc.oneof(
    table.map((rows) => Buffer.from(Papa.unparse(rows))),
    table.map((rows) => buildWorkbook({ Sheet1: rows })),
  );
  const damagedFile = fc
    .tuple(intactFile, fc.nat(), fc.nat(255))
    .map(([bytes, offset, byte]) => bytes.with(offset % bytes.length, byte));
  return fc.oneof(intactFile, damagedFile, fc.uint8Array(), fc.string({ unit }));
}

for (const kind of Object.keys(IMPORT_KINDS)) {
  test(`any file of ${kind} is read or refused with a message, never with an internal error`, async () => {
    const property = fc.asyncProperty(createFileArbitrary(kind), async (content) => {
      const outcome = await readContent(kind, content, { answers: { headings: 'no' } }).catch((error) => error);
      assert.ok(outcome instanceof RuleError || Array.isArray(outcome.columns), outcome.stack);
    });
    await fc.assert(property, { seed: 6, numRuns: 150 });
  });
}
