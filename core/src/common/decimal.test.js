import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { getCurrencyDecimals } from './currency.js';
import { addDecimals, hasMaxDecimals, multiplyDecimals, subtractDecimals } from './decimal.js';

const amountArbitrary = fc.bigInt(-(5n * 10n ** 14n), 5n * 10n ** 14n).map((value) => Big(value.toString()).div(1000));

test('addition matches arbitrary-precision arithmetic up to the amount limit', () => {
  const property = fc.property(amountArbitrary, amountArbitrary, (left, right) =>
    left.plus(right).eq(addDecimals(left.toNumber(), right.toNumber())),
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('subtraction never yields negative zero', () => {
  assert.ok(Object.is(subtractDecimals(0.1, 0.1), 0));
});

test('multiplication rounds an exact half up where binary floating point rounds down', () => {
  assert.equal(multiplyDecimals(1, 1.005, 2), 1.01);
  assert.equal(multiplyDecimals(3.3, 1.05, 2), 3.47);
});

const decimalArbitrary = fc
  .record({ digits: fc.bigInt(0n, 10n ** 15n - 1n), digitCount: fc.integer({ min: 1, max: 15 }), decimals: fc.nat(6) })
  .map(({ digits, digitCount, decimals }) => Big(`${digits % 10n ** BigInt(digitCount)}e-${decimals}`));

test('multiplication by a whole quantity matches arbitrary-precision arithmetic', () => {
  const property = fc.property(fc.nat(1_000_000), decimalArbitrary, fc.nat(4), (qty, price, decimals) => {
    const expected = price.times(qty).round(decimals, Big.roundHalfUp).toNumber();
    assert.equal(multiplyDecimals(qty, price.toNumber(), decimals), expected);
  });
  fc.assert(property, { seed: 2, numRuns: 5000 });
});

test('the check of decimal places matches arbitrary-precision arithmetic', () => {
  const property = fc.property(decimalArbitrary, fc.nat(6), (value, decimals) => {
    assert.equal(hasMaxDecimals(value.toNumber(), decimals), value.round(decimals).eq(value));
  });
  fc.assert(property, { seed: 3, numRuns: 5000 });
});

test('decimal places are counted on the decimal value', () => {
  assert.equal(hasMaxDecimals(1.001, 3), true);
  assert.equal(hasMaxDecimals(1.0001, 3), false);
  assert.equal(hasMaxDecimals(1e-7, 4), false);
});

test('currencies have their ISO 4217 minor units', () => {
  assert.deepEqual(['USD', 'JPY', 'KWD', 'IQD', 'XAU'].map(getCurrencyDecimals), [2, 0, 3, 3, undefined]);
});
