export { AGEING_BUCKETS, computeAgeing, createAgeingClassifier } from './ageing.js';
export { buildStatement } from './buildStatement.js';
export { getBalanceChange, listLedgerEntries } from './ledger.js';
export { MAX_STATEMENT_DAYS, statementRangeSchema } from './statementRange.js';
