export * from './describeImportRow.js';
export * from './importKinds.js';
export * from './importRows.js';
