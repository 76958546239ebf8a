import { GROUPING_LABELS, listReportMeasures } from '@roadtill/core';
import { importDirectory } from '../../../importDirectory.js';
import { LIST_DEFINITIONS } from '../../lists/definitions/index.js';
import { buildListSourceSql } from '../../lists/listSql.js';
import { REPORT_DEFINITIONS } from '../../reports/definitions/index.js';
import { buildGroupOrderSql, buildGroupsSql, GROUPINGS } from '../../reports/groupings.js';

function createListExport(definition) {
  return { ...definition, buildSourceSql: (context) => buildListSourceSql(definition, context) };
}

function listReportColumns(report, groupBy) {
  const { nameLookup, codeLookup, codeTitle } = GROUPINGS[groupBy];
  const nameColumn = groupBy === 'day' ? { sql: 'key::date', type: 'date' } : { sql: 'key', lookup: nameLookup };
  return [
    codeLookup && { title: codeTitle, sql: 'key', lookup: codeLookup },
    { title: GROUPING_LABELS[groupBy], ...nameColumn },
    ...listReportMeasures(report, groupBy).map(({ key, label, isQuantity }) => ({
      title: label,
      sql: `"${key}"`,
      type: isQuantity ? 'number' : 'amount',
    })),
  ].filter(Boolean);
}

function createReportExport(report) {
  return {
    name: report.name,
    querySchema: report.querySchema,
    listColumns: ({ groupBy }) => listReportColumns(report, groupBy),
    buildSourceSql: (context) =>
      `FROM (${buildGroupsSql(report, context)}) report ${buildGroupOrderSql(report, context.query.groupBy)}`,
  };
}

/*
 * Every list and report can be exported. Each file in this directory adds another export as its `definition`:
 *
 * - `name` and `querySchema`.
 * - `columns` (see csvColumns.js), or `listColumns(query)` when they depend on the query.
 * - `buildSourceSql(context)` returns the statement from FROM on. It must select only the rows of $companyId.
 */
export const EXPORT_DEFINITIONS = [
  ...LIST_DEFINITIONS.map(createListExport),
  ...REPORT_DEFINITIONS.map(createReportExport),
  ...(await importDirectory(new URL('.', import.meta.url))).map(({ definition }) => definition),
];
