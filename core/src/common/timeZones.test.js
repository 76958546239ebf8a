import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDateInZone } from './dates.js';
import { createFormatters } from './format.js';

const { DateTimeFormat } = Intl;

function rejectTimeZone(context, timeZone) {
  context.mock.method(Intl, 'DateTimeFormat', function createFormat(locale, options) {
    if (options.timeZone === timeZone) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
}

test('a date is found in a zone that the device knows only by its older name', (context) => {
  rejectTimeZone(context, 'Europe/Kyiv');
  assert.equal(getDateInZone('2026-03-01T22:00:00.000Z', 'Europe/Kyiv'), '2026-03-02');
});

test('a time is formatted in a zone that the device knows only by its older name', (context) => {
  rejectTimeZone(context, 'Europe/Kyiv');
  const { formatTime } = createFormatters({ currency: 'UAH', timeZone: 'Europe/Kyiv' }, 'en-GB');
  assert.equal(formatTime('2026-03-01T10:00:00.000Z'), '12:00');
});
