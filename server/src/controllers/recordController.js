import { readRecordWithRelated } from '../services/records/relatedRecords.js';

export async function getRecord(request, response) {
  response.json({ changes: await readRecordWithRelated(request.app.locals.database, request.user, request.params) });
}
