export * from './documentLists.js';
export * from './exportFileName.js';
export * from './lists.js';
export * from './reports.js';
export * from './spreadsheetText.js';
export * from './tradeTotals.js';
