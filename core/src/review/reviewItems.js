import { defineIndex } from '../engine/indexes.js';
import { notifyManagers } from '../notifications/notify.js';

export const REVIEW_ITEMS_BY_STATE = defineIndex({ collection: 'reviewItems', fields: ['state'] });

/**
 * Puts an item on the Managers' review list and notifies them with `title`. Does nothing on a device.
 * `fields` needs `kind`, `documentCollection`, `documentId` and `message`.
 */
export function openReviewItem(context, title, fields) {
  if (!context.isServer) return;
  const item = context.save('reviewItems', {
    id: context.createId(),
    state: 'open',
    userId: context.actor.id,
    customerId: null,
    number: null,
    amount: null,
    position: null,
    flags: [],
    operations: [],
    operationIds: [],
    resolvedBy: null,
    resolvedAt: null,
    resolutionNote: '',
    createdAt: context.timestamp,
    ...fields,
  });
  notifyManagers(context, {
    kind: 'review',
    title,
    body: `${context.actor.displayName}: ${item.message}`,
    targetCollection: 'reviewItems',
    targetId: item.id,
  });
}
