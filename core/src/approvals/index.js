export { needsApproval } from './requireApproval.js';
