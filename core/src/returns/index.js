import { recordReturnOperation } from './recordReturn.js';

export { computeReturn, getReturnableQuantity } from './computeReturn.js';
export { CREDIT_NOTES_BY_CUSTOMER } from './creditNoteRecord.js';

export const returnOperations = [recordReturnOperation];
