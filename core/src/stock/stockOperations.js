import { z } from 'zod';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import {
  createListSchema,
  createOptionalTextSchema,
  createQuantitySchema,
  hasUniqueValues,
  idSchema,
  quantitySchema,
  reasonSchema,
  tmpNumberSchema,
} from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import { listProductDependencies } from '../products/saveProduct.js';
import { prefetchStock } from './levels.js';
import { moveStock, negateLines } from './movements.js';
import { postStockCount, saveStockDocument } from './stockDocuments.js';

const lineSchema = z.object({
  productId: idSchema,
  qty: quantitySchema,
  unsellable: createOptionalSchema(z.boolean(), false),
});

export const countQuantitySchema = createQuantitySchema('Quantity', { allowZero: true });
const countLineSchema = z.object({ productId: idSchema, qty: countQuantitySchema });

export const countLinesSchema = createListSchema(countLineSchema, { noun: 'line', min: 1 }).refine(
  (lines) => hasUniqueValues(lines, (line) => line.productId),
  'A product can be on a count only once.',
);

export const stockNoteSchema = createOptionalTextSchema('Note', { max: 500 });

const documentSchema = z.object({
  id: idSchema,
  warehouseId: idSchema,
  lines: createListSchema(lineSchema, { noun: 'line', min: 1 }),
  note: stockNoteSchema,
  tmpNumber: tmpNumberSchema,
});

const listWarehouseIds = ({ warehouseId, toWarehouseId }) =>
  toWarehouseId ? [warehouseId, toWarehouseId] : [warehouseId];

const stockDocumentDefinition = {
  collection: 'stockDocuments',
  isImmutable: true,
  hasTmpNumber: true,
  roles: MANAGER_ROLES,
  getDependencies: (payload) => [
    ...listWarehouseIds(payload).map((id) => ({ collection: 'warehouses', id })),
    ...listProductDependencies(payload.lines),
  ],
  prefetch(payload, records) {
    for (const warehouseId of listWarehouseIds(payload)) prefetchStock(records, warehouseId, payload.lines);
  },
};

const receiveStockOperation = {
  ...stockDocumentDefinition,
  type: 'stock.receive',
  label: 'Stock receipt',
  schema: documentSchema,
  apply(payload, context) {
    const document = saveStockDocument(context, 'receipt', payload);
    moveStock(context, { warehouseId: payload.warehouseId, kind: 'receipt', document, lines: payload.lines });
    return document;
  },
};

const transferStockOperation = {
  ...stockDocumentDefinition,
  type: 'stock.transfer',
  label: 'Stock transfer',
  schema: documentSchema
    .extend({ toWarehouseId: idSchema })
    .refine(({ warehouseId, toWarehouseId }) => warehouseId !== toWarehouseId, {
      path: ['toWarehouseId'],
      error: 'Choose two different warehouses.',
    }),
  apply(payload, context) {
    const { warehouseId, toWarehouseId, lines } = payload;
    context.getRequired('warehouses', toWarehouseId);
    const document = saveStockDocument(context, 'transfer', payload);
    moveStock(context, { warehouseId, kind: 'transfer', document, lines: negateLines(lines) });
    moveStock(context, { warehouseId: toWarehouseId, kind: 'transfer', document, lines });
    return document;
  },
};

const writeOffStockOperation = {
  ...stockDocumentDefinition,
  type: 'stock.writeOff',
  label: 'Stock write-off',
  schema: documentSchema.omit({ note: true }).extend({ reason: reasonSchema }),
  apply(payload, context) {
    const document = saveStockDocument(context, 'writeOff', { ...payload, note: payload.reason });
    moveStock(context, {
      warehouseId: payload.warehouseId,
      kind: 'writeOff',
      document,
      lines: negateLines(payload.lines),
    });
    return document;
  },
};

const countStockOperation = {
  ...stockDocumentDefinition,
  type: 'stock.count',
  label: 'Stock count',
  schema: documentSchema.extend({ lines: countLinesSchema }),
  apply: (payload, context) => postStockCount(context, payload),
};

export const stockOperations = [
  receiveStockOperation,
  transferStockOperation,
  writeOffStockOperation,
  countStockOperation,
];
