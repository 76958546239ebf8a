import { suggestCustomerCode } from './suggestCustomerCode.js';

test.each([
  ['no customers', [], 'C-0001'],
  ['codes without numbers', ['ALFKI', 'BONAP'], 'C-0001'],
  ['a padded series', ['C-0142', 'C-0007'], 'C-0143'],
  ['plain numbers', ['99', '7'], '100'],
  ['two series', ['OLD900', 'S01', 'S02'], 'S03'],
  ['mixed letter case', ['C-01', 'c-02'], 'C-03'],
  ['a code with a suffix', ['C-0001', 'C-0002-RR'], 'C-0003'],
])('suggests the next code after %s', (_description, codes, expected) => {
  expect(suggestCustomerCode(codes.map((code) => ({ code })))).toBe(expected);
});
