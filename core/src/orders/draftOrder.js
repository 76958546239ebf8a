import { RuleError } from '../common/RuleError.js';
import {
  appendEvent,
  assertCanChangeOrder,
  assertOrderWarehouse,
  buildOrder,
  orderContentDefinition,
} from './orderRecord.js';

/** A draft holds no stock or credit. Its prices and FOC lines are checked when it is confirmed. */
export const draftOrderOperation = {
  ...orderContentDefinition,
  type: 'order.draft',
  label: 'Draft order',
  apply(payload, context) {
    const existing = context.records.get('orders', payload.id);
    if (existing) assertCanChangeOrder(context, existing);
    if (existing && existing.state !== 'draft') {
      throw new RuleError(
        'invalid_state',
        `${existing.number} is ${existing.state}, so it cannot become a draft again.`,
      );
    }
    assertOrderWarehouse(context, existing, payload.warehouseId);
    const order = buildOrder(context, existing, payload);
    if (!existing) order.events = appendEvent(context, order, 'drafted');
    return context.save('orders', order);
  },
};
