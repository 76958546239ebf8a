import { createDateRangeSchema, idSchema, parseInput, subtractDecimals } from '@roadtill/core';
import { readSnapshot, selectRows } from '../database/queries.js';
import { selectStoredRecords } from '../records/selectRecords.js';
import { assertWarehouseVisible } from './assertWarehouseVisible.js';
import { buildMovementFilterSql, MOVEMENT_LINES_SQL } from './movementSql.js';

const PAGE_SIZE = 50;
const SORT_COLUMNS = ['date', 'occurred_at', 'number', 'id'];

const querySchema = createDateRangeSchema({
  warehouseId: idSchema,
  productId: idSchema.optional(),
  page: idSchema.optional(),
});

/** Returns the SQL condition that compares a movement's sort key with that of the movement `idSql`. */
function buildSortComparisonSql(operator, idSql) {
  const sortKey = SORT_COLUMNS.join(', ');
  return `(${sortKey}) ${operator} (
    SELECT ${sortKey} FROM stock_movements WHERE company_id = $companyId AND id = ${idSql})`;
}

/** Returns the product's sellable level just after the movement `bind.movementId`. */
async function selectBalance(database, bind, transaction) {
  const { warehouseId, productId } = bind;
  const sql = `
    SELECT (stock_levels.qty - (
      SELECT coalesce(sum(line.qty), 0) FROM ${MOVEMENT_LINES_SQL}
      WHERE ${buildMovementFilterSql({ warehouseId, productId })} AND ${buildSortComparisonSql('>', '$movementId')}
        AND product_id = $productId AND NOT unsellable
    ))::float8 AS balance
    FROM stock_levels WHERE company_id = $companyId AND warehouse_id = $warehouseId AND product_id = $productId`;
  const [{ balance }] = await selectRows(database, sql, bind, transaction);
  return balance;
}

/** Keeps only the product's lines, and adds the level after each movement. `movements` are newest first. */
function narrowToProduct(movements, productId, newestBalance) {
  let nextBalance = newestBalance;
  return movements.map((movement) => {
    const lines = movement.lines.filter((line) => line.productId === productId);
    const balance = nextBalance;
    nextBalance = subtractDecimals(balance, lines.find(({ unsellable }) => !unsellable)?.qty ?? 0);
    return { ...movement, lines, balance };
  });
}

/** Returns `{ movements, nextPage }` of one warehouse, newest first. `input` holds the unparsed query parameters. */
export function readMovements({ database }, user, input) {
  const query = parseInput(querySchema, input);
  assertWarehouseVisible(user, query.warehouseId);
  const { companyId } = user;
  const bind = { ...query, companyId };

  return readSnapshot(database, async (transaction) => {
    const rows = await selectStoredRecords(database, {
      companyId,
      collection: 'stockMovements',
      where: `${buildMovementFilterSql(query)} AND ${query.page ? buildSortComparisonSql('<', '$page') : 'TRUE'}`,
      orderBy: SORT_COLUMNS.map((column) => `${column} DESC`).join(', '),
      limit: PAGE_SIZE + 1,
      bind,
      transaction,
    });
    const movements = rows.slice(0, PAGE_SIZE);
    const nextPage = rows.length > PAGE_SIZE ? movements.at(-1).id : null;
    if (!query.productId || movements.length === 0) return { movements, nextPage };

    const balance = await selectBalance(database, { ...bind, movementId: movements[0].id }, transaction);
    return { movements: narrowToProduct(movements, query.productId, balance), nextPage };
  });
}
