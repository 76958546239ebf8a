import { randomUUID } from 'node:crypto';
import { listUnclosedNumbers } from '../../../mobile/src/screens/dayClose/listUnclosedNumbers.js';

function submitDayClose(context) {
  const lines = [{ productId: context.pickRecord('products').id, qty: context.pickQuantity(80) }];
  return context.commitOne('dayClose.submit', {
    id: randomUUID(),
    countedCash: context.pickAmount(500),
    count: context.random.nextBoolean(50) ? { warehouseId: context.pickOne(context.user.warehouseIds), lines } : null,
    issuedNumbers: listUnclosedNumbers(context.client.listIssuedNumbers(), context.app.state.queueItems),
  });
}

function acceptDayClose(context) {
  const { id, expectedCash } = context.pickRecord('dayCloses', ({ state }) => state === 'submitted');
  return context.commitOne('dayClose.accept', { id, expectedCash, note: 'Counted together' });
}

function writeOffMissingNumber(context) {
  const isMissing = ({ state }) => state === 'missing';
  const { id, issuedNumbers } = context.pickRecord('dayCloses', (dayClose) => dayClose.issuedNumbers.some(isMissing));
  return context.commitOne('dayClose.writeOff', {
    id,
    issuedNumber: issuedNumbers.find(isMissing).tmpNumber,
    reason: 'Never arrived',
  });
}

export const DAY_CLOSE_ACTIONS = [{ weight: 1, perform: submitDayClose }];

export const DAY_CLOSE_REVIEW_ACTIONS = [
  { weight: 4, perform: acceptDayClose },
  { weight: 3, perform: writeOffMissingNumber },
];
