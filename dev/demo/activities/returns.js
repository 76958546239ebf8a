import { randomUUID } from 'node:crypto';
import { compareDocumentsByAge, INVOICES_BY_CUSTOMER } from '@roadtill/core';
import { getPositionAt } from '../trade.js';

const RETURN_PERCENT = 3;
const RETURN_CAUSES = [
  { reason: 'Damaged', unsellable: true },
  { reason: 'Expired', unsellable: true },
  { reason: 'Wrong item', unsellable: false },
  { reason: 'Not selling', unsellable: false },
];

function takeReturn(day, { rep, warehouseId }, shop) {
  const invoice = day.records.find(INVOICES_BY_CUSTOMER, shop.id).sort(compareDocumentsByAge).at(-1);
  if (!invoice?.orderId || invoice.state !== 'open') return;
  const line = day.random.pickOne(day.records.get('orders', invoice.orderId).lines.filter(({ foc }) => !foc));
  const { reason, unsellable } = day.random.pickOne(RETURN_CAUSES);
  const lines = [{ orderLineId: line.id, qty: 1, unsellable }];
  const position = getPositionAt(shop);
  day.submit(rep, [
    ['return.record', { id: randomUUID(), invoiceId: invoice.id, warehouseId, reason, lines, position }],
  ]);
}

export function scheduleEvents(day) {
  for (const round of day.rounds) {
    round.stops.forEach(({ shop, arrivalMinute }, stopIndex) => {
      const isRecentSecondStop = day.daysAgo <= 1 && stopIndex === 1;
      if (isRecentSecondStop || day.random.nextBoolean(RETURN_PERCENT)) {
        day.schedule(arrivalMinute + 3, () => takeReturn(day, round, shop));
      }
    });
  }
}
