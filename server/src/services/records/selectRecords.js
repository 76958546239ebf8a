import { getTable } from '../../models/index.js';
import { BindParameters, selectRows } from '../database/queries.js';
import { buildPublicJsonSql, buildStoredJsonSql } from './recordJson.js';
import { buildVisibilitySql, getScope } from './visibility.js';

async function selectJson(database, { companyId, jsonSql, visibilitySql, parameters }, query) {
  const { collection, where = 'TRUE', orderBy = 'id', limit = null, offset = 0, transaction } = query;
  const sql = `
    SELECT ${jsonSql} AS record FROM ${getTable(collection).name}
    WHERE company_id = ${parameters.add(companyId, 'uuid')} AND ${visibilitySql} AND (${where})
    ORDER BY ${orderBy} LIMIT ${parameters.add(limit, 'bigint')} OFFSET ${parameters.add(offset, 'bigint')}`;
  const rows = await selectRows(database, sql, parameters.values, transaction);
  return rows.map(({ record }) => record);
}

/**
 * Returns the matching records that `user` may see, in the shape that a pull gives them.
 *
 * @param {object} query `{ user, collection, where?, bind?, orderBy?, limit?, offset?, transaction? }`. `where` and
 *   `orderBy` are trusted SQL: pass every input through `bind`. $companyId is always bound.
 */
export function selectRecords(database, { user, bind, ...query }) {
  const { companyId } = user;
  const parameters = new BindParameters({ ...bind, companyId });
  const jsonSql = buildPublicJsonSql(query.collection, user, parameters);
  const visibilitySql = buildVisibilitySql(getTable(query.collection), getScope(user), parameters);
  return selectJson(database, { companyId, jsonSql, visibilitySql, parameters }, query);
}

/** Like `selectRecords` for the server's own use: all matching records of `companyId`, with all their fields. */
export function selectStoredRecords(database, { companyId, bind, ...query }) {
  const parameters = new BindParameters({ ...bind, companyId });
  const jsonSql = buildStoredJsonSql(query.collection);
  return selectJson(database, { companyId, jsonSql, visibilitySql: 'TRUE', parameters }, query);
}
