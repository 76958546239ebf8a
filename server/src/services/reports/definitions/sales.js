import { buildCreditNotesSql, buildInvoicesSql, buildTaxedLinesSql } from '../lineSql.js';

function buildAmountsSql(documentsSql, context) {
  // Only products need the lines, which cost far more to read than a document's totals.
  const amountsSql =
    context.query.groupBy === 'product'
      ? `SELECT product_id, qty, line_amount, line_tax FROM (${buildTaxedLinesSql(context)}) line WHERE NOT foc`
      : 'SELECT NULL::uuid, 0, document.subtotal, document.tax';
  return `
    SELECT date, rep_id, customer_id, amounts.*
    FROM (${documentsSql}) document, LATERAL (${amountsSql}) amounts (product_id, qty, amount, tax)`;
}

export const definition = {
  name: 'sales',
  buildFactsSql: (context) => `
    SELECT date, rep_id, customer_id, product_id, qty,
      amount AS sales, 0 AS "returns", amount AS net, tax, amount + tax AS total
    FROM (${buildAmountsSql(buildInvoicesSql(context), context)}) sold
    UNION ALL
    SELECT date, rep_id, customer_id, product_id, -qty, 0, -amount, -amount, -tax, -(amount + tax)
    FROM (${buildAmountsSql(buildCreditNotesSql(context), context)}) returned`,
};
