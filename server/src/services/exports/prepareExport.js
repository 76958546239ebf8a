import { buildExportFileName, parseInput } from '@roadtill/core';
import { findDefinition } from '../lists/findDefinition.js';
import { createQueryContext } from '../lists/queryContext.js';
import { buildCellSql, createCellFormatter } from './csvColumns.js';
import { EXPORT_DEFINITIONS } from './definitions/index.js';

/** Validates `input` and returns `{ fileName, sql, bind, headings, formatRow(row) }` for `streamCsv`. */
export async function prepareExport(dependencies, user, name, input) {
  const definition = findDefinition(EXPORT_DEFINITIONS, name, 'export');
  const query = parseInput(definition.querySchema, input);
  const context = await createQueryContext(dependencies, user, query);
  const columns = definition.columns ?? definition.listColumns(query);
  const cells = columns.map((column, index) => ({
    alias: `cell${index}`,
    sql: buildCellSql(column, context),
    formatValue: createCellFormatter(column, context),
  }));
  const selections = cells.map(({ sql, alias }) => `${sql} AS ${alias}`);
  return {
    fileName: buildExportFileName(name, query, context.today),
    sql: `SELECT ${selections.join(', ')} ${definition.buildSourceSql(context)}`,
    bind: context.parameters.values,
    headings: columns.map(({ title }) => title),
    formatRow: (row) => cells.map(({ alias, formatValue }) => (row[alias] === null ? '' : formatValue(row[alias]))),
  };
}
