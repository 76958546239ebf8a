import { addDaysToDate, toDateString, toLocalDate } from '@roadtill/core';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const DAYS_PER_WEEK = 7;

// `new Date('YYYY-MM-DD')` is midnight UTC.
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short', timeZone: 'UTC' });

export const formatWeekday = (date) => weekdayFormat.format(new Date(date));
export const formatDayOfMonth = (date) => new Date(date).getUTCDate().toLocaleString();

/** Returns Monday to Sunday of the week that holds `date`. */
export function listWeekDates(date) {
  const monday = toDateString(startOfISOWeek(toLocalDate(date)));
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDaysToDate(monday, offset));
}
