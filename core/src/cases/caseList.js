import { buildListStates, defineList } from '../reports/lists.js';
import { CASE_STATUS_LABELS } from './caseOperations.js';

export const CASE_LIST = defineList({
  collection: 'cases',
  searchFields: ['number', 'tmpNumber', 'subject'],
  idFilters: { repId: ['openedBy'], customerId: ['customerId'] },
  states: buildListStates('status', CASE_STATUS_LABELS),
});

/** How long a closed case stays on devices after its last change. */
export const CLOSED_CASE_RETENTION_DAYS = 90;
