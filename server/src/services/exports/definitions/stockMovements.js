import { createDateRangeSchema, idSchema, STOCK_MOVEMENT_LABELS } from '@roadtill/core';
import { PRODUCT_COLUMNS, USER_COLUMN } from '../../stock/exportColumns.js';
import { buildMovementFilterSql, MOVEMENT_LINES_SQL } from '../../stock/movementSql.js';
import { DATE_COLUMN, WAREHOUSE_COLUMN } from '../commonColumns.js';

export const definition = {
  name: 'stockMovements',
  querySchema: createDateRangeSchema({ warehouseId: idSchema.optional(), productId: idSchema.optional() }),
  columns: [
    { title: 'Document', sql: 'number' },
    DATE_COLUMN,
    { title: 'Type', sql: 'kind', labels: STOCK_MOVEMENT_LABELS },
    WAREHOUSE_COLUMN,
    ...PRODUCT_COLUMNS,
    { title: 'Quantity', sql: 'qty', type: 'number' },
    { title: 'Unsellable', sql: 'unsellable', type: 'boolean' },
    USER_COLUMN,
    { title: 'Time', sql: 'occurred_at', type: 'time' },
  ],
  buildSourceSql({ query, parameters }) {
    Object.assign(parameters.values, query);
    return `
      FROM ${MOVEMENT_LINES_SQL}
      WHERE ${buildMovementFilterSql(query)} AND ${query.productId ? 'product_id = $productId' : 'TRUE'}
      ORDER BY date, occurred_at, number, id, product_id, unsellable`;
  },
};
