import { v5 as createNameBasedUuid } from 'uuid';

const NAMESPACE = '0b0c7a52-6f0e-4c57-9d43-5a1f3f6c2e19';

/** Returns the same UUID for the same `parts` on every run, such as `getDemoId('van', 1)`. */
export function getDemoId(...parts) {
  return createNameBasedUuid(parts.join(':'), NAMESPACE);
}

export const DEPOT_ID = getDemoId('depot');
export const BANK_JOURNAL_ID = getDemoId('bank');
export const OFFICE_CASH_JOURNAL_ID = getDemoId('cash', 'office');
