import { z } from 'zod';
import { getDistanceMeters, hasPin } from '../common/geo.js';
import { idSchema, positionSchema } from '../common/schemas.js';
import { ROLES } from '../company/permissions.js';
import { defineIndex } from '../engine/indexes.js';
import { openReviewItem } from '../review/reviewItems.js';

export const OPEN_PIN_REQUESTS_BY_CUSTOMER = defineIndex({
  collection: 'reviewItems',
  fields: ['documentId'],
  where: { kind: 'pinRequest', state: 'open' },
});

function describeRequest({ formatDistance }, customer, position) {
  const request = hasPin(customer)
    ? `Asks to move the pin ${formatDistance(getDistanceMeters(customer, position))} to where they stood`
    : 'Asks to set the pin where they stood';
  return position.accuracyM ? `${request}, accurate to ${formatDistance(position.accuracyM)}.` : `${request}.`;
}

export const requestPinOperation = {
  type: 'pin.request',
  label: 'Pin request',
  schema: z.object({ customerId: idSchema, position: positionSchema }),
  roles: ROLES,
  describe: ({ customerId }) => ({ customerId }),
  getDependencies: ({ customerId }) => [{ collection: 'customers', id: customerId }],
  prefetch({ customerId }, records) {
    records.get('customers', customerId);
    records.find(OPEN_PIN_REQUESTS_BY_CUSTOMER, customerId);
  },
  apply({ customerId, position }, context) {
    const { actor, records, timestamp } = context;
    const customer = context.getRequired('customers', customerId);
    // An item's position never changes, so a Manager always grants the position that they saw.
    for (const item of records.find(OPEN_PIN_REQUESTS_BY_CUSTOMER, customerId)) {
      if (item.userId !== actor.id) continue;
      context.save('reviewItems', { ...item, state: 'corrected', resolvedBy: actor.id, resolvedAt: timestamp });
    }
    openReviewItem(context, `Set the pin · ${customer.name}`, {
      kind: 'pinRequest',
      documentCollection: 'customers',
      documentId: customerId,
      customerId,
      number: customer.code,
      position,
      message: describeRequest(context.formatters, customer, position),
    });
  },
};
