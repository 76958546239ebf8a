import { z } from 'zod';
import { divideToInteger, multiplyDecimals, sumDecimals } from '../common/decimal.js';
import { LIMITS, QUANTITY_DECIMALS } from '../common/limits.js';
import { createDefaultedSchema } from '../common/optionalSchemas.js';
import { createTextSchema, dateSchema, idSchema, quantitySchema } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';

export const promotionSchema = z
  .object({
    id: idSchema,
    name: createTextSchema('Name', { min: 1, max: 100 }),
    productId: idSchema,
    buyQty: quantitySchema,
    freeProductId: idSchema,
    freeQty: quantitySchema,
    startDate: dateSchema,
    endDate: dateSchema,
    active: createDefaultedSchema(z.boolean(), true),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The end date must be on or after the start date.',
  });

export function isPromotionRunning({ active, startDate, endDate }, date) {
  return active && startDate <= date && date <= endDate;
}

/** Returns the free quantity that the paid `lines` of an order earn under `promotion`. */
export function getEarnedFreeQuantity(promotion, lines) {
  const paidLines = lines.filter((line) => !line.foc && line.productId === promotion.productId);
  const multiple = divideToInteger(
    sumDecimals(paidLines, (line) => line.qty),
    promotion.buyQty,
  );
  return Math.min(multiplyDecimals(multiple, promotion.freeQty, QUANTITY_DECIMALS), LIMITS.quantity);
}

const listProductIds = ({ productId, freeProductId }) => [productId, freeProductId];

export const savePromotionOperation = {
  type: 'promotion.save',
  label: 'Promotion',
  collection: 'promotions',
  schema: promotionSchema,
  roles: MANAGER_ROLES,
  getDependencies: (promotion) => listProductIds(promotion).map((id) => ({ collection: 'products', id })),
  prefetch(promotion, records) {
    for (const productId of listProductIds(promotion)) records.get('products', productId);
  },
  apply(promotion, context) {
    for (const productId of listProductIds(promotion)) context.getRequired('products', productId);
    context.save('promotions', { ...promotion });
  },
};
