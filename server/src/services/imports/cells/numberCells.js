import { negateDecimal, normalizeDigits, parseNumber } from '@roadtill/core';
import { removeFloatNoise } from './cellText.js';
import { isAnyCurrencySign, isCurrencySign } from './currencySigns.js';

const SEPARATORS = { point: '.', comma: ',' };
// Every digit is read here. The operations' schemas refuse excess decimals.
const MAX_READ_DECIMALS = 30;
const NOT_A_NUMBER = { error: 'is not a number' };

// The prefix, the digits with their separators, and the suffix. A point after a letter belongs to the prefix: "Rs.50".
const NUMBER_PARTS_PATTERN = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:.*\d)?)(\D*)$/u;
const SCIENTIFIC_PATTERN = /^-?[\d.,]+e[+-]?\d+$/i;
const SIGN_MARKS_PATTERN = /[-−–+()]|\b[cd]r\b/gi;
const POSITIVE_MARKS = ['', '+', 'dr'];
const NEGATIVE_MARKS = ['-', '−', '–', '()', 'cr'];

export const DECIMAL_CONVENTION = {
  id: 'decimal',
  labels: { point: 'A point marks the decimals', comma: 'A comma marks the decimals' },
  formatValue: (value) => (Number.isInteger(value) ? String(value) : `${value} (less than ${Math.ceil(value)})`),
};

/** Reads a number with accounting negatives and, if `currency` is given, that currency's sign. */
function readNumber(cell, convention, currency) {
  if (typeof cell === 'number') return Number.isFinite(cell) ? { value: removeFloatNoise(cell) } : NOT_A_NUMBER;
  if (SCIENTIFIC_PATTERN.test(cell)) return { error: 'may have been rounded by the spreadsheet. Write it in full' };
  // "12,-" is a whole amount, not a negative one.
  const text = normalizeDigits(cell)
    .replace(/\p{Cf}/gu, '')
    .replace(/(?<=\d)[.,][-–]*(?=\s|$)/, '');
  const [, prefix, digits, suffix] = text.match(NUMBER_PARTS_PATTERN) ?? [];
  if (!digits) return NOT_A_NUMBER;

  const affixes = `${prefix} ${suffix}`;
  const unknownSign = affixes
    .replace(SIGN_MARKS_PATTERN, ' ')
    .split(/\s+/)
    .find((sign) => sign !== '' && !(currency && isCurrencySign(sign, currency)));
  if (unknownSign) {
    return currency && isAnyCurrencySign(unknownSign)
      ? { error: `is not in ${currency}, the company’s currency` }
      : NOT_A_NUMBER;
  }

  const { value, code } = parseNumber(digits, {
    maxDecimals: MAX_READ_DECIMALS,
    decimalSeparator: SEPARATORS[convention],
  });
  if (code) return code === 'range' ? { error: 'is too large' } : NOT_A_NUMBER;
  const marks = (affixes.match(SIGN_MARKS_PATTERN) ?? []).join('').toLowerCase();
  if (NEGATIVE_MARKS.includes(marks)) return { value: negateDecimal(removeFloatNoise(value)) };
  return POSITIVE_MARKS.includes(marks) ? { value: removeFloatNoise(value) } : NOT_A_NUMBER;
}

export function readQuantity(cell, { convention }) {
  return readNumber(cell, convention);
}

export function readMoney(cell, { convention, currency }) {
  // Excel's accounting format writes zero as "$ -".
  const isDash = /^\D*-\D*$/.test(cell) && isCurrencySign(String(cell).replace('-', ''), currency);
  return isDash ? { value: 0 } : readNumber(cell, convention, currency);
}

export function readCreditLimit(cell, context) {
  return /^(?:no limit|unlimited)$/i.test(cell) ? { value: null } : readMoney(cell, context);
}

/** A coordinate has no thousands, so either separator marks its decimals. It keeps all its digits. */
export function readCoordinate(cell) {
  const text = String(cell).replace(',', '.').replace(/°$/, '');
  const { value, code } = parseNumber(text, {
    maxDecimals: MAX_READ_DECIMALS,
    decimalSeparator: '.',
    allowNegative: true,
  });
  return code ? NOT_A_NUMBER : { value };
}
