import { createDateRangeSchema } from '@roadtill/core';
import { buildInvoicesSql, buildTaxedLinesSql } from '../../reports/lineSql.js';
import { CUSTOMER_COLUMNS, DATE_COLUMN, LINE_COLUMNS, REP_COLUMN, TMP_NUMBER_COLUMN } from '../commonColumns.js';

export const definition = {
  name: 'invoiceLines',
  querySchema: createDateRangeSchema(),
  columns: [
    { title: 'Invoice', sql: 'number' },
    DATE_COLUMN,
    { title: 'Due date', sql: 'due_date', type: 'date' },
    ...CUSTOMER_COLUMNS,
    REP_COLUMN,
    ...LINE_COLUMNS,
    { title: 'Promotion', sql: 'promotion_id', lookup: 'promotionName' },
    TMP_NUMBER_COLUMN,
  ],
  buildSourceSql: (context) => `
    FROM (${buildInvoicesSql(context)}) document, LATERAL (${buildTaxedLinesSql(context)}) line
    ORDER BY date, created_at, number, line_number`,
};
