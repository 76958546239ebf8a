export * from './blocks.js';
export { listTaxFacts } from './goodsTable.js';
export { renderLayout } from './layout.js';
export { isolateText, markup } from './markup.js';
export { PAPERS } from './papers.js';
export { renderStatementHtml } from './statement.js';
export { DOCUMENT_TEMPLATES, renderDocumentHtml } from './templates.js';
