import { listUnclosedNumbers } from './listUnclosedNumbers.js';

const sale = { tmpNumber: 'TMP-A-001', collection: 'orders', id: 'sale' };
const close = { tmpNumber: 'TMP-A-002', collection: 'dayCloses', id: 'close' };
const payment = { tmpNumber: 'TMP-A-003', collection: 'payments', id: 'payment' };

test('only the numbers issued after the last close are listed', () => {
  expect(listUnclosedNumbers([sale, close, payment], [])).toEqual([payment]);
});

test('the numbers of a refused close are listed again', () => {
  expect(listUnclosedNumbers([sale, close, payment], [{ id: 'close', state: 'failed' }])).toContain(sale);
});

test('the numbers of a discarded close are listed again', () => {
  expect(listUnclosedNumbers([sale, { ...close, isWithdrawn: true }, payment], [])).toContain(sale);
});
