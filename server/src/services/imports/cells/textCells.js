import { normalizeDigits } from '@roadtill/core';
import { removeFloatNoise } from './cellText.js';
import { isCurrencySign } from './currencySigns.js';

// A spreadsheet keeps 15 digits of a number, and writes a long one to CSV as "5.01235E+12".
const MAX_EXACT_NUMBER = 1e15;
const SHORTENED_NUMBER_PATTERN = /^\d(?:[.,]\d+)?E\+\d\d$/;

export function readText(cell) {
  const isNumber = typeof cell === 'number';
  if (isNumber ? Math.abs(cell) >= MAX_EXACT_NUMBER : SHORTENED_NUMBER_PATTERN.test(cell)) {
    return { error: 'has lost digits in the spreadsheet. Format the column as text and enter it again' };
  }
  return { value: isNumber ? String(removeFloatNoise(cell)) : cell };
}

/** Reads a SKU, alone or in the form "[SKU] Name". */
export function readProductReference(cell) {
  return readText(String(cell).match(/^\[([^\]]+)\]\s/)?.[1] ?? cell);
}

export function readBoolean(cell, { isNegated }) {
  if (/^(?:yes|y|true|t|1|x|✓|on)$/i.test(cell)) return { value: !isNegated };
  if (/^(?:no|n|false|f|0|off)$/i.test(cell)) return { value: isNegated };
  if (/^(?:active|enabled|taxable)$/i.test(cell)) return { value: true };
  if (/^(?:inactive|disabled|archived|discontinued|exempt|non-?taxable)$/i.test(cell)) return { value: false };
  return { error: 'is not Yes or No' };
}

export function readTerms(cell) {
  if (/^(?:cash|cod|(?:cash |due )?on (?:delivery|receipt)|immediate(?: payment)?)$/i.test(cell)) return { value: 0 };
  const [, days] = normalizeDigits(String(cell)).match(/^(?:net ?)?(\d+)(?:[.,]00?)? ?(?:days?|d)?(?: net)?$/i) ?? [];
  return days ? { value: Number(days) } : { error: 'is not a number of days' };
}

export function readDocumentType(cell) {
  if (/^(?:(?:sales |customer |tax )?invoice|inv|si)$/i.test(cell)) return { value: 'invoice' };
  if (/^(?:(?:sales |customer )?credit(?: ?note| ?memo)?|cn|sc|(?:over|pre)?payment)$/i.test(cell)) {
    return { value: 'credit' };
  }
  return { error: 'is not Invoice or Credit' };
}

export function readCurrency(cell, { currency }) {
  return isCurrencySign(String(cell), currency)
    ? { value: currency }
    : { error: `is not ${currency}, the company’s currency` };
}
