import { RecordStore } from '@roadtill/core';
import { readRecordWithRelated } from '../records/relatedRecords.js';
import { selectRecords } from '../records/selectRecords.js';

/** Returns `{ dayClose, records, company }`: everything that the summary's template reads. */
export async function readPrintableDayClose({ database }, user, id) {
  const { dayCloses } = await readRecordWithRelated(database, user, { collection: 'dayCloses', id });
  const [dayClose] = dayCloses;
  const idsByCollection = {
    companies: [user.companyId],
    users: [dayClose.repId, dayClose.acceptedBy],
    warehouses: [dayClose.warehouseId],
    journals: dayClose.takings.map(({ journalId }) => journalId),
    products: dayClose.countLines.map(({ productId }) => productId),
  };
  const records = new RecordStore();
  for (const [collection, ids] of Object.entries(idsByCollection)) {
    const selected = await selectRecords(database, { user, collection, where: 'id = ANY($ids)', bind: { ids } });
    for (const record of selected) records.put(collection, record);
  }
  return { dayClose, records, company: records.get('companies', user.companyId) };
}
