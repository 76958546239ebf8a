import { buildCreditNotesSql, buildInvoicesSql, LINES_SQL } from '../lineSql.js';
import { buildPeriodSql } from '../periodSql.js';

// The text search skips most documents without parsing their lines. OFFSET 0 makes `lines` be read once.
const buildFreeLinesSql = (documentsSql) => `
  FROM (${documentsSql} OFFSET 0) document, LATERAL (${LINES_SQL}) line
  WHERE document.lines::text ~ '"foc": *true' AND foc`;

export const definition = {
  name: 'freeGoods',
  buildFactsSql(context) {
    const buildValueSql = (quantitySql) => `round((${quantitySql}) * unit_price, ${context.decimals})`;
    const givenSql = `
      SELECT date, rep_id, customer_id, product_id, promotion_id, qty, ${buildValueSql('qty')} AS value
      ${buildFreeLinesSql(buildInvoicesSql(context))}`;
    // Earlier returns of a line count towards its running quantity, so that pieces add up to the value given.
    const returnedSql = `
      SELECT company_id, date, rep_id, customer_id, product_id, qty,
        ${buildValueSql('sum(qty) OVER earlier')} - ${buildValueSql('sum(qty) OVER earlier - qty')} AS value
      ${buildFreeLinesSql(`
        SELECT * FROM credit_notes WHERE company_id = $companyId
        AND invoice_id IN (SELECT invoice_id FROM (${buildCreditNotesSql(context)}) in_period)`)}
      WINDOW earlier AS (
        PARTITION BY invoice_id, order_line_id ORDER BY created_at, id, line_number ROWS UNBOUNDED PRECEDING)`;
    return `
      SELECT date, rep_id, customer_id, product_id, qty,
        CASE WHEN promotion_id IS NULL THEN 0 ELSE value END AS promotion,
        CASE WHEN promotion_id IS NULL THEN value ELSE 0 END AS manual,
        0 AS returned, value AS net
      FROM (${givenSql}) given
      UNION ALL
      SELECT date, rep_id, customer_id, product_id, -qty, 0, 0, -value, -value
      FROM (${returnedSql}) returned WHERE ${buildPeriodSql('returned', context)}`;
  },
};
