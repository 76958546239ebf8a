import * as otp from '../controllers/otpController.js';
import { requireManager, requireUser } from '../middlewares/guards.js';

export const routes = [
  { method: 'post', path: '/otp/request', guard: requireUser, handler: otp.handleRequestOtp },
  { method: 'post', path: '/otp/issue', guard: requireManager, handler: otp.handleIssueOtp },
  { method: 'post', path: '/otp/deny', guard: requireManager, handler: otp.handleDenyOtp },
  { method: 'post', path: '/otp/verify', guard: requireUser, handler: otp.handleVerifyOtp },
];
