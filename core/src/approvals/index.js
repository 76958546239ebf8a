export * from './otpRequests.js';
export { needsApproval } from './requireApproval.js';
