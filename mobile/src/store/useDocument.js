import { RecordStore } from '@roadtill/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isInCachedHistory } from '../sync/index.js';
import { useClient, useClientState } from './client.js';
import { useRecordView } from './records.js';

/** Tells whether the device holds the record together with every document related to it. */
function isHeldInFull({ view, syncedRecords }, collection, id) {
  const record = view.get(collection, id);
  const isOnlyQueued = Boolean(record) && !syncedRecords.get(collection, id) && record.number === record.tmpNumber;
  return isOnlyQueued || (Boolean(record) && isInCachedHistory(syncedRecords, record));
}

function combineRecords(view, changes) {
  const fetched = new RecordStore();
  for (const [collection, records] of Object.entries(changes)) {
    for (const record of records) {
      if (!view.get(collection, record.id)) fetched.put(collection, record);
    }
  }
  return {
    get: (collection, id) => view.get(collection, id) ?? fetched.get(collection, id),
    list: (collection) => [...view.list(collection), ...fetched.list(collection)],
    find: (index, ...values) => [...view.find(index, ...values), ...fetched.find(index, ...values)],
  };
}

/**
 * Returns `{ record, records, isLoading, error, refetch }` for a document that the device may not hold. `records`
 * reads the view first, then what the server sent. `isLoading` and `error` are set only while there is no `record`.
 */
export function useDocument(collection, id) {
  const client = useClient();
  const view = useRecordView();
  const isHeld = useClientState((state) => isHeldInFull(state, collection, id));
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['document', collection, id],
    queryFn: () => client.fetchDocument(collection, id),
    enabled: Boolean(id) && !isHeld,
  });
  const records = useMemo(() => (data ? combineRecords(view, data) : view), [view, data]);
  const record = records.get(collection, id);
  return { record, records, isLoading: !record && isLoading, error: record ? null : error, refetch };
}
