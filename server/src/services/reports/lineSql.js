import { buildPeriodSql } from './periodSql.js';

/** Returns a SELECT of the period's invoices with their orders' `lines`. Opening invoices are not sales. */
export function buildInvoicesSql(context) {
  // Unlike a join, these subqueries read no order outside the period, and none at all when their column is unused.
  const orderSql = 'FROM orders WHERE company_id = $companyId AND id = invoices.order_id';
  return `
    SELECT *, (SELECT lines ${orderSql}) AS lines, (SELECT tax_rate ${orderSql}) AS tax_rate
    FROM invoices WHERE ${buildPeriodSql('invoices', context)} AND NOT is_opening`;
}

export function buildCreditNotesSql(context) {
  return `SELECT * FROM credit_notes WHERE ${buildPeriodSql('credit_notes', context)} AND NOT is_opening`;
}

/** A lateral SELECT of the `lines` of `document`. An order's line has `lineTotal`, and a credit note's `amount`. */
export const LINES_SQL = `
  SELECT
    ordinality AS line_number, "orderLineId" AS order_line_id, "productId" AS product_id, name AS product_name, uom,
    qty, "unitPrice" AS unit_price, taxable, foc, unsellable, "promotionId" AS promotion_id,
    coalesce("lineTotal", amount) AS line_amount,
    CASE WHEN taxable THEN coalesce("lineTotal", amount) ELSE 0 END AS taxable_amount
  FROM ROWS FROM (json_to_recordset(document.lines) AS (
    "orderLineId" uuid, "productId" uuid, name text, uom text, qty numeric, "unitPrice" numeric, taxable boolean,
    foc boolean, unsellable boolean, "promotionId" uuid, "lineTotal" numeric, amount numeric
  )) WITH ORDINALITY`;

/**
 * Like LINES_SQL, with each line's share of the document's tax as `line_tax`. A share is the difference between two
 * rounded running totals, so the shares add up to exactly the tax that was charged.
 */
export function buildTaxedLinesSql({ decimals }) {
  const buildShareSql = (amountSql) => `round(document.tax * (${amountSql}) / taxable_total, ${decimals})`;
  return `
    SELECT *, CASE WHEN taxable_amount = 0 THEN 0 ELSE
      ${buildShareSql('running_total')} - ${buildShareSql('running_total - taxable_amount')} END AS line_tax
    FROM (
      SELECT *,
        sum(taxable_amount) OVER (ORDER BY line_number ROWS UNBOUNDED PRECEDING) AS running_total,
        sum(taxable_amount) OVER () AS taxable_total
      FROM (${LINES_SQL}) line
    ) line`;
}
