import { randomUUID } from 'node:crypto';
import { addDaysToDate } from '@roadtill/core';
import { getDemoId } from '../ids.js';
import { findCreditOrder } from '../trade.js';
import { toMinuteOfDay } from '../workday.js';

const HELD_ORDER_PERCENT = 6;
const CANCELLATION_PERCENT = 25;
const CANCELLATION_REASONS = ['Shop closed for refitting', 'Ordered twice by mistake', 'Owner changed their mind'];

const getOrderId = (type, date, { rep }) => getDemoId(type, date, rep.email);

/** A shop later on the round phones in an order, which is saved as a draft or confirmed for later delivery. */
function takePhoneOrder(day, round, type, stops) {
  const { order } = findCreditOrder(day, round, stops);
  if (order) day.submit(round.rep, [[type, { ...order, id: getOrderId(type, day.date, round) }]]);
}

function closeYesterdaysOrder(day, round, type) {
  const order = day.records.get('orders', getOrderId(type, addDaysToDate(day.date, -1), round));
  if (!['draft', 'confirmed'].includes(order?.state)) return;
  if (order.state === 'draft' || day.random.nextBoolean(CANCELLATION_PERCENT)) {
    const reason = day.random.pickOne(CANCELLATION_REASONS);
    day.submit(day.users.manager, [['order.cancel', { orderId: order.id, reason }]]);
  } else {
    day.submit(round.rep, [['order.invoice', { id: randomUUID(), orderId: order.id }]]);
  }
}

export function scheduleEvents(day) {
  const isRecent = day.daysAgo <= 1;
  day.rounds.forEach((round, roundIndex) => {
    const scheduleAt = (clockTime, run) => day.schedule(toMinuteOfDay(clockTime) + roundIndex * 3, run);
    scheduleAt('08:20', () => closeYesterdaysOrder(day, round, 'order.draft'));
    scheduleAt('08:45', () => closeYesterdaysOrder(day, round, 'order.confirm'));
    if (isRecent) scheduleAt('11:12', () => takePhoneOrder(day, round, 'order.draft', round.stops.slice(3)));
    if (isRecent || day.random.nextBoolean(HELD_ORDER_PERCENT)) {
      scheduleAt('11:20', () => takePhoneOrder(day, round, 'order.confirm', round.stops.toReversed()));
    }
  });
}
