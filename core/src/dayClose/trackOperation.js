import { compareStrings } from '../common/text.js';
import { defineIndex } from '../engine/indexes.js';
import { notifyManagers } from '../notifications/notify.js';
import { prefetchPendingCounts } from '../stock/pastLevels.js';
import { buildDayCloseNotification } from './dayCloseRecord.js';
import { addToFigures, COVERED_COLLECTIONS, subtractReversal } from './figures.js';
import { describeArrival, filterIssuedNumbers, updateIssuedNumber } from './issuedNumbers.js';

// Keeps day closes current when an operation reaches the server after them. Both indexes are normally empty.

const CLOSES_ENDING_SINCE = defineIndex({ collection: 'dayCloses', fields: ['repId'], minimumField: 'periodEnd' });
const UNRESOLVED_CLOSES = defineIndex({
  collection: 'dayCloses',
  fields: ['repId'],
  where: { state: 'submitted' },
  positiveField: 'unresolvedCount',
});

const isSubmitted = ({ state }) => state === 'submitted';
const findIssuedNumber = ({ issuedNumbers }, tmpNumber) =>
  issuedNumbers.find((issued) => issued.tmpNumber === tmpNumber);

/** Returns the closes of `repId` whose period ends at or after `time`, oldest first. */
function findClosesEndingSince(records, repId, time) {
  return records
    .find(CLOSES_ENDING_SINCE, repId, time)
    .sort(
      (left, right) => compareStrings(left.periodEnd, right.periodEnd) || compareStrings(left.number, right.number),
    );
}

/** Puts a document whose period is already closed on a close that is not accepted yet, or else on the next one. */
function assignLateDocument(context, collection, record) {
  const closes = findClosesEndingSince(context.records, record.repId, record.createdAt);
  if (closes.length === 0) return;
  const { number, amount, customerId } = describeArrival(record);
  const reference = { collection, id: record.id, number, customerId, amount };
  const submittedCloses = closes.filter(isSubmitted);
  // Clamping a wrong clock can give a close and a later sale the same time, so a tie counts as later unless listed.
  const target =
    submittedCloses.find((dayClose) => findIssuedNumber(dayClose, record.tmpNumber)) ??
    submittedCloses.find(({ periodEnd }) => record.createdAt < periodEnd);
  if (!target) {
    const latest = closes.find(({ isLatest }) => isLatest);
    context.save('dayCloses', { ...latest, carriedForward: [...latest.carriedForward, reference] });
    return;
  }
  const isFromEarlierPeriod = target.periodStart !== null && record.createdAt <= target.periodStart;
  context.save('dayCloses', {
    ...addToFigures(target, { collection, record }, context),
    documentIds: [...target.documentIds, record.id],
    broughtForward: isFromEarlierPeriod ? [...target.broughtForward, reference] : target.broughtForward,
  });
}

function removeReversedPayment(context, reversal) {
  const { id, repId, createdAt } = context.getRequired('payments', reversal.paymentId);
  const holder = findClosesEndingSince(context.records, repId, createdAt).find(({ documentIds }) =>
    documentIds.includes(id),
  );
  if (holder && isSubmitted(holder)) context.save('dayCloses', subtractReversal(holder, reversal, context.records));
}

/** Applies `getChanges(issued)` to the operation's TMP number on each submitted close that lists it. */
function updateListedNumber(context, getChanges) {
  const { records, actor, occurredAt, operation } = context;
  const tmpNumber = operation.payload?.tmpNumber;
  if (!tmpNumber) return;
  const closes = [
    ...records.find(UNRESOLVED_CLOSES, actor.id),
    ...records.find(CLOSES_ENDING_SINCE, actor.id, occurredAt),
  ];
  for (const dayClose of new Set(closes.filter(isSubmitted))) {
    const issued = findIssuedNumber(dayClose, tmpNumber);
    const changes = issued && getChanges(issued);
    if (!changes) continue;
    const updated = context.save('dayCloses', updateIssuedNumber(dayClose, issued, changes));
    if (issued.state === 'missing' && filterIssuedNumbers(updated, 'missing').length === 0) {
      const body = `${actor.displayName}’s last missing document has reached the office.`;
      notifyManagers(context, buildDayCloseNotification(updated, `${updated.number} can be accepted`, body));
    }
  }
}

/** Called by the engine after it applied an operation whose record is in `collection`. Does nothing on a device. */
export function trackAppliedOperation(context, { collection, isImmutable }) {
  if (!context.isServer) return;
  const { records, operation } = context;
  const newRecord = isImmutable && records.get(collection, operation.payload.id);
  if (newRecord && COVERED_COLLECTIONS.includes(collection) && !newRecord.isOpening)
    assignLateDocument(context, collection, newRecord);
  if (newRecord && collection === 'paymentReversals') removeReversedPayment(context, newRecord);
  updateListedNumber(context, (issued) => {
    const record = records.get(issued.collection, issued.id);
    return record?.tmpNumber === issued.tmpNumber && describeArrival(record);
  });
}

/** Called by the engine after it put a refused sale, payment or return on the review list. */
export function trackFailedOperation(context, { describe }) {
  updateListedNumber(context, () => {
    const { customerId = null, amount = null } = describe(context.operation.payload, context.records, context.company);
    return { state: 'failed', customerId, amount };
  });
}

/** Reads what tracking the parsed `operation` of `actorId` is expected to read. */
export function prefetchDayCloses({ payload, createdAt }, actorId, records) {
  if (!payload) return;
  records.find(UNRESOLVED_CLOSES, actorId);
  records.find(CLOSES_ENDING_SINCE, actorId, createdAt);
  if (payload.warehouseId) prefetchPendingCounts(records, payload.warehouseId, createdAt);
}
