import { countQuantitySchema, RuleError } from '@roadtill/core';

/** Throws for the first invalid quantity and names its product, whose row may be far off screen. */
export function assertValidCount(lines, records) {
  for (const { productId, qty } of lines) {
    const { error } = countQuantitySchema.safeParse(qty);
    if (error) throw new RuleError('invalid', `${records.get('products', productId).name}: ${error.issues[0].message}`);
  }
}
