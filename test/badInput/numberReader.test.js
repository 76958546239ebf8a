import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parseNumber } from '@roadtill/core';
import fc from 'fast-check';
import { SCALE, SEED } from './mutations.js';

const PARAMETERS = { seed: SEED, numRuns: 2000 * SCALE };
const FORMATS = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG', 'fa-IR', 'he-IL'].map(
  (locale) => new Intl.NumberFormat(locale),
);

const numberLikeTexts = fc.stringOf(fc.constantFrom(..."0019..,, '-+e٣۴٫٬\u00a0\u200f\0"), { maxLength: 16 });
const optionArbitraries = {
  maxDecimals: fc.nat(4),
  decimalSeparator: fc.constantFrom(undefined, '.', ','),
  keypadSeparator: fc.constantFrom(undefined, '.', ','),
  allowNegative: fc.boolean(),
};

it('any text gives either a message or a number within the options', () => {
  const texts = fc.oneof(numberLikeTexts, numberLikeTexts, fc.string16bits());
  const property = fc.property(texts, fc.record(optionArbitraries), (text, options) => {
    const { value, error } = parseNumber(text, options);
    if (error) return assert.equal(value, undefined);
    assert.equal(Number(value.toFixed(options.maxDecimals)), value);
    assert.ok(Math.abs(value) < 1e12 && (options.allowNegative || value >= 0));
  });
  fc.assert(property, PARAMETERS);
});

it('a number as any locale writes it is read as itself or refused as ambiguous', () => {
  const values = fc
    .tuple(fc.integer(), fc.nat(9), fc.nat(3))
    .map(([digits, length, decimals]) => (digits % 10 ** length) / 10 ** decimals + 0);
  const property = fc.property(values, fc.constantFrom(...FORMATS), (expected, format) => {
    const { value, code } = parseNumber(format.format(expected), { maxDecimals: 3, allowNegative: true });
    if (code !== 'ambiguous') assert.equal(value, expected);
  });
  fc.assert(property, PARAMETERS);
});
