import * as users from '../controllers/userController.js';
import { requireAdmin } from '../middlewares/guards.js';

export const routes = [
  { method: 'post', path: '/users', guard: requireAdmin, handler: users.handleCreateUser },
  { method: 'get', path: '/users/:id/account', guard: requireAdmin, handler: users.handleGetAccount },
  { method: 'post', path: '/users/:id/invitation', guard: requireAdmin, handler: users.handleSendInvitation },
  { method: 'post', path: '/users/:id/password', guard: requireAdmin, handler: users.handleAssignPassword },
];
