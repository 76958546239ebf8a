import { ORDER_LIST, ORDER_STATE_LABELS } from '@roadtill/core';
import {
  CREATED_COLUMN,
  CUSTOMER_COLUMNS,
  DATE_COLUMN,
  FLAGS_COLUMN,
  REP_COLUMN,
  TMP_NUMBER_COLUMN,
  TOTAL_COLUMNS,
  WAREHOUSE_COLUMN,
} from '../../exports/commonColumns.js';

export const definition = {
  list: ORDER_LIST,
  columns: [
    { title: 'Order', sql: 'number' },
    DATE_COLUMN,
    ...CUSTOMER_COLUMNS,
    REP_COLUMN,
    WAREHOUSE_COLUMN,
    { title: 'State', sql: 'state', labels: ORDER_STATE_LABELS },
    ...TOTAL_COLUMNS,
    { title: 'Invoice', sql: 'invoice_id', lookup: 'invoiceNumber' },
    { title: 'Cancellation reason', sql: 'cancel_reason' },
    FLAGS_COLUMN,
    TMP_NUMBER_COLUMN,
    CREATED_COLUMN,
  ],
};
