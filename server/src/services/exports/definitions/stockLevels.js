import { idSchema } from '@roadtill/core';
import { z } from 'zod';
import { PRODUCT_COLUMNS } from '../../stock/exportColumns.js';
import { WAREHOUSE_COLUMN } from '../commonColumns.js';
import { buildLookupSql } from '../lookupSql.js';

export const definition = {
  name: 'stockLevels',
  querySchema: z.object({ warehouseId: idSchema.optional() }),
  columns: [
    WAREHOUSE_COLUMN,
    ...PRODUCT_COLUMNS,
    { title: 'Quantity', sql: 'qty', type: 'number' },
    { title: 'Unsellable', sql: 'unsellable_qty', type: 'number' },
    { title: 'Last counted', sql: 'counted_at', type: 'time' },
  ],
  buildSourceSql: ({ query: { warehouseId }, parameters }) => `
    FROM stock_levels
    WHERE company_id = $companyId AND ${warehouseId ? `warehouse_id = ${parameters.add(warehouseId, 'uuid')}` : 'TRUE'}
    ORDER BY ${buildLookupSql('warehouseName', 'warehouse_id')}, ${buildLookupSql('productSku', 'product_id')}`,
};
