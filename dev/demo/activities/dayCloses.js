import { randomUUID } from 'node:crypto';
import { addDecimals, compareStrings, listHeldLines, subtractDecimals, summarizeOpenPeriod } from '@roadtill/core';
import { Random } from '../Random.js';
import { getEventTime, toMinuteOfDay } from '../workday.js';

const VAN_COUNT_DAYS = 21;
const CASH_ERRORS = [
  { difference: -5, note: 'Paid for parking from the takings. Ticket is in the bag.' },
  { difference: -0.4, note: 'Out of coins at the last stop.' },
  { difference: 0.6, note: '' },
];

function listIssuedNumbers(records, documentIds) {
  const issuedNumbers = documentIds.flatMap((documentId) =>
    ['invoices', 'payments', 'creditNotes'].flatMap((collection) => {
      const { tmpNumber, orderId } = records.get(collection, documentId) ?? {};
      if (!tmpNumber) return [];
      // A sale's invoice shares the TMP number of its order; a later delivery's has its own.
      const isOrderNumber = records.get('orders', orderId)?.tmpNumber === tmpNumber;
      return isOrderNumber
        ? { tmpNumber, collection: 'orders', id: orderId }
        : { tmpNumber, collection, id: documentId };
    }),
  );
  return issuedNumbers.sort((left, right) => compareStrings(left.tmpNumber, right.tmpNumber));
}

/** Counts the whole van, and finds one unit of one product missing. */
function countVan(records, warehouseId, random) {
  const heldLines = listHeldLines(records, warehouseId).filter(({ qty, unsellable }) => !unsellable && qty >= 1);
  if (heldLines.length === 0) return null;
  const shortLine = random.pickOne(heldLines);
  return {
    warehouseId,
    lines: heldLines.map((line) => (line === shortLine ? { ...line, qty: subtractDecimals(line.qty, 1) } : line)),
  };
}

function scheduleClose(day, { rep, warehouseId }, roundIndex) {
  const { records, company, date, daysAgo } = day;
  const random = new Random('close', date, roundIndex);
  const minute = toMinuteOfDay('17:00') + random.nextInteger(0, 40);
  const id = randomUUID();
  const isYesterday = daysAgo === 1;

  day.schedule(minute, () => {
    const closedAt = getEventTime({ date, minute, timeZone: company.timeZone, now: Infinity });
    const { expectedCash, documentIds } = summarizeOpenPeriod(day, { repId: rep.id, closedAt, issuedNumbers: [] });
    const hasCashError = expectedCash > 20 && (isYesterday ? roundIndex === 0 : random.nextBoolean(12));
    const { difference = 0, note } = hasCashError ? random.pickOne(CASH_ERRORS) : {};
    const hasCount = isYesterday ? roundIndex === 0 : daysAgo <= VAN_COUNT_DAYS && random.nextBoolean(15);
    const payload = {
      id,
      countedCash: addDecimals(expectedCash, difference),
      note,
      count: hasCount ? countVan(records, warehouseId, random) : null,
      issuedNumbers: listIssuedNumbers(records, documentIds),
    };
    day.submit(rep, [['dayClose.submit', payload]]);
  });
  // Yesterday's closes are left for the Manager to accept.
  if (!isYesterday) day.schedule(minute + 30, () => day.submit(day.users.manager, [['dayClose.accept', { id }]]));
}

function readNotifications(day) {
  const unread = day.records.list('notifications').filter(({ kind, readAt }) => kind === 'dayClose' && !readAt);
  for (const user of Object.values(day.users)) {
    const ids = unread.filter(({ userId }) => userId === user.id).map(({ id }) => id);
    if (ids.length > 0) day.submit(user, [['notification.read', { ids }]]);
  }
}

export function scheduleEvents(day) {
  if (day.daysAgo > 1) day.schedule(toMinuteOfDay('19:00'), () => readNotifications(day));
  day.rounds.forEach((round, roundIndex) => scheduleClose(day, round, roundIndex));
}
