import { z } from 'zod';
import { negateDecimal } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { idSchema, tmpNumberSchema } from '../common/schemas.js';
import { lockFirstInvoiceNumber } from '../company/settings.js';
import { adjustAccount } from '../customers/account.js';
import { flagIfLate } from '../engine/lateArrival.js';
import { assignNumber } from '../engine/numbering.js';
import { createInvoice } from '../invoices/invoiceRecord.js';
import { applyPendingAllocations } from '../payments/accountCredit.js';
import { appendEvent, assertCanChangeOrder, orderActionDefinition } from './orderRecord.js';

const REFUSALS_BY_STATE = {
  draft: 'is still a draft. Confirm it first.',
  invoiced: 'already has an invoice.',
  cancelled: 'was cancelled, so it cannot be invoiced.',
};

export const invoiceOrderOperation = {
  ...orderActionDefinition,
  type: 'order.invoice',
  label: 'Invoice',
  collection: 'invoices',
  isImmutable: true,
  hasTmpNumber: true,
  isReviewedOnFailure: true,
  schema: z.object({ id: idSchema, orderId: idSchema, tmpNumber: tmpNumberSchema }),
  getDependencies: ({ orderId }) => [{ collection: 'orders', id: orderId, needsLatest: true }],
  apply({ id, orderId, tmpNumber }, context) {
    if (context.isOverride) reinstateIfCancelled(context, orderId);
    const order = context.getRequired('orders', orderId);
    assertCanChangeOrder(context, order);
    if (order.state !== 'confirmed')
      throw new RuleError('invalid_state', `${order.number} ${REFUSALS_BY_STATE[order.state]}`);

    const { customerId, repId, subtotal, tax, total } = order;
    const number = assignNumber(context, 'invoice', tmpNumber);
    const invoice = createInvoice(context, { id, number, tmpNumber, orderId, customerId, repId, subtotal, tax, total });
    lockFirstInvoiceNumber(context);
    context.save('orders', {
      ...order,
      state: 'invoiced',
      invoiceId: id,
      events: appendEvent(context, order, 'invoiced'),
    });
    adjustAccount(context, customerId, { balance: total, uninvoicedTotal: negateDecimal(total) });
    applyPendingAllocations(context, invoice);
    if (!order.flags.includes('late')) flagIfLate(context);
    return invoice;
  },
};

// The goods were delivered although the office cancelled the order, so its stock and credit are taken again.
function reinstateIfCancelled(context, orderId) {
  const order = context.getRequired('orders', orderId);
  if (order.state === 'cancelled' && order.signedAt) {
    context.applyNested({ ...context.operation, type: 'order.confirm', payload: order, previousNumber: null });
  }
}
