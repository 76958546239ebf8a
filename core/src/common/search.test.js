import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchCustomers } from './search.js';

const customers = [
  { name: 'Olive Tree Café', code: 'C-001', phone: '+1 (555) 010-2233' },
  { name: 'Søren’s Straße', code: 'C-002', phone: '' },
];

for (const [query, expectedCode] of [
  ['CAFE olive', 'C-001'],
  ['555 0102', 'C-001'],
  ['٥٥٥٠١٠', 'C-001'],
  ['sorens strasse', 'C-002'],
  ['c-002', 'C-002'],
]) {
  test(`"${query}" finds only ${expectedCode}`, () => {
    assert.deepEqual(
      searchCustomers(customers, query).map(({ code }) => code),
      [expectedCode],
    );
  });
}
