import { LIMITS, RuleError } from '@roadtill/core';

export function createUnreadableError(message) {
  return new RuleError('unreadable_file', message);
}

export function createRowLimitError() {
  const message = `A file can have at most ${LIMITS.importRows.toLocaleString('en-US')} rows. Split it into smaller files.`;
  return new RuleError('limit_exceeded', message);
}
