const LOOKUPS = {
  customerCode: ['customers', 'code'],
  customerName: ['customers', 'name'],
  invoiceNumber: ['invoices', 'number'],
  journalName: ['journals', 'name'],
  orderNumber: ['orders', 'number'],
  productName: ['products', 'name'],
  productSku: ['products', 'sku'],
  promotionName: ['promotions', 'name'],
  userName: ['users', 'display_name'],
  warehouseName: ['warehouses', 'name'],
};

/** Returns SQL for a field of the record whose id is `idSql`. `lookup` is a key of LOOKUPS. */
export function buildLookupSql(lookup, idSql) {
  const [table, column] = LOOKUPS[lookup];
  // The inner columns are renamed, so that a column in `idSql` always refers to the outer query.
  return `(
    SELECT lookup_value
    FROM (SELECT id, ${column} FROM ${table} WHERE company_id = $companyId) lookup (lookup_id, lookup_value)
    WHERE lookup_id = ${idSql})`;
}
