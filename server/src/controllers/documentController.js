import { renderDocumentHtml, renderStatementHtml } from '@roadtill/core';
import { readPrintableDocument } from '../services/documents/documents.js';
import { parsePrintOptions } from '../services/documents/printOptions.js';
import { readStatement } from '../services/documents/statements.js';
import { sendPdf } from '../services/pdf/sendPdf.js';

export async function getStatement({ app, user, query }, response) {
  const { statement } = await readStatement(app.locals, user, query);
  const { customerId, from, to } = statement;
  response.json({ pdfUrl: `/statements/pdf?${new URLSearchParams({ customerId, from, to })}`, ...statement });
}

export async function getStatementPdf({ app, user, query }, response) {
  const { statement, company, customer } = await readStatement(app.locals, user, query);
  const html = renderStatementHtml(statement, { ...parsePrintOptions(query, company), customer });
  sendPdf(
    response,
    `Statement ${customer.code} ${statement.from} to ${statement.to}`,
    await app.locals.pdf.render(html),
  );
}

export async function getDocumentPdf({ app, user, params, query }, response) {
  const { record, records, company, signatureImage } = await readPrintableDocument(app.locals, user, params);
  const options = { ...parsePrintOptions(query, company), records, signatureImage };
  const html = renderDocumentHtml(params.collection, record, options);
  sendPdf(response, record.number, await app.locals.pdf.render(html));
}
