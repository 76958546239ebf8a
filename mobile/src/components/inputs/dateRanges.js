import { addDaysToDate } from '@roadtill/core';

const getMonthStart = (date) => `${date.slice(0, 7)}-01`;
const createRange = (from, to) => ({ from, to });
const createTrailingRange = (dayCount) => (today) => createRange(addDaysToDate(today, 1 - dayCount), today);

function getLastMonth(today) {
  const lastDay = addDaysToDate(getMonthStart(today), -1);
  return createRange(getMonthStart(lastDay), lastDay);
}

export const DATE_PRESETS = {
  all: { label: 'Any date', getRange: () => createRange(undefined, undefined) },
  today: { label: 'Today', getRange: createTrailingRange(1) },
  yesterday: {
    label: 'Yesterday',
    getRange: (today) => createRange(addDaysToDate(today, -1), addDaysToDate(today, -1)),
  },
  last7Days: { label: 'Last 7 days', getRange: createTrailingRange(7) },
  last30Days: { label: 'Last 30 days', getRange: createTrailingRange(30) },
  last90Days: { label: 'Last 90 days', getRange: createTrailingRange(90) },
  thisMonth: { label: 'This month', getRange: (today) => createRange(getMonthStart(today), today) },
  lastMonth: { label: 'Last month', getRange: getLastMonth },
  thisYear: { label: 'This year', getRange: (today) => createRange(`${today.slice(0, 4)}-01-01`, today) },
};

/** Returns `{ preset, from, to }` for a key of DATE_PRESETS. Both ends are inclusive. */
export function getPresetRange(preset, today) {
  return { preset, ...DATE_PRESETS[preset].getRange(today) };
}
