import { getDocumentPdf, getStatement, getStatementPdf } from '../controllers/documentController.js';
import { requireFeature, requireUser } from '../middlewares/guards.js';

export const routes = [
  { method: 'get', path: '/statements', guard: requireFeature('statements'), handler: getStatement },
  { method: 'get', path: '/statements/pdf', guard: requireFeature('statements'), handler: getStatementPdf },
  { method: 'get', path: '/documents/:collection/:id/pdf', guard: requireUser, handler: getDocumentPdf },
];
