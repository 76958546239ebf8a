import { createDateRangeSchema } from '@roadtill/core';
import { buildCreditNotesSql, buildTaxedLinesSql } from '../../reports/lineSql.js';
import { CUSTOMER_COLUMNS, DATE_COLUMN, LINE_COLUMNS, REP_COLUMN, TMP_NUMBER_COLUMN } from '../commonColumns.js';

export const definition = {
  name: 'creditNoteLines',
  querySchema: createDateRangeSchema(),
  columns: [
    { title: 'Credit note', sql: 'number' },
    DATE_COLUMN,
    { title: 'Invoice', sql: 'invoice_number' },
    ...CUSTOMER_COLUMNS,
    REP_COLUMN,
    ...LINE_COLUMNS,
    { title: 'Sellable', sql: 'NOT unsellable', type: 'boolean' },
    { title: 'Reason', sql: 'reason' },
    TMP_NUMBER_COLUMN,
  ],
  buildSourceSql: (context) => `
    FROM (${buildCreditNotesSql(context)}) document, LATERAL (${buildTaxedLinesSql(context)}) line
    ORDER BY date, created_at, number, line_number`,
};
