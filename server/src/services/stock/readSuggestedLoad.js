import { idSchema, parseInput } from '@roadtill/core';
import { z } from 'zod';
import { selectRows } from '../database/queries.js';
import { assertWarehouseVisible } from './assertWarehouseVisible.js';
import { MOVEMENT_LINES_SQL } from './movementSql.js';

const LOOKBACK_DAYS = 31;

const querySchema = z.object({ warehouseId: idSchema });

// A sale that was made before a load but synced after it was not refilled by that load, hence `updated_at`.
const SOLD_SINCE_LOAD_SQL = `
  WITH recent_line AS (
    SELECT product_id, qty, kind, occurred_at, updated_at FROM ${MOVEMENT_LINES_SQL}
    WHERE company_id = $companyId AND warehouse_id = $warehouseId AND NOT unsellable
      AND date >= $now::timestamptz::date - ${LOOKBACK_DAYS}
  ), last_load AS (
    SELECT product_id, max(occurred_at) AS loaded_at, max(updated_at) AS synced_at FROM recent_line
    WHERE kind IN ('receipt', 'transfer') AND qty > 0 GROUP BY product_id
  )
  SELECT product_id AS "productId", (-sum(qty))::float8 AS qty
  FROM recent_line LEFT JOIN last_load USING (product_id)
  WHERE kind IN ('sale', 'saleEdit', 'saleCancel', 'return')
    AND (loaded_at IS NULL OR occurred_at > loaded_at OR updated_at > synced_at)
  GROUP BY product_id HAVING sum(qty) < 0 ORDER BY product_id`;

/** Returns `{ lines }`: the net quantity of each product that the warehouse sold since it was last loaded with it. */
export async function readSuggestedLoad({ database, clock }, user, input) {
  const { warehouseId } = parseInput(querySchema, input);
  assertWarehouseVisible(user, warehouseId);
  const bind = { companyId: user.companyId, warehouseId, now: clock.now().toISOString() };
  return { lines: await selectRows(database, SOLD_SINCE_LOAD_SQL, bind) };
}
