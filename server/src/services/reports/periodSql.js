/** Returns the SQL condition for the company's rows of `table` that are dated within the query's `from` and `to`. */
export function buildPeriodSql(table, { query: { from, to }, parameters }) {
  const conditions = [
    `${table}.company_id = $companyId`,
    from && `${table}.date >= ${parameters.add(from, 'date')}`,
    to && `${table}.date <= ${parameters.add(to, 'date')}`,
  ];
  return conditions.filter(Boolean).join(' AND ');
}
