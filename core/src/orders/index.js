import { cancelOrderOperation } from './cancelOrder.js';
import { confirmOrderOperation } from './confirmOrder.js';
import { draftOrderOperation } from './draftOrder.js';
import { invoiceOrderOperation } from './invoiceOrder.js';

export { getCreditExcess, getOtherUninvoicedTotal } from './creditRules.js';
export { canChangeOrder, ORDERS_BY_CUSTOMER } from './orderRecord.js';
export { computeTotals } from './totals.js';

export const orderOperations = [
  draftOrderOperation,
  confirmOrderOperation,
  invoiceOrderOperation,
  cancelOrderOperation,
];
