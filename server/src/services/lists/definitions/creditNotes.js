import { CREDIT_NOTE_LIST } from '@roadtill/core';
import {
  CUSTOMER_COLUMNS,
  DATE_COLUMN,
  FLAGS_COLUMN,
  OPENING_COLUMN,
  REP_COLUMN,
  TMP_NUMBER_COLUMN,
  TOTAL_COLUMNS,
} from '../../exports/commonColumns.js';

export const definition = {
  list: CREDIT_NOTE_LIST,
  columns: [
    { title: 'Credit note', sql: 'number' },
    DATE_COLUMN,
    { title: 'Invoice', sql: 'invoice_number' },
    ...CUSTOMER_COLUMNS,
    REP_COLUMN,
    { title: 'Reason', sql: 'reason' },
    ...TOTAL_COLUMNS,
    { title: 'On account', sql: 'unallocated', type: 'amount' },
    OPENING_COLUMN,
    FLAGS_COLUMN,
    TMP_NUMBER_COLUMN,
  ],
};
