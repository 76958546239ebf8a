import { z } from 'zod';
import { LIMITS } from '../common/limits.js';
import { createDefaultedSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import {
  createListSchema,
  hasUniqueValues,
  idSchema,
  positionSchema,
  priceSchema,
  quantitySchema,
  taxRateSchema,
  tmpNumberSchema,
} from '../common/schemas.js';
import { assertWarehouseAssigned, isManager, ROLES } from '../company/permissions.js';
import { lockCurrency } from '../company/settings.js';
import { defineIndex } from '../engine/indexes.js';
import { assignNumber } from '../engine/numbering.js';
import { prefetchAccount } from '../payments/accountCredit.js';
import { listProductDependencies } from '../products/saveProduct.js';
import { prefetchStock } from '../stock/levels.js';
import { computeTotals } from './totals.js';

export const ORDERS_BY_CUSTOMER = defineIndex({ collection: 'orders', fields: ['customerId'] });

const lineSchema = z.object({
  id: idSchema,
  productId: idSchema,
  qty: quantitySchema,
  unitPrice: priceSchema,
  taxable: z.boolean('Say whether the line is taxable.'),
  foc: createDefaultedSchema(z.boolean(), false),
  promotionId: idSchema.nullish(),
});

/** What `order.draft` and `order.confirm` have in common. */
export const orderContentDefinition = {
  collection: 'orders',
  hasTmpNumber: true,
  roles: ROLES,
  feature: 'orders',
  schema: z.object({
    id: idSchema,
    customerId: idSchema,
    warehouseId: idSchema,
    taxRate: taxRateSchema,
    lines: createListSchema(lineSchema, { noun: 'line', min: 1 }).refine(
      (lines) => hasUniqueValues(lines, (line) => line.id),
      'Each line needs its own id.',
    ),
    tmpNumber: tmpNumberSchema,
    position: positionSchema.nullish(),
    otpRequestId: idSchema.nullish(),
  }),
  getDependencies: ({ customerId, lines }) => [
    { collection: 'customers', id: customerId },
    ...listProductDependencies(lines),
  ],
  describe: ({ customerId, lines, taxRate }, _records, company) => ({
    customerId,
    amount: computeTotals(lines, taxRate, company.currency).total,
  }),
  prefetch({ id, customerId, warehouseId, lines, otpRequestId }, records) {
    prefetchAccount(records, customerId);
    prefetchStock(records, warehouseId, lines);
    prefetchOrder(records, id);
    for (const { promotionId } of lines) {
      if (promotionId) records.get('promotions', promotionId);
    }
    if (otpRequestId) records.get('otpRequests', otpRequestId);
  },
};

/** What `order.invoice` and `order.cancel` have in common. */
export const orderActionDefinition = {
  roles: ROLES,
  feature: 'orders',
  getDocument: ({ orderId }) => ({ collection: 'orders', id: orderId }),
  describe({ orderId }, records) {
    const order = records.get('orders', orderId);
    return { customerId: order?.customerId, amount: order?.total };
  },
  prefetch({ orderId, otpRequestId }, records) {
    prefetchOrder(records, orderId);
    if (otpRequestId) records.get('otpRequests', otpRequestId);
  },
};

function prefetchOrder(records, orderId) {
  const order = records.get('orders', orderId);
  if (!order) return;
  prefetchAccount(records, order.customerId);
  prefetchStock(records, order.warehouseId, order.lines);
}

export function canChangeOrder(user, order) {
  return isManager(user) || order.repId === user.id;
}

export function assertCanChangeOrder(context, order) {
  if (!canChangeOrder(context.actor, order))
    context.refuseUnlessOverridden('forbidden', 'You can only change your own orders.');
}

/** A Manager edits a rep's order in the order's warehouse or another of that rep's. */
export function assertOrderWarehouse(context, existing, warehouseId) {
  if (!existing || existing.repId === context.actor.id) assertWarehouseAssigned(context, warehouseId);
  else if (warehouseId !== existing.warehouseId) {
    assertWarehouseAssigned(context, warehouseId, context.getRequired('users', existing.repId));
  }
}

/** Returns `order.events` with one more entry for the order's timeline. */
export function appendEvent(context, order, kind, details) {
  return [...order.events, { kind, at: context.occurredAt, userId: context.actor.id, ...details }];
}

function createEmptyOrder(context, { id, tmpNumber = null }) {
  lockCurrency(context);
  return {
    id,
    number: assignNumber(context, 'order', tmpNumber),
    tmpNumber,
    repId: context.actor.id,
    state: 'draft',
    cancelReason: null,
    invoiceId: null,
    signedAt: null,
    signedBy: null,
    signatureUrl: null,
    position: null,
    flags: [],
    events: [],
    removedLines: [],
    date: context.date,
    createdAt: context.occurredAt,
  };
}

/** Returns an unsaved copy of `existing`, or a new draft, with the content and totals of `payload`. */
export function buildOrder(context, existing, payload) {
  const { customerId, warehouseId, taxRate } = payload;
  context.getRequired('customers', customerId);
  const { lineTotals, subtotal, tax, total } = computeTotals(payload.lines, taxRate, context.company.currency);
  if (total >= LIMITS.amount)
    throw new RuleError('limit_exceeded', 'An order’s total must be below 1,000,000,000,000.');

  const lines = payload.lines.map(({ id, productId, qty, unitPrice, taxable, foc, promotionId }, index) => {
    // The name and unit are copied so that renaming a product never changes an issued invoice.
    const { name, uom } = context.getRequired('products', productId);
    const line = { id, productId, name, uom, qty, unitPrice, taxable, foc, lineTotal: lineTotals[index] };
    if (foc && promotionId) line.promotionId = promotionId;
    return line;
  });
  const order = existing ? { ...existing } : createEmptyOrder(context, payload);
  return Object.assign(order, { customerId, warehouseId, taxRate, lines, subtotal, tax, total });
}
