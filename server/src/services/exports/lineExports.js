import { buildTaxedLinesSql } from '../reports/lineSql.js';
import { buildLookupSql } from './lookupSql.js';

/** The columns that the lines of invoices and of credit notes share. */
export const LINE_COLUMNS = [
  { title: 'Customer code', sql: 'customer_code' },
  { title: 'Customer', sql: 'customer_name' },
  { title: 'Rep', sql: 'rep_name' },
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

/** Returns an export's source with one row per line of `documentsSql`, oldest first. */
export function buildLineSourceSql(documentsSql, context) {
  // Sorting in the subquery makes its lookups run once per document instead of once per line.
  return `
    FROM (
      SELECT *,
        ${buildLookupSql('customerCode', 'customer_id')} AS customer_code,
        ${buildLookupSql('customerName', 'customer_id')} AS customer_name,
        ${buildLookupSql('userName', 'rep_id')} AS rep_name
      FROM (${documentsSql}) document ORDER BY date, created_at, number
    ) document, LATERAL (${buildTaxedLinesSql(context)}) line
    ORDER BY date, created_at, number, line_number`;
}
