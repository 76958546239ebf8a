import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseNumber } from './parseNumber.js';

const options = { maxDecimals: 3, keypadSeparator: '.' };

const EXPECTED_VALUES = [
  ['47,50', 47.5],
  ['47.50', 47.5],
  [' 12 ', 12],
  ['.5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  ['1.250', 1.25],
  ['١٢', 12],
  ['۱۲', 12],
  ['٤٠٫٥٠', 40.5],
  ['١٬٢٣٤', 1234],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['1 234,50', 1234.5],
  ['1’234.50', 1234.5],
  ['1,234,567', 1234567],
  ['12,34,567.80', 1234567.8],
];

const EXPECTED_ERROR_CODES = [
  ['', 'empty'],
  ['4,7,5', 'malformed'],
  ['1 2', 'malformed'],
  ['1e3', 'malformed'],
  ['.', 'malformed'],
  ['1,23.4', 'malformed'],
  ['1,234', 'ambiguous'],
  ['-5', 'negative'],
  ['0.0001', 'precision'],
  ['1000000000000', 'range'],
];

for (const [text, expectedValue] of EXPECTED_VALUES) {
  test(`parses "${text}" as ${expectedValue}`, () => {
    assert.deepEqual(parseNumber(text, options), { value: expectedValue });
  });
}

for (const [text, expectedCode] of EXPECTED_ERROR_CODES) {
  test(`rejects "${text}" with code ${expectedCode}`, () => {
    assert.equal(parseNumber(text, options).code, expectedCode);
  });
}

test('a known decimal separator makes the other one a group separator', () => {
  assert.equal(parseNumber('1.234', { maxDecimals: 3, decimalSeparator: ',' }).value, 1234);
});

test('a three-digit group typed into a whole-number field is thousands, whatever the keypad', () => {
  const parseWholeNumber = (text) => parseNumber(text, { maxDecimals: 0, keypadSeparator: '.' }).value;
  assert.deepEqual(['50.000', '50,000'].map(parseWholeNumber), [50000, 50000]);
});
