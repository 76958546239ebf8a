import { z } from 'zod';
import { mergeChanges } from '../common/mergeChanges.js';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import { createTextSchema, idSchema, parseInput, priceSchema } from '../common/schemas.js';
import { toLookupKey } from '../common/text.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import { defineIndex } from '../engine/indexes.js';

export const PRODUCTS_BY_SKU_KEY = defineIndex({ collection: 'products', fields: ['skuKey'] });

export const productFieldsSchema = z.object({
  sku: createTextSchema('SKU', { min: 1, max: 64 }),
  name: createTextSchema('Name', { min: 1 }),
  uom: createTextSchema('Unit', { min: 1, max: 50 }),
  price: priceSchema,
  taxable: z.boolean('Say whether the product is taxable.'),
  active: createOptionalSchema(z.boolean()),
});

export const listProductDependencies = (lines) =>
  lines.map(({ productId }) => ({ collection: 'products', id: productId }));

function createProduct(fields) {
  parseInput(productFieldsSchema, fields);
  return mergeChanges({ active: true, priceHistory: [] }, fields);
}

function updateProduct(existing, changes, timestamp) {
  const product = mergeChanges(existing, changes);
  const { price, taxable, active, priceHistory = [] } = existing;
  if (product.price !== price || product.taxable !== taxable || product.active !== active) {
    // The server honours the terms that a device last saw, so it keeps every superseded version.
    product.priceHistory = [...priceHistory, { until: timestamp, price, taxable, active }];
  }
  return product;
}

export const saveProductOperation = {
  type: 'product.save',
  label: 'Product',
  collection: 'products',
  schema: productFieldsSchema.partial().extend({ id: idSchema }),
  roles: MANAGER_ROLES,
  prefetch: ({ sku }, records) => sku && records.find(PRODUCTS_BY_SKU_KEY, toLookupKey(sku)),
  apply(changes, context) {
    const existing = context.records.get('products', changes.id);
    const product = existing ? updateProduct(existing, changes, context.timestamp) : createProduct(changes);
    product.skuKey = toLookupKey(product.sku);
    const [other] =
      product.skuKey === existing?.skuKey ? [] : context.records.find(PRODUCTS_BY_SKU_KEY, product.skuKey);
    if (other) {
      context.refuseUnlessOverridden('sku_taken', `The SKU ${other.sku} already belongs to ${other.name}.`, {
        field: 'sku',
      });
    }
    context.save('products', product);
  },
};
