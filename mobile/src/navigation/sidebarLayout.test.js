import { countRowGroups } from './sidebarLayout.js';

const ADMIN_GROUPS = [6, 6, 5].map((length) => ({ entries: Array.from({ length }) }));

test.each([
  [1000, 3],
  [800, 2],
  [700, 1],
  [400, 1],
])('a sidebar %i px high shows %i groups as rows', (height, expectedCount) => {
  expect(countRowGroups(ADMIN_GROUPS, height)).toBe(expectedCount);
});
