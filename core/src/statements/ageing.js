import { addDaysToDate } from '../common/dates.js';
import { addDecimals, subtractDecimals, sumDecimals } from '../common/decimal.js';

/** An invoice belongs to the first bucket whose `maxDaysOverdue` it does not exceed. Null means no maximum. */
export const AGEING_BUCKETS = [
  { key: 'notDue', label: 'Not due', maxDaysOverdue: 0 },
  { key: 'days1To30', label: '1–30', maxDaysOverdue: 30 },
  { key: 'days31To60', label: '31–60', maxDaysOverdue: 60 },
  { key: 'days61To90', label: '61–90', maxDaysOverdue: 90 },
  { key: 'over90', label: 'Over 90', maxDaysOverdue: null },
];

/** Returns `getBucketKey(dueDate)` for ageing as of `date`. */
export function createAgeingClassifier(date) {
  const buckets = AGEING_BUCKETS.map(({ key, maxDaysOverdue }) => ({
    key,
    earliestDueDate: maxDaysOverdue === null ? '' : addDaysToDate(date, -maxDaysOverdue),
  }));
  return (dueDate) => buckets.find(({ earliestDueDate }) => dueDate >= earliestDueDate).key;
}

/**
 * Sums `invoices` (`{ dueDate, residual }`) by bucket key as of `date`. `credit` is the credit on account, so the
 * buckets less `credit` equal `balance`.
 */
export function computeAgeing(invoices, { balance, date }) {
  const getBucketKey = createAgeingClassifier(date);
  const totals = Object.fromEntries(AGEING_BUCKETS.map(({ key }) => [key, 0]));
  for (const { dueDate, residual } of invoices) {
    const key = getBucketKey(dueDate);
    totals[key] = addDecimals(totals[key], residual);
  }
  return { ...totals, credit: subtractDecimals(sumDecimals(Object.values(totals)), balance) };
}
