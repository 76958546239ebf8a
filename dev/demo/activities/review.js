import { randomUUID } from 'node:crypto';
import { addDecimals } from '@roadtill/core';
import { getDemoId, OFFICE_CASH_JOURNAL_ID } from '../ids.js';
import { buildPaymentOperation, buildSaleOperations, findCreditOrder } from '../trade.js';
import { toMinuteOfDay } from '../workday.js';

const NEW_CUSTOMER = {
  id: getDemoId('customer', '0143'),
  code: 'C-0143',
  name: 'Driftwood Coffee Cart',
  phone: '(541) 555-0143',
  address: 'Pier Head',
  termsDays: 7,
};

function addCustomerInField(day, { rep }) {
  if (!day.records.get('customers', NEW_CUSTOMER.id)) day.submit(rep, [['customer.save', NEW_CUSTOMER]]);
}

function giveExcessiveSamples(day, round) {
  const { shop, order } = findCreditOrder(day, round, round.stops);
  if (!order) return;
  const paidLine = order.lines.findLast(({ foc }) => !foc);
  const lines = [paidLine, { ...paidLine, id: randomUUID(), qty: addDecimals(paidLine.qty, 2), foc: true }];
  day.submit(round.rep, buildSaleOperations(day, round, shop, { ...order, lines }));
}

function payIntoUnassignedJournal(day, round) {
  const fields = { amount: 60, journalId: OFFICE_CASH_JOURNAL_ID };
  day.submit(round.rep, [buildPaymentOperation(day, round, round.stops[1].shop, fields)], { isFailureExpected: true });
}

const CAUSES = [
  { kind: 'newCustomer', clockTime: '09:58', createItem: addCustomerInField },
  { kind: 'flagged', clockTime: '10:05', createItem: giveExcessiveSamples },
  { kind: 'failed', clockTime: '10:56', createItem: payIntoUnassignedJournal },
];

/** Keeps one open item of each kind in the Managers' To review list. */
export function scheduleEvents(day) {
  if (day.daysAgo > 0) return;
  const openItems = day.records.list('reviewItems').filter(({ state }) => state === 'open');
  CAUSES.forEach(({ kind, clockTime, createItem }, index) => {
    if (openItems.some((item) => item.kind === kind)) return;
    day.schedule(toMinuteOfDay(clockTime), () => createItem(day, day.rounds[index]));
  });
}
