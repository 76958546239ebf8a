import { FLAG_LABELS } from '@roadtill/core';

export const DATE_COLUMN = { title: 'Date', sql: 'date', type: 'date' };
export const CREATED_COLUMN = { title: 'Created', sql: 'created_at', type: 'time' };
export const TMP_NUMBER_COLUMN = { title: 'TMP number', sql: 'tmp_number' };
export const REP_COLUMN = { title: 'Rep', sql: 'rep_id', lookup: 'userName' };
export const WAREHOUSE_COLUMN = { title: 'Warehouse', sql: 'warehouse_id', lookup: 'warehouseName' };
export const JOURNAL_COLUMN = { title: 'Journal', sql: 'journal_id', lookup: 'journalName' };
export const FLAGS_COLUMN = { title: 'Flags', sql: 'flags', labels: FLAG_LABELS };
export const OPENING_COLUMN = { title: 'Opening balance', sql: 'is_opening', type: 'boolean' };

export const CUSTOMER_COLUMNS = [
  { title: 'Customer code', sql: 'customer_id', lookup: 'customerCode' },
  { title: 'Customer', sql: 'customer_id', lookup: 'customerName' },
];

export const TOTAL_COLUMNS = [
  { title: 'Subtotal', sql: 'subtotal', type: 'amount' },
  { title: 'Tax', sql: 'tax', type: 'amount' },
  { title: 'Total', sql: 'total', type: 'amount' },
];
