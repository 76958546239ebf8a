import { COLLECTIONS } from '@roadtill/core';
import { HttpError } from '../../middlewares/HttpError.js';
import { SYNCED_TABLES } from '../../models/index.js';
import { readSnapshot } from '../database/queries.js';
import { isValidKey } from './lookups.js';
import { selectRecords } from './selectRecords.js';

/** Returns one record that `user` may see and its model's `related` records, as arrays by collection. */
export function readRecordWithRelated(database, user, { collection, id }) {
  const table = SYNCED_TABLES.find((candidate) => candidate.collection === collection);
  if (!table) throw new HttpError(404, 'not_found', 'There is no such collection.');
  const notFoundError = new HttpError(404, 'not_found', `That ${COLLECTIONS[collection].label} was not found.`);
  const recordId = id.toLowerCase();
  if (!isValidKey(table.columnsByField.get('id'), recordId)) throw notFoundError;

  return readSnapshot(database, async (transaction) => {
    const select = (query) => selectRecords(database, { user, transaction, ...query });
    const [record] = await select({ collection, where: 'id = $id', bind: { id: recordId } });
    if (!record) throw notFoundError;
    const changes = { [collection]: [record] };
    for (const [relatedCollection, where] of Object.entries(table.sync.related)) {
      changes[relatedCollection] = await select({ collection: relatedCollection, where, bind: record });
    }
    return changes;
  });
}
