import { dateSchema, normalizeDigits } from '@roadtill/core';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
// A two-digit year from here on is in the last century.
const CENTURY_PIVOT = 50;

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const TIME_PATTERN = /[t\s]\d{1,2}:\d\d[\d:.]*\s?(?:[ap]m|z|utc|[+-][\d:]+)?$/;

export const DATE_ORDER_CONVENTION = {
  id: 'dateOrder',
  labels: { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' },
  formatValue: (date) => new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
};

function splitDate(cell) {
  const text = normalizeDigits(String(cell))
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return text.match(/\d+|[^\d\s,./-]+/g) ?? [];
}

/** Returns `[year, month, day]`. `order` applies only where the spelling leaves the order open. */
function orderParts([first, second, third], order) {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  if (/^\D/.test(first)) return [third, first, second];
  if (/^\D/.test(second) || order === 'dmy') return [third, second, first];
  return order === 'mdy' ? [third, first, second] : [first, second, third];
}

function expandYear(year) {
  if (year.length !== 2) return year;
  return (Number(year) < CENTURY_PIVOT ? '20' : '19') + year;
}

function getMonthDigits(month) {
  return month.length < 3 ? month : String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1);
}

export function readDate(cell, { convention }) {
  const parts = splitDate(cell);
  if (parts.length === 3) {
    const [year, month, day] = orderParts(parts, convention);
    const value = `${expandYear(year)}-${getMonthDigits(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
    // Most wrong orders fail the pattern, which is much cheaper than a schema error.
    if (/^\d{4}-(?:0\d|1[0-2])-\d\d$/.test(value) && dateSchema.safeParse(value).success) return { value };
  }
  if (/^\d{5}(?:[.,]\d+)?$/.test(cell)) return { error: 'is a number. Format the column as dates in the spreadsheet' };
  return { error: 'is not a date. Write it like 2026-03-31' };
}
