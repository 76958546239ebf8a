import { getRecord } from '../controllers/recordController.js';
import { requireUser } from '../middlewares/guards.js';

export const routes = [{ method: 'get', path: '/records/:collection/:id', guard: requireUser, handler: getRecord }];
