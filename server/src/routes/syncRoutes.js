import { LIMITS } from '@roadtill/core';
import { pullChanges, pullHistory, pushChanges } from '../controllers/syncController.js';
import { requireUser } from '../middlewares/guards.js';
import { recordDeviceSync } from '../middlewares/recordDeviceSync.js';

export const routes = [
  {
    method: 'post',
    path: '/sync/push',
    guard: requireUser,
    handler: pushChanges,
    bodyLimit: LIMITS.pushBytes,
    hasRawBody: true,
  },
  { method: 'get', path: '/sync/pull', guard: requireUser, handler: pullChanges, middlewares: [recordDeviceSync] },
  { method: 'post', path: '/sync/history', guard: requireUser, handler: pullHistory },
];
