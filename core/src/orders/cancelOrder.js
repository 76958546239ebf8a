import { z } from 'zod';
import { requireApproval } from '../approvals/requireApproval.js';
import { negateDecimal } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { idSchema, reasonSchema } from '../common/schemas.js';
import { adjustAccount } from '../customers/account.js';
import { moveStock } from '../stock/movements.js';
import { appendEvent, assertCanChangeOrder, orderActionDefinition } from './orderRecord.js';

export const cancelOrderOperation = {
  ...orderActionDefinition,
  type: 'order.cancel',
  label: 'Cancellation',
  schema: z.object({ orderId: idSchema, reason: reasonSchema, otpRequestId: idSchema.nullish() }),
  getDependencies: ({ orderId }) => [{ collection: 'orders', id: orderId }],
  apply({ orderId, reason, otpRequestId }, context) {
    const order = context.getRequired('orders', orderId);
    const { number, state, customerId, warehouseId, total, lines } = order;
    assertCanChangeOrder(context, order);
    if (state === 'cancelled') throw new RuleError('invalid_state', `${number} is already cancelled.`);
    if (state === 'invoiced') {
      throw new RuleError('invalid_state', `${number} is invoiced and cannot be cancelled. Make a return instead.`);
    }
    const approval = { action: 'orderCancel', targetId: orderId, customerId, amount: total };
    const approvedBy = requireApproval(context, approval, { otpRequestId, reason: 'Cancelling an order' });
    if (state === 'confirmed') {
      moveStock(context, { warehouseId, kind: 'saleCancel', document: order, lines });
      adjustAccount(context, customerId, { uninvoicedTotal: negateDecimal(total) });
    }
    const events = appendEvent(context, order, 'cancelled', approvedBy && { approvedBy });
    return context.save('orders', { ...order, state: 'cancelled', cancelReason: reason, events });
  },
};
