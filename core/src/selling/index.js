export * from './cart.js';
export * from './priceCart.js';
export * from './purchaseHistory.js';
export * from './rebaseCart.js';
export * from './saleOperations.js';
