import { listConditionGroups } from '@roadtill/core';
import { getTable } from '../../models/index.js';
import { buildVisibilitySql, getScope } from '../records/visibility.js';
import { buildSearchConditions } from './searchSql.js';

function buildComparisonSql(table, [field, operator, value], parameters) {
  const { name, sqlType } = table.columnsByField.get(field);
  if (value === null) return `${name} IS NULL`;
  if (operator === 'in') return `${name} = ANY(${parameters.add(value, `${sqlType}[]`)})`;
  return `${name} ${operator} ${parameters.add(value, sqlType)}`;
}

export function getSortColumns({ collection, sortFields }) {
  return sortFields.map((field) => getTable(collection).columnsByField.get(field));
}

// The "C" collation gives the order in which a device sorts.
const buildSortKeySql = ({ name, sqlType }) => (sqlType === 'text' ? `${name} COLLATE "C"` : name);

function buildCursorSql(list, cursor, parameters) {
  const columns = getSortColumns(list);
  const values = columns.map(({ sqlType }, index) => parameters.add(cursor[index], sqlType));
  return `(${columns.map(buildSortKeySql).join(', ')}) ${list.isAscending ? '>' : '<'} (${values.join(', ')})`;
}

export function buildListOrderSql(list) {
  const direction = list.isAscending ? 'ASC' : 'DESC';
  const sortKeys = getSortColumns(list).map((column) => `${buildSortKeySql(column)} ${direction}`);
  return `ORDER BY ${sortKeys.join(', ')}`;
}

/** Returns the FROM, WHERE and ORDER BY clauses of a list. `cursor` holds the sort values of the row to start after. */
export function buildListSourceSql({ list, stateSql = {} }, { query, user, today, parameters }, cursor) {
  const table = getTable(list.collection);
  const conditions = [
    'company_id = $companyId',
    buildVisibilitySql(table, getScope(user), parameters),
    ...listConditionGroups(list, query, today).map((group) =>
      group.map((condition) => buildComparisonSql(table, condition, parameters)).join(' OR '),
    ),
    stateSql[query.state],
    ...buildSearchConditions(list, table, query.search, parameters),
    cursor && buildCursorSql(list, cursor, parameters),
  ];
  return `FROM ${table.name} WHERE (${conditions.filter(Boolean).join(') AND (')}) ${buildListOrderSql(list)}`;
}
