import { LIMITS, RuleError } from '@roadtill/core';

export const MAX_COLUMN_COUNT = 500;
export const MAX_CELL_COUNT = 20_000_000;

export function createUnreadableError(message) {
  return new RuleError('unreadable_file', message);
}

export function createRowLimitError() {
  const message = `A file can have at most ${LIMITS.importRows.toLocaleString('en-US')} rows. Split it into smaller files.`;
  return new RuleError('limit_exceeded', message);
}

export function createColumnLimitError() {
  return new RuleError('limit_exceeded', `A file can have at most ${MAX_COLUMN_COUNT} columns.`);
}

export function createCellLimitError() {
  const message = `A sheet can span at most ${MAX_CELL_COUNT.toLocaleString('en-US')} cells. Delete any stray cells far from the table.`;
  return new RuleError('limit_exceeded', message);
}
