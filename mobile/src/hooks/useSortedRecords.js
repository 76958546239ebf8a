import { normalizeSearchText } from '@roadtill/core';
import { useRecords } from '../store/index.js';
import { getRecordName } from './useNames.js';

const PADDED_NUMBER_LENGTH = 12;

// Arrays of records are immutable, so each is sorted once.
const sortedByRecords = new WeakMap();
// For each collection, a Map from record id to its `{ name, index }` in the last sort.
const positionsByCollection = new Map();

// Keys that sort by code unit avoid Intl.Collator, which on Hermes makes a native call per comparison.
function getSortKey(record) {
  const foldedName = normalizeSearchText(getRecordName(record));
  const paddedName = foldedName.replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
  return `${paddedName}\0${record.id}`;
}

function sortByName(records) {
  const recordsByKey = new Map(records.map((record) => [getSortKey(record), record]));
  return [...recordsByKey.keys()].sort().map((key) => recordsByKey.get(key));
}

/** Returns `records` in the order of `positions`, or undefined if any was added, removed or renamed since. */
function restoreOrder(records, positions) {
  if (positions?.size !== records.length) return undefined;
  const sorted = [...records];
  for (const record of records) {
    const position = positions.get(record.id);
    if (position?.name !== getRecordName(record)) return undefined;
    sorted[position.index] = record;
  }
  return sorted;
}

// Every sale changes a customer's balance, which does not change the order.
function sortCollection(collection, records) {
  const restored = restoreOrder(records, positionsByCollection.get(collection));
  if (restored) return restored;
  const sorted = sortByName(records);
  const positions = sorted.map((record, index) => [record.id, { name: getRecordName(record), index }]);
  positionsByCollection.set(collection, new Map(positions));
  return sorted;
}

/** Returns `collection` by name, ignoring case and accents, with "Van 2" before "Van 10". */
export function useSortedRecords(collection) {
  const records = useRecords(collection);
  if (!sortedByRecords.has(records)) sortedByRecords.set(records, sortCollection(collection, records));
  return sortedByRecords.get(records);
}
