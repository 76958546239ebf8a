import { applyCreditOperation } from './applyCredit.js';
import { recordPaymentOperation } from './recordPayment.js';
import { reversePaymentOperation } from './reversePayment.js';

export { allocateInOrder } from './allocations.js';
export { PAYMENT_REVERSALS_BY_CUSTOMER, PAYMENTS_BY_CUSTOMER } from './indexes.js';

export const paymentOperations = [recordPaymentOperation, reversePaymentOperation, applyCreditOperation];
