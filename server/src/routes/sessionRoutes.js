import { handleListSessions, handleRevokeSession } from '../controllers/sessionController.js';
import { requireAdmin, requireManager } from '../middlewares/guards.js';

export const routes = [
  { method: 'get', path: '/sessions', guard: requireManager, handler: handleListSessions },
  { method: 'post', path: '/sessions/:id/sign-out', guard: requireAdmin, handler: handleRevokeSession },
];
