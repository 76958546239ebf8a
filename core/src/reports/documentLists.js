import { INVOICE_STATE_LABELS, ORDER_STATE_LABELS } from '../common/labels.js';
import { buildListStates, defineList } from './lists.js';

export const ORDER_LIST = defineList({ collection: 'orders', states: buildListStates('state', ORDER_STATE_LABELS) });

const IS_UNPAID = ['residual', '>', 0];

export const INVOICE_LIST = defineList({
  collection: 'invoices',
  states: {
    unpaid: { label: 'Unpaid', getConditions: () => [IS_UNPAID] },
    overdue: { label: 'Overdue', getConditions: (today) => [IS_UNPAID, ['dueDate', '<', today]] },
    ...buildListStates('state', { paid: INVOICE_STATE_LABELS.paid, reversed: INVOICE_STATE_LABELS.reversed }),
  },
});

const ON_ACCOUNT_STATE = { label: 'On account', getConditions: () => [['unallocated', '>', 0]] };

export const PAYMENT_LIST = defineList({
  collection: 'payments',
  searchFields: ['number', 'tmpNumber', 'reference'],
  idFilters: { repId: ['repId'], customerId: ['customerId'], journalId: ['journalId'] },
  states: { ...buildListStates('state', { posted: 'Posted', reversed: 'Reversed' }), onAccount: ON_ACCOUNT_STATE },
});

export const CREDIT_NOTE_LIST = defineList({
  collection: 'creditNotes',
  searchFields: ['number', 'tmpNumber', 'invoiceNumber'],
  states: {
    applied: { label: 'Applied', getConditions: () => [['unallocated', '=', 0]] },
    onAccount: ON_ACCOUNT_STATE,
  },
});
