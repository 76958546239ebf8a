import { toLookupKey } from '@roadtill/core';

/** Programs write a credit as a negative amount, as a positive amount of that type, or as both. */
export function isCreditRow({ type, amount }) {
  return type === 'credit' || amount < 0;
}

/** A spreadsheet saves 00417 as 417, which must not become a second document. */
export function getDocumentNumberKey(number) {
  return toLookupKey(number).replace(/^0+(?=\d+$)/, '');
}
