import { getPresetRange } from './dateRanges.js';

test.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-03-03', '2027-02-25', '2027-03-03'],
  ['thisMonth', '2027-03-10', '2027-03-01', '2027-03-10'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
])('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ preset, from, to });
});
