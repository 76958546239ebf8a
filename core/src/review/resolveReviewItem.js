import { z } from 'zod';
import { RuleError } from '../common/RuleError.js';
import { createOptionalTextSchema, idSchema, reasonSchema } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import { logOperation } from '../engine/operationLog.js';
import { notifyUser } from '../notifications/notify.js';

const noteSchema = createOptionalTextSchema('Note', { max: 500 });

function getOpenItem(context, id) {
  const item = context.getRequired('reviewItems', id);
  if (item.state !== 'open') throw new RuleError('already_resolved', 'This item has already been dealt with.');
  return item;
}

function closeItem(context, item, state, resolutionNote = '') {
  context.save('reviewItems', {
    ...item,
    state,
    resolutionNote,
    resolvedBy: context.actor.id,
    resolvedAt: context.occurredAt,
  });
}

function notifyAuthor(context, item, title, body) {
  notifyUser(context, item.userId, {
    kind: 'reviewResolved',
    title,
    body,
    targetCollection: 'reviewItems',
    targetId: item.id,
  });
}

/** Applies the stored operations as their author, with the waivable rules waived. Returns the document's number. */
function postStoredOperations(context, item) {
  const environment = { actorId: item.userId, deviceId: null, timestamp: context.timestamp, isOverride: true };
  for (const operation of item.operations) {
    const outcome = context.applyNested(operation, environment);
    // The log entry makes a later retry from the device a harmless repeat.
    if (!context.records.get('operations', operation.id))
      logOperation(context.records, operation, outcome, environment);
  }
  return context.getRequired(item.documentCollection, item.documentId).number;
}

export const postReviewItemOperation = {
  type: 'review.post',
  label: 'Posted anyway',
  collection: 'reviewItems',
  schema: z.object({ id: idSchema, note: noteSchema }),
  roles: MANAGER_ROLES,
  prefetch({ id }, records, prefetchNested) {
    const item = records.get('reviewItems', id);
    for (const operation of item?.operations ?? []) {
      if (operation.payload) prefetchNested(operation, item.userId);
    }
  },
  apply({ id, note }, context) {
    const item = getOpenItem(context, id);
    if (item.kind !== 'failed') throw new RuleError('invalid_state', 'Only a failed document can be posted anyway.');
    if (item.operations.some(({ payload }) => !payload)) {
      throw new RuleError('invalid_state', 'This document is incomplete, so it can only be fixed or dismissed.');
    }
    const number = context.isServer ? postStoredOperations(context, item) : item.number;
    closeItem(context, { ...item, number }, 'posted', note);
    notifyAuthor(
      context,
      item,
      `${item.number ?? 'A document'} was posted`,
      `${context.actor.displayName} posted it as ${number}.`,
    );
  },
};

export const dismissReviewItemOperation = {
  type: 'review.dismiss',
  label: 'Dismissed',
  collection: 'reviewItems',
  schema: z.object({ id: idSchema, reason: reasonSchema }),
  roles: MANAGER_ROLES,
  apply({ id, reason }, context) {
    const item = getOpenItem(context, id);
    closeItem(context, item, 'dismissed', reason);
    const body = `${context.actor.displayName}: ${reason}`;
    if (item.kind === 'failed') notifyAuthor(context, item, `${item.number ?? 'A document'} was dismissed`, body);
    if (item.kind === 'pinRequest') notifyAuthor(context, item, 'Your pin request was declined', body);
  },
};

/** Marks a flagged document or a new customer as checked, or grants a pin request. */
export const acceptReviewItemOperation = {
  type: 'review.accept',
  label: 'Reviewed',
  collection: 'reviewItems',
  schema: z.object({ id: idSchema, note: noteSchema }),
  roles: MANAGER_ROLES,
  apply({ id, note }, context) {
    const item = getOpenItem(context, id);
    if (item.kind === 'failed') throw new RuleError('invalid_state', 'Post this document anyway, or dismiss it.');
    if (item.kind === 'pinRequest') {
      const payload = { id: item.customerId, lat: item.position.lat, lng: item.position.lng };
      // Setting a pin belongs to the geofence, so it does not depend on the customerEdit feature.
      context.applyNested({ ...context.operation, type: 'customer.save', payload }, { isOverride: true });
      notifyAuthor(
        context,
        item,
        'Pin set',
        `${context.getRequired('customers', item.customerId).name} now has a pin.`,
      );
    }
    closeItem(context, item, 'accepted', note);
  },
};
