import { getLocaleDecimalSeparator, hasMaxDecimals, parseNumber } from '@roadtill/core';

const keypadSeparator = getLocaleDecimalSeparator();

/** Formats `value` for editing: no grouping, the keypad's separator, and never rounded. */
export function formatNumberText(value, minDecimals = 0) {
  if (!Number.isFinite(value)) return '';
  const text = hasMaxDecimals(value, minDecimals) ? value.toFixed(minDecimals) : String(value);
  return text.replace('.', keypadSeparator);
}

/** Returns `{ value }`, with null for blank text, or `{ value: NaN, error }`. */
export function parseNumberText(text, options) {
  const { value = NaN, error, code } = parseNumber(text, { ...options, keypadSeparator });
  return code === 'empty' ? { value: null } : { value, error };
}
