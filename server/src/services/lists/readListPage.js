import { parseInput } from '@roadtill/core';
import { z } from 'zod';
import { getTable } from '../../models/index.js';
import { selectRows } from '../database/queries.js';
import { buildPublicJsonSql } from '../records/recordJson.js';
import { LIST_DEFINITIONS } from './definitions/index.js';
import { findDefinition } from './findDefinition.js';
import { decodeListCursor, encodeListCursor } from './listCursor.js';
import { buildListOrderSql, buildListSourceSql } from './listSql.js';
import { createQueryContext } from './queryContext.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

const pagingSchema = z.object({
  limit: z.coerce
    .number(`Use a whole number from 1 to ${MAX_PAGE_SIZE}.`)
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  page: z.string('Give one page.').optional(),
});

/** Returns `{ records, nextPage }` of the list called `name`. `input` holds the unparsed query parameters. */
export async function readListPage(dependencies, user, name, input) {
  const definition = findDefinition(LIST_DEFINITIONS, name, 'list');
  const { list, querySchema } = definition;
  const { limit, page } = parseInput(pagingSchema, input);
  const cursor = page && decodeListCursor(list, page);
  const context = await createQueryContext(dependencies, user, parseInput(querySchema, input));

  // The subquery keeps PostgreSQL from building JSON for rows that it sorts and then drops.
  const sql = `
    SELECT ${buildPublicJsonSql(list.collection, user, context.parameters)} AS record
    FROM (SELECT * ${buildListSourceSql(definition, context, cursor)} LIMIT ${limit + 1}) ${getTable(list.collection).name}
    ${buildListOrderSql(list)}`;
  const rows = await selectRows(dependencies.database, sql, context.parameters.values);
  const records = rows.slice(0, limit).map(({ record }) => record);
  return { records, nextPage: rows.length > limit ? encodeListCursor(list, records.at(-1)) : null };
}
