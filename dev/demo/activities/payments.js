import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  compareDocumentsByAge,
  divideToInteger,
  findOpenInvoices,
  multiplyDecimals,
  sumDecimals,
} from '@roadtill/core';
import { BANK_JOURNAL_ID } from '../ids.js';
import { buildPaymentOperation } from '../trade.js';
import { toMinuteOfDay } from '../workday.js';

const BANKNOTE_VALUE = 50;
const BOUNCED_CHEQUE_DAYS_AGO = [140, 6];

function collectPayment(day, round, shop) {
  const latestDueDate = addDaysToDate(day.date, -shop.paymentDelayDays);
  const dueInvoices = findOpenInvoices(day.records, shop.id).filter(({ dueDate }) => dueDate <= latestDueDate);
  const dueAmount = sumDecimals(dueInvoices, ({ residual }) => residual);
  // A late payer hands over round sums, which leaves partly paid invoices.
  const amount =
    shop.paymentDelayDays > 0
      ? multiplyDecimals(divideToInteger(dueAmount, BANKNOTE_VALUE), BANKNOTE_VALUE, 0)
      : dueAmount;
  if (amount > 0) day.submit(round.rep, [buildPaymentOperation(day, round, shop, { amount })]);
}

function collectOldestInvoice(day, round, shop) {
  const [invoice] = findOpenInvoices(day.records, shop.id);
  if (invoice) day.submit(round.rep, [buildPaymentOperation(day, round, shop, { amount: invoice.residual })]);
}

function reverseLatestCheque(day) {
  const cheque = day.records
    .list('payments')
    .filter(({ journalId, state }) => journalId === BANK_JOURNAL_ID && state === 'posted')
    .sort(compareDocumentsByAge)
    .at(-1);
  if (!cheque) return;
  const reversal = { id: randomUUID(), paymentId: cheque.id, reason: 'Cheque returned by the bank' };
  day.submit(day.users.manager, [['payment.reverse', reversal]]);
}

export function scheduleEvents(day) {
  for (const round of day.rounds) {
    round.stops.forEach(({ shop, arrivalMinute }, stopIndex) => {
      // Today's first stop always pays, so that every rep has takings to show.
      const collect = day.daysAgo === 0 && stopIndex === 0 ? collectOldestInvoice : collectPayment;
      day.schedule(arrivalMinute + 9, () => collect(day, round, shop));
    });
  }
  if (BOUNCED_CHEQUE_DAYS_AGO.includes(day.daysAgo))
    day.schedule(toMinuteOfDay('08:40'), () => reverseLatestCheque(day));
}
