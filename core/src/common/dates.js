import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { resolveTimeZone } from './timeZones.js';

// A "date" is a YYYY-MM-DD string. A "time" is a UTC ISO 8601 string with milliseconds. Both sort as text.

const MILLISECONDS_PER_DAY = 86_400_000;

const formattersByZone = new Map();
// Intl is slow, and the operations of one sale ask for the same second in a row.
let lastConversion = {};

function getZoneFormatter(timeZone) {
  if (!formattersByZone.has(timeZone)) {
    const options = { timeZone: resolveTimeZone(timeZone), year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByZone.get(timeZone);
}

/** Returns the Gregorian date on which `time` (ISO string, Date or epoch milliseconds) falls in `timeZone`. */
export function getDateInZone(time, timeZone) {
  const instant = new Date(time);
  const second = Math.floor(instant.getTime() / 1000);
  if (lastConversion.second !== second || lastConversion.timeZone !== timeZone) {
    const [month, day, year] = getZoneFormatter(timeZone).format(instant).split('/');
    lastConversion = { second, timeZone, date: `${year.padStart(4, '0')}-${month}-${day}` };
  }
  return lastConversion.date;
}

/** Converts a date string to a Date at local midnight, as date pickers and date-fns expect. */
export function toLocalDate(date) {
  return parseISO(date);
}

export function toDateString(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function addDaysToDate(date, dayCount) {
  // A date string parses as midnight in UTC, where every day has the same length.
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(toLocalDate(toDate), toLocalDate(fromDate));
}
