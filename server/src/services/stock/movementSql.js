/** Joins the unaliased `stock_movements` to one row per line, with `product_id`, `qty` and `unsellable`. */
export const MOVEMENT_LINES_SQL = `
  stock_movements, LATERAL (
    SELECT "productId" AS product_id, qty, unsellable IS TRUE AS unsellable
    FROM json_to_recordset(lines) AS line ("productId" uuid, qty numeric, unsellable boolean)
  ) line`;

// Searching the text is several times faster than parsing the lines of every movement.
const HAS_PRODUCT_SQL = 'strpos(lines::text, $productId::uuid::text) > 0';

/** Returns the SQL condition for the filters that are set in `query`. Each must be bound under its own name. */
export function buildMovementFilterSql({ warehouseId, productId, from, to }) {
  const conditions = [
    'company_id = $companyId',
    warehouseId && 'warehouse_id = $warehouseId',
    productId && HAS_PRODUCT_SQL,
    from && 'date >= $from',
    to && 'date <= $to',
  ];
  return conditions.filter(Boolean).join(' AND ');
}
