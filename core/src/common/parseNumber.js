import { LIMITS } from './limits.js';
import { normalizeDigits } from './text.js';

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;
// Spaces, apostrophes and the Arabic thousands separator can only group digits.
const GROUP_ONLY_SEPARATORS = /[\s'’\u066c]/g;
// "1,234" and "1.234" are a thousand in one convention and a fraction in the other.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Ungrouped, grouped by thousands (1,234,567), or grouped the Indian way (12,34,567).
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})$/;

const createFailure = (code, error) => ({ code, error });

/** Returns "," or "." for `locale`, which defaults to the device's. */
export function getLocaleDecimalSeparator(locale) {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

function inferDecimalSeparator(digits) {
  const lastSeparator = digits.match(/[.,](?=[^.,]*$)/)?.[0];
  const isUnique = digits.indexOf(lastSeparator) === digits.lastIndexOf(lastSeparator);
  return isUnique ? lastSeparator : undefined;
}

/**
 * Parses a number as a person types it. Returns `{ value }`, or `{ error, code }` with a message for that person.
 *
 * @param {object} options
 * @param {number} options.maxDecimals More significant decimals than this are refused, never rounded.
 * @param {string} [options.decimalSeparator] The separator known to be in use; the other one then groups digits.
 * @param {string} [options.keypadSeparator] The device's decimal key. It resolves "1.234" but never "1,234".
 */
export function parseNumber(text, { maxDecimals, decimalSeparator, keypadSeparator, allowNegative = false }) {
  const cleanText = normalizeDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/\u060c/g, ',')
    .trim();
  if (cleanText === '') return createFailure('empty', 'Enter a number.');

  const isNegative = /^[-−]/.test(cleanText);
  const typedDigits = cleanText.replace(/^[-−+]\s*/, '').replace(GROUP_ONLY_SEPARATORS, ' ');
  // Typed into a whole-number field, such as an amount in yen, "50.000" is 50000 on any keypad.
  const isGroupedInteger = keypadSeparator && maxDecimals === 0 && AMBIGUOUS_PATTERN.test(typedDigits);
  const digits = isGroupedInteger ? typedDigits.replace(/[.,]/, '') : typedDigits;
  const separator = digits.includes(ARABIC_DECIMAL_SEPARATOR)
    ? ARABIC_DECIMAL_SEPARATOR
    : (decimalSeparator ?? inferDecimalSeparator(digits));
  const [integerPart, fractionPart = '', ...extraParts] = separator ? digits.split(separator) : [digits];

  const isWellFormed = extraParts.length === 0 && INTEGER_PATTERN.test(integerPart) && /^\d*$/.test(fractionPart);
  if (!isWellFormed || !/\d/.test(digits)) return createFailure('malformed', `“${text.trim()}” is not a number.`);
  if (AMBIGUOUS_PATTERN.test(digits) && !decimalSeparator && separator !== keypadSeparator) {
    const readings = `${integerPart}${fractionPart} or ${integerPart}${keypadSeparator ?? '.'}${fractionPart}`;
    return createFailure('ambiguous', `“${text.trim()}” could mean ${readings}. Type it one of those ways.`);
  }
  if (isNegative && !allowNegative) return createFailure('negative', 'Enter a number that is not negative.');

  const significantFraction = fractionPart.slice(0, maxDecimals);
  if (/[1-9]/.test(fractionPart.slice(maxDecimals))) {
    return createFailure('precision', maxDecimals ? `Use at most ${maxDecimals} decimals.` : 'Enter a whole number.');
  }
  const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${significantFraction}0`);
  if (magnitude >= LIMITS.amount) return createFailure('range', 'That number is too large.');
  return { value: isNegative ? 0 - magnitude : magnitude };
}
