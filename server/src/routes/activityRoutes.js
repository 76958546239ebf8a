import { handleListActivity } from '../controllers/activityController.js';
import { requireAdmin } from '../middlewares/guards.js';

export const routes = [{ method: 'get', path: '/activity', guard: requireAdmin, handler: handleListActivity }];
