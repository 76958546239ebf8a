export * from './cart.js';
export * from './priceCart.js';
export * from './purchaseHistory.js';
export * from './saleOperations.js';
