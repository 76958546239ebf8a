import { formatReason, getQueuedReturnValues, listReturnLines } from './returnForm.js';

const order = { lines: [{ id: 'milk' }, { id: 'rice' }, { id: 'tea' }] };

test('expired goods are unsellable unless their switch says otherwise', () => {
  const values = { reason: 'Expired', quantities: { milk: 6, rice: 1, tea: 0 }, sellableOverrides: { rice: true } };
  expect(listReturnLines(order, values)).toEqual([
    { orderLineId: 'milk', qty: 6, unsellable: true },
    { orderLineId: 'rice', qty: 1, unsellable: false },
  ]);
});

test.each(['Damaged', 'Damaged: box 2: wet', 'Shop closing'])(
  'a queued return for “%s” reopens unchanged',
  (reason) => {
    const lines = [{ orderLineId: 'tea', qty: 1.5, unsellable: false }];
    const values = getQueuedReturnValues({ reason, lines });
    expect({ reason: formatReason(values), lines: listReturnLines(order, values) }).toEqual({ reason, lines });
  },
);
