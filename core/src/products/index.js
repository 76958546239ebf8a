import { deleteListedGroupOperation, saveListedGroupOperation } from './listedGroups.js';
import { savePromotionOperation } from './promotions.js';
import { saveProductOperation } from './saveProduct.js';

export { listedGroupFieldsSchema } from './listedGroups.js';
export { isPromotionRunning, promotionSchema } from './promotions.js';
export { productFieldsSchema, PRODUCTS_BY_SKU_KEY } from './saveProduct.js';

export const productOperations = [
  saveProductOperation,
  saveListedGroupOperation,
  deleteListedGroupOperation,
  savePromotionOperation,
];
