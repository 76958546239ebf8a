import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate, getDateInZone } from './dates.js';

test('the date changes at the first millisecond of the day in its zone', () => {
  assert.equal(getDateInZone('2026-03-01T18:14:59.999Z', 'Asia/Kathmandu'), '2026-03-01');
  assert.equal(getDateInZone('2026-03-01T18:15:00.000Z', 'Asia/Kathmandu'), '2026-03-02');
});

test('one time has its own date in each zone', () => {
  assert.equal(getDateInZone('2026-03-01T02:00:00.000Z', 'UTC'), '2026-03-01');
  assert.equal(getDateInZone('2026-03-01T02:00:00.000Z', 'America/Lima'), '2026-02-28');
});

test('adding days crosses leap days and years', () => {
  assert.equal(addDaysToDate('2028-02-28', 2), '2028-03-01');
  assert.equal(addDaysToDate('2027-01-01', -1), '2026-12-31');
});
