import { createDateRangeSchema } from '@roadtill/core';
import { buildCreditNotesSql } from '../../reports/lineSql.js';
import { DATE_COLUMN, TMP_NUMBER_COLUMN } from '../commonColumns.js';
import { buildLineSourceSql, LINE_COLUMNS } from '../lineExports.js';

export const definition = {
  name: 'creditNoteLines',
  querySchema: createDateRangeSchema(),
  columns: [
    { title: 'Credit note', sql: 'number' },
    DATE_COLUMN,
    { title: 'Invoice', sql: 'invoice_number' },
    ...LINE_COLUMNS,
    { title: 'Sellable', sql: 'NOT unsellable', type: 'boolean' },
    { title: 'Reason', sql: 'reason' },
    TMP_NUMBER_COLUMN,
  ],
  buildSourceSql: (context) => buildLineSourceSql(buildCreditNotesSql(context), context),
};
