import { useMemo } from 'react';
import { useClientState } from './client.js';

// These hooks read the view: the pulled records with the queue replayed over them.

export function useRecord(collection, id) {
  return useClientState(({ view }) => (id ? view.get(collection, id) : undefined));
}

function useCollectionReader(collection) {
  return useClientState(({ view }) => view.getCollectionReader(collection));
}

/** Returns every record of `collection`, in no particular order. */
export function useRecords(collection) {
  const reader = useCollectionReader(collection);
  return useMemo(() => reader.list(collection), [reader, collection]);
}

export function useIndexedRecords(index, ...values) {
  const reader = useCollectionReader(index.collection);
  const valuesJson = JSON.stringify(values);
  const hasValues = !values.includes(undefined);
  return useMemo(
    () => (hasValues ? reader.find(index, ...JSON.parse(valuesJson)) : []),
    [reader, index, valuesJson, hasValues],
  );
}

/** Returns `{ get, list, find }` for core's functions. Its identity changes whenever a record does. */
export function useRecordView() {
  return useClientState(({ view }) => view);
}

/** Like `useRecordView`, without the queue. */
export function useSyncedRecords() {
  return useClientState(({ syncedRecords }) => syncedRecords);
}
