import { useMemo } from 'react';
import { useRecord, useRecords } from '../store/index.js';

const MISSING_NAME = '—';

export const getRecordName = (record) => record?.displayName ?? record?.name ?? MISSING_NAME;

/** Returns the name of one customer, product, user, warehouse or journal. */
export function useName(collection, id) {
  return getRecordName(useRecord(collection, id));
}

/** Returns `getName(id)` over `collection`, for lists. */
export function useNameLookup(collection) {
  const records = useRecords(collection);
  return useMemo(() => {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return (id) => getRecordName(recordsById.get(id));
  }, [records]);
}
