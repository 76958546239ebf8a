import { isDeepStrictEqual } from 'node:util';
import { toLookupKey } from '@roadtill/core';
import { getDocumentNumberKey, isCreditRow } from './documentRows.js';

// Two equal rows of stock or money may be one repeated or two to add up, so `isAdditive` kinds refuse them.
const IDENTITIES = {
  customers: { noun: 'code', getParts: ({ code }) => [code] },
  products: { noun: 'SKU', getParts: ({ sku }) => [sku] },
  stock: { noun: 'SKU', getParts: ({ sku, warehouse = '' }) => [sku, warehouse], isAdditive: true },
  invoices: {
    noun: 'customer and number',
    getParts: (values) => [
      values.customer,
      values.number && getDocumentNumberKey(values.number),
      String(isCreditRow(values)),
    ],
    isAdditive: true,
  },
};

function groupByIdentity(entries, getParts) {
  const groups = new Map();
  for (const entry of entries) {
    const parts = getParts(entry.values);
    if (parts.includes(undefined)) continue;
    const key = parts.map(toLookupKey).join('\n');
    if (groups.has(key)) groups.get(key).push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}

/** Returns `{ status, message }` by row number for rows about the same record. If they disagree, none is imported. */
export function findDuplicates(kind, entries) {
  const { noun, getParts, isAdditive } = IDENTITIES[kind];
  const outcomes = new Map();
  for (const [first, ...others] of groupByIdentity(entries, getParts)) {
    if (others.length === 0) continue;
    const refuse = (entry, other) => {
      const message = `Row ${other.rowNumber} has the same ${noun}. ${isAdditive ? 'Combine them into one row' : 'Keep one of them'}.`;
      outcomes.set(entry.rowNumber, { status: 'refused', message });
    };
    if (!isAdditive && others.every(({ values }) => isDeepStrictEqual(values, first.values))) {
      const outcome = { status: 'skipped', message: `This repeats row ${first.rowNumber}.` };
      for (const { rowNumber } of others) outcomes.set(rowNumber, outcome);
    } else {
      refuse(first, others[0]);
      for (const entry of others) refuse(entry, first);
    }
  }
  return outcomes;
}
