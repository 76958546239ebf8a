import { createDateRangeSchema } from '@roadtill/core';
import { buildCashEntriesSql } from '../../reports/cashEntriesSql.js';
import { CUSTOMER_COLUMNS, DATE_COLUMN, JOURNAL_COLUMN, REP_COLUMN, TMP_NUMBER_COLUMN } from '../commonColumns.js';

export const definition = {
  name: 'cashBook',
  querySchema: createDateRangeSchema(),
  columns: [
    { title: 'Number', sql: 'number' },
    DATE_COLUMN,
    { title: 'Type', sql: "CASE WHEN amount > 0 THEN 'Payment' ELSE 'Reversal' END" },
    ...CUSTOMER_COLUMNS,
    REP_COLUMN,
    JOURNAL_COLUMN,
    { title: 'Reference', sql: 'reference' },
    { title: 'Amount', sql: 'amount', type: 'amount' },
    { title: 'Reverses', sql: 'payment_number' },
    { title: 'Reason', sql: 'reason' },
    TMP_NUMBER_COLUMN,
  ],
  buildSourceSql: (context) => `FROM (${buildCashEntriesSql(context)}) entry ORDER BY date, created_at, number`,
};
