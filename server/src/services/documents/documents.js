import path from 'node:path';
import { DOCUMENT_TEMPLATES, RecordStore, RuleError } from '@roadtill/core';
import { loadSignatureImage } from '../media/signatures.js';
import { readRecordWithRelated } from '../records/relatedRecords.js';
import { selectRecords } from '../records/selectRecords.js';

async function loadSignatureDataUri(dependencies, companyId, signatureUrl) {
  const image = await loadSignatureImage(dependencies, companyId, path.posix.basename(signatureUrl));
  return `data:image/png;base64,${image.toString('base64')}`;
}

/** Returns `{ record, records, company, signatureImage }`: everything that the template of `collection` reads. */
export async function readPrintableDocument(dependencies, user, { collection, id }) {
  const template = DOCUMENT_TEMPLATES.get(collection);
  if (!template) throw new RuleError('not_found', 'Only invoices, credit notes and payments have a PDF.');
  const { database } = dependencies;
  const changes = await readRecordWithRelated(database, user, { collection, id });
  const [record] = changes[collection];

  const idsByCollection = {
    companies: [user.companyId],
    customers: [record.customerId],
    journals: [record.journalId],
    users: [record.repId, changes.orders?.[0]?.signedBy],
  };
  for (const [name, ids] of Object.entries(idsByCollection)) {
    const bind = { ids: ids.filter(Boolean) };
    changes[name] = await selectRecords(database, { user, collection: name, where: 'id = ANY($ids)', bind });
  }
  const records = new RecordStore();
  for (const [name, selected] of Object.entries(changes)) {
    for (const selectedRecord of selected) records.put(name, selectedRecord);
  }

  const signatureUrl = template.getSignatureUrl(record, records);
  const signatureImage = signatureUrl && (await loadSignatureDataUri(dependencies, user.companyId, signatureUrl));
  return { record, records, company: changes.companies[0], signatureImage };
}
