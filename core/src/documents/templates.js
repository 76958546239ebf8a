import { creditNoteTemplate } from './creditNote.js';
import { invoiceTemplate } from './invoice.js';
import { renderLayout } from './layout.js';
import { receiptTemplate } from './receipt.js';
import { getTmpReferenceFact, renderTmpNotice } from './tmpReference.js';

/**
 * The printable records, by collection. `hasRelatedRecords(record, records)` tells whether `records` holds the other
 * documents that the template reads, and `getSignatureUrl(record, records)` names the image that it shows.
 */
export const DOCUMENT_TEMPLATES = new Map([
  ['invoices', invoiceTemplate],
  ['creditNotes', creditNoteTemplate],
  ['payments', receiptTemplate],
]);

/**
 * Returns the HTML of an invoice, credit note or receipt.
 *
 * @param {object} options `{ records, company, formatters, paper, signatureImage? }`
 */
export function renderDocumentHtml(collection, record, options) {
  const { title, hasRelatedRecords, buildContent } = DOCUMENT_TEMPLATES.get(collection);
  if (!hasRelatedRecords(record, options.records)) {
    throw new Error(`options.records lacks a document related to ${collection}/${record.id}`);
  }
  const { party, facts, body } = buildContent(record, options);
  return renderLayout(
    {
      title,
      subtitle: record.number,
      party,
      facts: [...facts, getTmpReferenceFact(record)],
      body: [renderTmpNotice(record), body],
    },
    options,
  );
}
