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

/** The columns of a row from reports/lineSql.js. */
export const LINE_COLUMNS = [
  { title: 'SKU', sql: 'product_id', lookup: 'productSku' },
  { title: 'Product', sql: 'product_name' },
  { title: 'Quantity', sql: 'qty', type: 'number' },
  { title: 'Unit', sql: 'uom' },
  { title: 'Unit price', sql: 'unit_price', type: 'number' },
  { title: 'Free of cost', sql: 'foc', type: 'boolean' },
  { title: 'Tax rate (%)', sql: 'CASE WHEN taxable THEN tax_rate * 100 ELSE 0 END', type: 'number' },
  { title: 'Net', sql: 'line_amount', type: 'amount' },
  { title: 'Tax', sql: 'line_tax', type: 'amount' },
  { title: 'Total', sql: 'line_amount + line_tax', type: 'amount' },
];
