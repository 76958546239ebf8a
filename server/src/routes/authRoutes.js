import * as auth from '../controllers/authController.js';
import { allowAnyone, requireUser } from '../middlewares/guards.js';

export const routes = [
  { method: 'post', path: '/auth/sign-in', guard: allowAnyone, handler: auth.handleSignIn },
  { method: 'post', path: '/auth/refresh', guard: allowAnyone, handler: auth.handleRefresh },
  { method: 'post', path: '/auth/sign-out', guard: allowAnyone, handler: auth.handleSignOut },
  { method: 'post', path: '/auth/change-password', guard: requireUser, handler: auth.handleChangePassword },
  { method: 'post', path: '/auth/forgot-password', guard: allowAnyone, handler: auth.handleForgotPassword },
  { method: 'post', path: '/auth/set-password', guard: allowAnyone, handler: auth.handleSetPassword },
];
