import { listReportMeasures, parseInput } from '@roadtill/core';
import pLimit from 'p-limit';
import { selectRows } from '../database/queries.js';
import { buildLookupSql } from '../exports/lookupSql.js';
import { findDefinition } from '../lists/findDefinition.js';
import { createQueryContext } from '../lists/queryContext.js';
import { REPORT_DEFINITIONS } from './definitions/index.js';
import { buildGroupOrderSql, buildGroupsSql, GROUPINGS } from './groupings.js';

const MAX_ROW_COUNT = 1000;

// A report over years of lines takes seconds, and must not occupy the connections that sync needs.
const limitConcurrency = pLimit(2);

/** Returns `{ rows, rowCount, totals }`. `rowCount` and `totals` cover the rows past MAX_ROW_COUNT too. */
export async function readReport(dependencies, user, name, input) {
  const report = findDefinition(REPORT_DEFINITIONS, name, 'report');
  const context = await createQueryContext(dependencies, user, parseInput(report.querySchema, input));
  const { groupBy } = context.query;
  const { nameLookup, codeLookup } = GROUPINGS[groupBy];
  const nameSql = nameLookup ? buildLookupSql(nameLookup, 'key') : 'key';
  const codeSql = codeLookup ? buildLookupSql(codeLookup, 'key') : 'NULL';
  const orderSql = buildGroupOrderSql(report, groupBy);
  const totals = listReportMeasures(report).map(({ key }) => `'${key}', coalesce(sum("${key}"), 0)`);

  const sql = `
    WITH report AS (${buildGroupsSql(report, context)}),
      first_row AS (SELECT *, ${nameSql} AS name, ${codeSql} AS code FROM report ${orderSql} LIMIT ${MAX_ROW_COUNT})
    SELECT
      (SELECT coalesce(json_agg(first_row ${orderSql}), '[]') FROM first_row) AS rows,
      count(*)::integer AS "rowCount",
      json_build_object(${totals.join(', ')}) AS totals
    FROM report`;
  const [result] = await limitConcurrency(() => selectRows(dependencies.database, sql, context.parameters.values));
  return result;
}
