import Big from 'big.js';

// Amounts and quantities are plain numbers with at most 3 decimals. Never combine them with + - * /.
const SCALE = 1000;

// Below this magnitude a double converts to integer thousandths exactly, which is much faster than Big.
const MAX_SCALABLE = 1e12;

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
  return Big(left).times(right).round(decimals, Big.roundHalfUp).toNumber();
}

/** Returns how many whole times `divisor` fits into `dividend`. */
export function divideToInteger(dividend, divisor) {
  return Big(dividend).div(divisor).round(0, Big.roundDown).toNumber();
}

export function hasMaxDecimals(value, decimals) {
  return Number.isInteger(value) || Number(value.toFixed(decimals)) === value;
}
