import { PAYMENT_LIST } from '@roadtill/core';
import {
  CREATED_COLUMN,
  CUSTOMER_COLUMNS,
  DATE_COLUMN,
  FLAGS_COLUMN,
  JOURNAL_COLUMN,
  REP_COLUMN,
  TMP_NUMBER_COLUMN,
} from '../../exports/commonColumns.js';

export const definition = {
  list: PAYMENT_LIST,
  columns: [
    { title: 'Payment', sql: 'number' },
    DATE_COLUMN,
    ...CUSTOMER_COLUMNS,
    REP_COLUMN,
    JOURNAL_COLUMN,
    { title: 'Reference', sql: 'reference' },
    { title: 'Amount', sql: 'amount', type: 'amount' },
    { title: 'On account', sql: 'unallocated', type: 'amount' },
    { title: 'Reversed', sql: "state = 'reversed'", type: 'boolean' },
    FLAGS_COLUMN,
    TMP_NUMBER_COLUMN,
    CREATED_COLUMN,
  ],
};
