import { CASE_LIST, CASE_STATUS_LABELS } from '@roadtill/core';
import { CUSTOMER_COLUMNS, DATE_COLUMN } from '../../exports/commonColumns.js';

export const definition = {
  list: CASE_LIST,
  columns: [
    { title: 'Case', sql: 'number' },
    DATE_COLUMN,
    ...CUSTOMER_COLUMNS,
    { title: 'Logged by', sql: 'opened_by', lookup: 'userName' },
    { title: 'Subject', sql: 'subject' },
    { title: 'Details', sql: 'notes' },
    { title: 'Status', sql: 'status', labels: CASE_STATUS_LABELS },
  ],
};
