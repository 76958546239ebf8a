import { getDayClosePdf } from '../controllers/dayCloseController.js';
import { requireUser } from '../middlewares/guards.js';

export const routes = [{ method: 'get', path: '/day-closes/:id/pdf', guard: requireUser, handler: getDayClosePdf }];
