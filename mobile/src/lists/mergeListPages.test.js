import { ORDER_LIST } from '@roadtill/core';
import { mergeListPages } from './mergeListPages.js';

function buildOrder(day, fields) {
  const date = `2027-03-0${day}`;
  return { id: `order-${day}`, number: `SO-${day}`, date, createdAt: `${date}T09:00:00.000Z`, ...fields };
}

const mergeNumbers = (options) => mergeListPages(ORDER_LIST, options).map(({ number }) => number);

const serverRecords = [buildOrder(7), buildOrder(5)];

test('a queued document joins the server’s page in date order', () => {
  const deviceRecords = [buildOrder(6, { number: 'TMP-1' })];
  expect(mergeNumbers({ deviceRecords, serverRecords, hasMorePages: true })).toEqual(['SO-7', 'TMP-1', 'SO-5']);
});

test('a record on both sides appears once, with the device’s changes', () => {
  const cancelledOrder = buildOrder(5, { state: 'cancelled' });
  const records = mergeListPages(ORDER_LIST, { deviceRecords: [cancelledOrder], serverRecords, hasMorePages: true });
  expect(records).toEqual([buildOrder(7), cancelledOrder]);
});

test('an older device record is hidden while pages before it are missing', () => {
  expect(mergeNumbers({ deviceRecords: [buildOrder(1)], serverRecords, hasMorePages: true })).toEqual(['SO-7', 'SO-5']);
});

test('every device record shows when no more pages will come', () => {
  const numbers = mergeNumbers({ deviceRecords: [buildOrder(1)], serverRecords, hasMorePages: false });
  expect(numbers).toEqual(['SO-7', 'SO-5', 'SO-1']);
});
