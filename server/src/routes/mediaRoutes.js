import { LIMITS } from '@roadtill/core';
import { handleDownloadSignature, handleUploadSignature } from '../controllers/mediaController.js';
import { createFileUpload } from '../middlewares/fileUpload.js';
import { requireUser } from '../middlewares/guards.js';

const middlewares = [createFileUpload({ label: 'A signature', maxBytes: LIMITS.signatureBytes })];

export const routes = [
  { method: 'post', path: '/media/signature', guard: requireUser, handler: handleUploadSignature, middlewares },
  { method: 'get', path: '/media/signatures/:id', guard: requireUser, handler: handleDownloadSignature },
];
