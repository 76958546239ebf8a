import { defineIndex } from '../engine/indexes.js';

export const PAYMENTS_BY_CUSTOMER = defineIndex({ collection: 'payments', fields: ['customerId'] });

export const UNALLOCATED_PAYMENTS_BY_CUSTOMER = defineIndex({
  collection: 'payments',
  fields: ['customerId'],
  positiveField: 'unallocated',
});

export const PAYMENT_REVERSALS_BY_CUSTOMER = defineIndex({ collection: 'paymentReversals', fields: ['customerId'] });
