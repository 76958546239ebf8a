import { z } from 'zod';
import { createDefaultedSchema } from '../common/optionalSchemas.js';
import { createListSchema, createTextSchema, hasUniqueValues, idSchema } from '../common/schemas.js';
import { defineIndex } from '../engine/indexes.js';
import { createChoiceSchema } from '../reports/lists.js';

/** Keeps one close within a phone's storage chunk. */
export const MAX_ISSUED_NUMBERS = 3000;

/** "pending" exists only on the device, until the close has synced. */
export const ISSUED_NUMBER_STATE_LABELS = {
  missing: 'Missing',
  failed: 'Failed',
  writtenOff: 'Written off',
  withdrawn: 'Withdrawn',
  pending: 'Waiting',
  arrived: 'Arrived',
};

// A device never takes back a payment or a return, so the server does not accept that claim.
const IRREVOCABLE_COLLECTIONS = ['payments', 'creditNotes'];
const WITHDRAWABLE_COLLECTIONS = ['orders', 'invoices', 'paymentReversals', 'stockDocuments', 'cases', 'dayCloses'];

const FAILURES_BY_USER = defineIndex({ collection: 'reviewItems', fields: ['userId'], where: { kind: 'failed' } });

export const issuedTmpNumberSchema = createTextSchema('Temporary number', { min: 1, max: 80 });

const issuedNumberSchema = z.object({
  tmpNumber: issuedTmpNumberSchema,
  collection: createChoiceSchema([...IRREVOCABLE_COLLECTIONS, ...WITHDRAWABLE_COLLECTIONS]),
  id: idSchema,
  isWithdrawn: createDefaultedSchema(z.boolean(), false),
});

export const issuedNumbersSchema = createListSchema(issuedNumberSchema, {
  noun: 'TMP number',
  max: MAX_ISSUED_NUMBERS,
}).refine((rows) => hasUniqueValues(rows, ({ tmpNumber }) => tmpNumber), 'A TMP number can be listed only once.');

/** Returns the fields of an issued number that describe its posted `record`. */
export function describeArrival({ number, customerId, total, amount }) {
  return { state: 'arrived', number, customerId: customerId ?? null, amount: total ?? amount ?? null };
}

/** Maps the id of each refused record to its review item, preferring an open item to a dismissed one. */
function findFailuresByRecordId(records, userId) {
  const items = records.find(FAILURES_BY_USER, userId);
  const listEntries = (item) =>
    [item.documentId, ...item.operations.map(({ payload }) => payload?.id)].map((id) => [id, item]);
  return new Map(
    ['dismissed', 'open'].flatMap((state) => items.filter((item) => item.state === state).flatMap(listEntries)),
  );
}

/** Returns the `issuedNumbers` of a payload, each with the state that the stored records give it. */
export function resolveIssuedNumbers({ records, actor, isServer }, issuedNumbers) {
  const failuresByRecordId = findFailuresByRecordId(records, actor.id);

  function getOutcome({ tmpNumber, collection, id, isWithdrawn }) {
    const record = records.get(collection, id);
    const isStored = record?.tmpNumber === tmpNumber;
    const failure = failuresByRecordId.get(id);
    if (failure && (failure.state === 'open' || !isStored)) {
      return { state: 'failed', customerId: failure.customerId, amount: failure.amount };
    }
    if (isStored)
      return { ...describeArrival(record), state: isServer || record.number !== tmpNumber ? 'arrived' : 'pending' };
    if (isWithdrawn && WITHDRAWABLE_COLLECTIONS.includes(collection)) return { state: 'withdrawn' };
    return { state: isServer ? 'missing' : 'pending' };
  }

  return issuedNumbers.map((issued) => {
    const { tmpNumber, collection, id } = issued;
    return { tmpNumber, collection, id, ...getOutcome(issued) };
  });
}

export function filterIssuedNumbers({ issuedNumbers }, ...states) {
  return issuedNumbers.filter(({ state }) => states.includes(state));
}

/** Returns `issuedNumbers` with the `unresolvedCount` that must be stored beside them. */
export function buildIssuedNumberFields(issuedNumbers) {
  return { issuedNumbers, unresolvedCount: filterIssuedNumbers({ issuedNumbers }, 'missing', 'failed').length };
}

/** Returns a copy of `dayClose` in which its issued number `target` has `changes`. */
export function updateIssuedNumber(dayClose, target, changes) {
  const issuedNumbers = dayClose.issuedNumbers.map((issued) =>
    issued === target ? { ...issued, ...changes } : issued,
  );
  return { ...dayClose, ...buildIssuedNumberFields(issuedNumbers) };
}

/** Returns `{ state, label, issuedNumbers }` for each state that occurs, those that need attention first. */
export function groupIssuedNumbers(dayClose) {
  return Object.entries(ISSUED_NUMBER_STATE_LABELS)
    .map(([state, label]) => ({ state, label, issuedNumbers: filterIssuedNumbers(dayClose, state) }))
    .filter(({ issuedNumbers }) => issuedNumbers.length > 0);
}

/** Returns a text such as "1 missing, 12 arrived". */
export function describeIssuedNumbers(dayClose) {
  return groupIssuedNumbers(dayClose)
    .map(({ label, issuedNumbers }) => `${issuedNumbers.length} ${label.toLowerCase()}`)
    .join(', ');
}
