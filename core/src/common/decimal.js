import Big from 'big.js';

// Amounts and quantities are plain numbers with at most 3 decimals. Never combine them with + - * /.
const SCALE = 1000;

// Below this magnitude a double converts to integer thousandths exactly, which is much faster than Big.
const MAX_SCALABLE = 1e12;
const MAX_EXACT_INTEGER = MAX_SCALABLE * SCALE;

// Literals, because the language does not require `10 ** n` to be exact.
const POWERS_OF_TEN = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6];

/** Adds two amounts or quantities exactly. */
export function addDecimals(left, right) {
  if (Math.abs(left) > MAX_SCALABLE || Math.abs(right) > MAX_SCALABLE) return Big(left).plus(right).toNumber();
  return (Math.round(left * SCALE) + Math.round(right * SCALE)) / SCALE;
}

export function subtractDecimals(left, right) {
  return addDecimals(left, negateDecimal(right));
}

/** Negates without producing -0. */
export function negateDecimal(value) {
  return 0 - value;
}

export function sumDecimals(items, getValue = (item) => item) {
  let total = 0;
  for (const item of items) total = addDecimals(total, getValue(item));
  return total;
}

/** Multiplies exactly, then rounds half-up to `decimals`. */
export function multiplyDecimals(left, right, decimals) {
  // The usual line, a whole quantity at a price in whole minor units, needs no rounding.
  if (Number.isInteger(left) && hasMaxDecimals(right, decimals)) {
    const scale = POWERS_OF_TEN[decimals];
    const scaledProduct = left * Math.round(right * scale);
    if (Math.abs(scaledProduct) < MAX_EXACT_INTEGER) return scaledProduct / scale;
  }
  return Big(left).times(right).round(decimals, Big.roundHalfUp).toNumber();
}

/** Returns how many whole times `divisor` fits into `dividend`. */
export function divideToInteger(dividend, divisor) {
  return Big(dividend).div(divisor).round(0, Big.roundDown).toNumber();
}

export function hasMaxDecimals(value, decimals) {
  const scale = POWERS_OF_TEN[decimals];
  const scaledValue = Math.round(value * scale);
  if (Math.abs(scaledValue) < MAX_EXACT_INTEGER) return scaledValue / scale === value;
  return Number(value.toFixed(decimals)) === value;
}
