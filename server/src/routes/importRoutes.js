import { LIMITS } from '@roadtill/core';
import { applyImport, getImportTemplate, previewImport, readImport } from '../controllers/importController.js';
import { createFileUpload } from '../middlewares/fileUpload.js';
import { requireManager } from '../middlewares/guards.js';

const middlewares = [createFileUpload({ label: 'A file to import', maxBytes: LIMITS.importBytes })];
const bodyLimit = LIMITS.pushBytes;

export const routes = [
  { method: 'get', path: '/imports/:kind/template', guard: requireManager, handler: getImportTemplate },
  { method: 'post', path: '/imports/:kind/read', guard: requireManager, handler: readImport, middlewares },
  { method: 'post', path: '/imports/:kind/preview', guard: requireManager, handler: previewImport, bodyLimit },
  { method: 'post', path: '/imports/:kind/apply', guard: requireManager, handler: applyImport, bodyLimit },
];
