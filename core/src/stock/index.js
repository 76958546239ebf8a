export { getStockLevel, getStockLevelId, STOCK_LEVELS_BY_WAREHOUSE } from './levels.js';
export { stockOperations } from './stockOperations.js';
