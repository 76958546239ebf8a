import { getExport, getListPage, getReport } from '../controllers/reportController.js';
import { requireManager, requireUser } from '../middlewares/guards.js';

export const routes = [
  { method: 'get', path: '/lists/:name', guard: requireUser, handler: getListPage },
  { method: 'get', path: '/reports/:name', guard: requireManager, handler: getReport },
  { method: 'get', path: '/exports/:name', guard: requireManager, handler: getExport },
];
