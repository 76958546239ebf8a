export { getStockLevel, getStockLevelId, STOCK_LEVELS_BY_WAREHOUSE } from './levels.js';
export { countQuantitySchema, stockNoteSchema, stockOperations } from './stockOperations.js';
export * from './stockLines.js';
export * from './stockList.js';
