import { RecordOverlay } from '@roadtill/core';
import { isAlwaysCached } from '../cache/retention.js';
import { toRecordKey } from '../queue/entries.js';

/**
 * An overlay that notes the server's records that an operation reads and that the cache might not keep, such as the
 * paid invoice of a return. They are stored with the operation, so that it can always be replayed.
 */
export class ReferenceRecorder extends RecordOverlay {
  referencesByKey = new Map();

  constructor(base, { syncedRecords, fetchedRecords }) {
    super(base);
    this.syncedRecords = syncedRecords;
    this.fetchedRecords = fetchedRecords;
  }

  get(collection, id) {
    const syncedRecord = this.syncedRecords.get(collection, id);
    const record = syncedRecord ?? this.fetchedRecords.get(collection, id);
    if (!record || (syncedRecord && isAlwaysCached(collection, record))) return super.get(collection, id);
    this.referencesByKey.set(toRecordKey(collection, id), { collection, record });
    return super.get(collection, id) ?? record;
  }

  listReferences() {
    return [...this.referencesByKey.values()];
  }
}
