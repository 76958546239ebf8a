import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeSpreadsheetText, encodeSpreadsheetText } from './spreadsheetText.js';

test('text that starts like a formula gets an apostrophe', () => {
  for (const text of ['=A1', '+44 20 7946 0000', '-5', '@home', '\t=A1']) {
    assert.equal(encodeSpreadsheetText(text), `'${text}`);
  }
});

test('text that a spreadsheet would convert becomes a string constant', () => {
  for (const text of ['00417', '5012345678900', '1E5', '1.50', '3/4', '10-12', 'MAR-1', 'SEPT2', '020 7946', 'TRUE']) {
    assert.equal(encodeSpreadsheetText(text), `="${text}"`);
  }
});

test('other text is unchanged', () => {
  for (const text of ['', '417', 'INV-000001', 'C-0142', '7 Eleven', 'May', "'t Hoekje", 'Café "Sol"']) {
    assert.equal(encodeSpreadsheetText(text), text);
  }
});

test('decoding restores any text', () => {
  const texts = fc.string({ unit: fc.constantFrom(...`'="+-@01e ./`), maxLength: 6 });
  fc.assert(
    fc.property(texts, (text) => assert.equal(decodeSpreadsheetText(encodeSpreadsheetText(text)), text)),
    { seed: 1, numRuns: 5000 },
  );
});
