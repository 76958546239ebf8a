import { getMovements, getSuggestedLoad } from '../controllers/stockController.js';
import { requireUser } from '../middlewares/guards.js';

export const routes = [
  { method: 'get', path: '/stock/movements', guard: requireUser, handler: getMovements },
  { method: 'get', path: '/stock/suggested-load', guard: requireUser, handler: getSuggestedLoad },
];
