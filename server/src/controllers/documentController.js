import { renderDocumentHtml, renderStatementHtml } from '@roadtill/core';
import { readPrintableDocument } from '../services/documents/documents.js';
import { parsePrintOptions } from '../services/documents/printOptions.js';
import { readStatement } from '../services/documents/statements.js';

function sendPdf(response, baseName, bytes) {
  // `attachment` keeps only what follows the last path separator, and a number such as "INV/2027/1" has some.
  response.attachment(`${baseName.replace(/[/\\]/g, '-')}.pdf`).send(bytes);
}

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
