import { INVOICE_LIST, INVOICE_STATE_LABELS } from '@roadtill/core';
import {
  CUSTOMER_COLUMNS,
  DATE_COLUMN,
  OPENING_COLUMN,
  REP_COLUMN,
  TMP_NUMBER_COLUMN,
  TOTAL_COLUMNS,
} from '../../exports/commonColumns.js';

export const definition = {
  list: INVOICE_LIST,
  columns: [
    { title: 'Invoice', sql: 'number' },
    DATE_COLUMN,
    { title: 'Due date', sql: 'due_date', type: 'date' },
    ...CUSTOMER_COLUMNS,
    REP_COLUMN,
    { title: 'State', sql: 'state', labels: INVOICE_STATE_LABELS },
    ...TOTAL_COLUMNS,
    { title: 'Still to pay', sql: 'residual', type: 'amount' },
    { title: 'Order', sql: 'order_id', lookup: 'orderNumber' },
    OPENING_COLUMN,
    TMP_NUMBER_COLUMN,
  ],
};
