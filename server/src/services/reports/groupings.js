import { listReportMeasures } from '@roadtill/core';

/** `keySql` reads a report's facts. The lookups name a group; a period has none, since its key is its name. */
export const GROUPINGS = {
  day: { keySql: 'date', datePattern: 'YYYY-MM-DD' },
  month: { keySql: "date_trunc('month', date::timestamp)", datePattern: 'YYYY-MM' },
  rep: { keySql: 'rep_id', nameLookup: 'userName' },
  journal: { keySql: 'journal_id', nameLookup: 'journalName' },
  customer: {
    keySql: 'customer_id',
    nameLookup: 'customerName',
    codeLookup: 'customerCode',
    codeTitle: 'Customer code',
  },
  product: { keySql: 'product_id', nameLookup: 'productName', codeLookup: 'productSku', codeTitle: 'SKU' },
};

/** Returns a SELECT with one row per group: its `key`, and the sum of each measure. */
export function buildGroupsSql(report, context) {
  const { groupBy } = context.query;
  const { keySql, datePattern } = GROUPINGS[groupBy];
  const sums = listReportMeasures(report, groupBy).map(({ key }) => `sum("${key}") AS "${key}"`);
  return `
    SELECT ${datePattern ? `to_char(${keySql}, '${datePattern}')` : keySql} AS key, ${sums.join(', ')}
    FROM (${report.buildFactsSql(context)}) fact GROUP BY ${keySql}`;
}

/** The latest period comes first, and otherwise the largest amount. */
export function buildGroupOrderSql({ mainMeasure }, groupBy) {
  return GROUPINGS[groupBy].datePattern ? 'ORDER BY key DESC' : `ORDER BY "${mainMeasure}" DESC, key`;
}
