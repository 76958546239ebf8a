import { subtractDecimals } from '../common/decimal.js';
import { defineIndex } from '../engine/indexes.js';
import { buildListStates, defineList } from '../reports/lists.js';

export const DAY_CLOSE_STATE_LABELS = { submitted: 'Submitted', accepted: 'Accepted' };

export const DAY_CLOSE_LIST = defineList({
  collection: 'dayCloses',
  searchFields: ['number', 'tmpNumber', 'note'],
  idFilters: { repId: ['repId'] },
  states: buildListStates('state', DAY_CLOSE_STATE_LABELS),
});

export const LATEST_DAY_CLOSE_BY_REP = defineIndex({
  collection: 'dayCloses',
  fields: ['repId'],
  where: { isLatest: true },
});

export function getCashDifference({ countedCash, expectedCash }) {
  return subtractDecimals(countedCash, expectedCash);
}

/** Returns "Cash matches", "$5.00 short" or "$5.00 over". */
export function describeCashDifference(dayClose, formatMoney) {
  const difference = getCashDifference(dayClose);
  if (difference === 0) return 'Cash matches';
  return `${formatMoney(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`;
}

export function buildDayCloseNotification({ id }, title, body) {
  return { kind: 'dayClose', title, body, targetCollection: 'dayCloses', targetId: id };
}
