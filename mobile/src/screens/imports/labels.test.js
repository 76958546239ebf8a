import { countStatusLabels } from './labels.js';

test('a stopped import counts applied and pending rows separately', () => {
  const rows = [{ status: 'added', isApplied: true }, { status: 'added' }, { status: 'added' }, { status: 'refused' }];

  expect(countStatusLabels(rows)).toMatchObject([
    { label: 'Added', count: 1 },
    { label: 'To add', count: 2 },
    { label: 'Refused', count: 1 },
  ]);
});
