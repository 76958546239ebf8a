export * from './blocks.js';
export { PAPERS } from './papers.js';
export { renderStatementHtml } from './statement.js';
export { DOCUMENT_TEMPLATES, renderDocumentHtml } from './templates.js';
