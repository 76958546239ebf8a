import { checkHealth } from '../controllers/healthController.js';
import { allowAnyone } from '../middlewares/guards.js';

export const routes = [{ method: 'get', path: '/health', guard: allowAnyone, handler: checkHealth }];
