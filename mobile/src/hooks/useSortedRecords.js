import { compareStrings, normalizeSearchText } from '@roadtill/core';
import { useRecords } from '../store/index.js';
import { getRecordName } from './useNames.js';

const PADDED_NUMBER_LENGTH = 12;

// Records and their arrays are immutable, so both caches are shared by every screen.
const sortKeysByRecord = new WeakMap();
const sortedByRecords = new WeakMap();

// Cached keys avoid Intl.Collator, which on Hermes makes a native call per comparison.
function getSortKey(record) {
  if (!sortKeysByRecord.has(record)) {
    const foldedName = normalizeSearchText(getRecordName(record));
    sortKeysByRecord.set(
      record,
      foldedName.replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
    );
  }
  return sortKeysByRecord.get(record);
}

function sortByName(records) {
  return records
    .map((record) => ({ record, key: getSortKey(record) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ record }) => record);
}

/** Returns `collection` by name, ignoring case and accents, with "Van 2" before "Van 10". */
export function useSortedRecords(collection) {
  const records = useRecords(collection);
  if (!sortedByRecords.has(records)) sortedByRecords.set(records, sortByName(records));
  return sortedByRecords.get(records);
}
