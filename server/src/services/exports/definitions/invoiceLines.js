import { createDateRangeSchema } from '@roadtill/core';
import { buildInvoicesSql } from '../../reports/lineSql.js';
import { DATE_COLUMN, TMP_NUMBER_COLUMN } from '../commonColumns.js';
import { buildLineSourceSql, LINE_COLUMNS } from '../lineExports.js';

export const definition = {
  name: 'invoiceLines',
  querySchema: createDateRangeSchema(),
  columns: [
    { title: 'Invoice', sql: 'number' },
    DATE_COLUMN,
    { title: 'Due date', sql: 'due_date', type: 'date' },
    ...LINE_COLUMNS,
    { title: 'Promotion', sql: 'promotion_id', lookup: 'promotionName' },
    TMP_NUMBER_COLUMN,
  ],
  buildSourceSql: (context) => buildLineSourceSql(buildInvoicesSql(context), context),
};
