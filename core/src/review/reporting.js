import { FLAG_LABELS } from '../common/labels.js';
import { LIMITS } from '../common/limits.js';
import { defineIndex } from '../engine/indexes.js';
import { openReviewItem } from './reviewItems.js';

export const FAILURES_BY_DOCUMENT = defineIndex({
  collection: 'reviewItems',
  fields: ['documentId'],
  where: { kind: 'failed' },
});

function findOwnFailures(records, documentId, actorId) {
  return records.find(FAILURES_BY_DOCUMENT, documentId).filter((item) => item.userId === actorId);
}

/** Tells whether `operation` failed before and a newer one of its type has since taken its position in `item`. */
function isOutdatedAttempt({ operationIds, operations }, { id }) {
  return operationIds.includes(id) && !operations.some((stored) => stored.id === id);
}

/** Tells whether `operation` failed before and a newer version of its document has since been applied. */
export function isSuperseded(operation, document, { records, actorId }) {
  const isNewerApplied = ({ state, operations }) =>
    state === 'posted' || !operations.some(({ type }) => type === operation.type);
  return findOwnFailures(records, document.id, actorId).some(
    (item) => isOutdatedAttempt(item, operation) && isNewerApplied(item),
  );
}

export function reportFlags(context, { document, outcome }) {
  const record = context.records.get(document.collection, document.id);
  const causes = outcome.flags.map((flag) => FLAG_LABELS[flag]).join(', ');
  openReviewItem(context, `${causes} · ${record.number}`, {
    kind: 'flagged',
    documentCollection: document.collection,
    documentId: document.id,
    customerId: record.customerId ?? null,
    number: record.number,
    amount: record.total ?? record.amount ?? null,
    flags: outcome.flags,
    message: outcome.flagMessages.join(' '),
  });
}

function describeFailure(context, definition, error) {
  const { payload } = context.operation;
  const { customerId, amount } = payload ? definition.describe(payload, context.records, context.company) : {};
  return { customerId: customerId ?? null, amount: amount < LIMITS.amount ? amount : null, message: error.message };
}

// A corrected operation replaces the stored one of its type and keeps its position, so a confirm stays before its invoice.
function upsertByType(operations, operation) {
  if (!operations.some(({ type }) => type === operation.type)) return [...operations, operation];
  return operations.map((stored) => (stored.type === operation.type ? operation : stored));
}

/** Keeps a failed sale, payment or return for the Managers: one open item per user and document. */
export function reportFailure(context, { definition, document, error }) {
  const { id, type, payload = null, seenAt = null, previousNumber } = context.operation;
  const failures = findOwnFailures(context.records, document.id, context.actor.id);
  if (failures.some((item) => item.state !== 'open' && item.operationIds.includes(id))) return;

  const operation = {
    id,
    type,
    payload,
    seenAt,
    createdAt: context.occurredAt,
    ...(previousNumber && { previousNumber }),
  };
  const description = describeFailure(context, definition, error);
  const openItem = failures.find((item) => item.state === 'open');
  if (openItem) {
    if (isOutdatedAttempt(openItem, operation)) return;
    const isFollowUp = error.code === 'dependency_failed' && openItem.operations[0].type !== type;
    context.save('reviewItems', {
      ...openItem,
      ...(isFollowUp ? {} : description),
      operations: upsertByType(openItem.operations, operation),
      operationIds: [...new Set([...openItem.operationIds, id])],
    });
    return;
  }
  openReviewItem(context, `${definition.label} could not be posted`, {
    kind: 'failed',
    documentCollection: document.collection,
    documentId: document.id,
    number: context.records.get(document.collection, document.id)?.number ?? payload?.tmpNumber ?? null,
    operations: [operation],
    operationIds: [id],
    ...description,
  });
}

/** Removes the failure that the applied `operation` supersedes, and closes the item when none is left. */
export function clearFailure(operation, document, { records, actorId, timestamp }) {
  const item = findOwnFailures(records, document.id, actorId).find(({ state }) => state === 'open');
  if (!item || isOutdatedAttempt(item, operation)) return;
  const operations = item.operations.filter(({ type }) => type !== operation.type);
  const resolution = operations.length === 0 && { state: 'corrected', resolvedBy: actorId, resolvedAt: timestamp };
  records.put('reviewItems', { ...item, operations, ...resolution, updatedAt: timestamp });
}
