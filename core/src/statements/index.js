export { AGEING_BUCKETS, computeAgeing, createAgeingClassifier } from './ageing.js';
export { buildStatement } from './buildStatement.js';
export { statementRangeSchema } from './statementRange.js';
