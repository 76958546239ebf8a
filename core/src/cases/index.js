export { CASE_LIST, CLOSED_CASE_RETENTION_DAYS } from './caseList.js';
export { CASE_STATUS_LABELS, caseFieldsSchema, caseNoteSchema, caseOperations } from './caseOperations.js';
