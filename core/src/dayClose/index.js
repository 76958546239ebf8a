import { acceptDayCloseOperation, writeOffNumberOperation } from './acceptDayClose.js';
import { submitDayCloseOperation } from './submitDayClose.js';

export { renderDayCloseHtml } from './dayCloseDocument.js';
export { DAY_CLOSE_LIST, DAY_CLOSE_STATE_LABELS, describeCashDifference, getCashDifference } from './dayCloseRecord.js';
export {
  describeIssuedNumbers,
  filterIssuedNumbers,
  groupIssuedNumbers,
  ISSUED_NUMBER_STATE_LABELS,
  MAX_ISSUED_NUMBERS,
} from './issuedNumbers.js';
export { summarizeOpenPeriod } from './openPeriod.js';
export { dayCloseFieldsSchema } from './submitDayClose.js';
export const dayCloseOperations = [submitDayCloseOperation, writeOffNumberOperation, acceptDayCloseOperation];
