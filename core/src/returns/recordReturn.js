import { z } from 'zod';
import { requireApproval } from '../approvals/requireApproval.js';
import { createDefaultedSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  positionSchema,
  quantitySchema,
  tmpNumberSchema,
} from '../common/schemas.js';
import { assertWarehouseAssigned, ROLES } from '../company/permissions.js';
import { checkGeofence } from '../customers/geofence.js';
import { flagIfLate } from '../engine/lateArrival.js';
import { assignNumber } from '../engine/numbering.js';
import { prefetchStock } from '../stock/levels.js';
import { moveStock } from '../stock/movements.js';
import { computeReturn, estimateReturnTotal } from './computeReturn.js';
import { createCreditNote } from './creditNoteRecord.js';

const lineSchema = z.object({
  orderLineId: idSchema,
  qty: quantitySchema,
  unsellable: createDefaultedSchema(z.boolean(), false),
});

/** The threshold counts all returns against one invoice together. Returns the approver's id, or null. */
function checkReturnThreshold(context, { id, otpRequestId }, invoice, { total, cumulativeTotal }) {
  const { returnThreshold } = context.company;
  if (cumulativeTotal <= returnThreshold) return null;
  const approval = { action: 'largeReturn', targetId: id, customerId: invoice.customerId, amount: total };
  const reason = `Returning more than ${context.formatters.formatMoney(returnThreshold)} of one invoice`;
  return requireApproval(context, approval, { otpRequestId, reason });
}

export const recordReturnOperation = {
  type: 'return.record',
  label: 'Return',
  collection: 'creditNotes',
  isImmutable: true,
  hasTmpNumber: true,
  isReviewedOnFailure: true,
  schema: z.object({
    id: idSchema,
    invoiceId: idSchema,
    warehouseId: idSchema,
    reason: createTextSchema('Reason', { min: 1, max: 500 }),
    lines: createListSchema(lineSchema, { noun: 'line', min: 1 }),
    tmpNumber: tmpNumberSchema,
    position: positionSchema.nullish(),
    otpRequestId: idSchema.nullish(),
  }),
  roles: ROLES,
  feature: 'returns',
  getDependencies: ({ invoiceId }) => [{ collection: 'invoices', id: invoiceId }],
  describe({ invoiceId, lines }, records, { currency }) {
    const invoice = records.get('invoices', invoiceId);
    const order = invoice?.orderId && records.get('orders', invoice.orderId);
    return { customerId: invoice?.customerId, amount: order ? estimateReturnTotal(order, lines, currency) : undefined };
  },
  prefetch({ invoiceId, warehouseId, otpRequestId }, records) {
    if (otpRequestId) records.get('otpRequests', otpRequestId);
    const invoice = records.get('invoices', invoiceId);
    if (!invoice?.orderId) return;
    records.get('customers', invoice.customerId);
    prefetchStock(records, warehouseId, records.get('orders', invoice.orderId)?.lines ?? []);
  },
  apply(payload, context) {
    const { id, invoiceId, warehouseId, reason, tmpNumber = null, position = null } = payload;
    const invoice = context.getRequired('invoices', invoiceId);
    if (invoice.isOpening)
      throw new RuleError('invalid_state', `${invoice.number} is an opening balance and has no lines to return.`);
    const order = context.getRequired('orders', invoice.orderId);
    assertWarehouseAssigned(context, warehouseId);
    checkGeofence(context, context.getRequired('customers', invoice.customerId), position);

    const pricedReturn = computeReturn({
      invoice,
      order,
      returnLines: payload.lines,
      currency: context.company.currency,
    });
    const { lines, subtotal, tax, total, returnedQuantities, isFullyReturned } = pricedReturn;
    const approvedBy = checkReturnThreshold(context, payload, invoice, pricedReturn);
    context.save('invoices', { ...invoice, returnedQuantities, isFullyReturned });
    const creditNote = createCreditNote(context, {
      id,
      number: assignNumber(context, 'creditNote', tmpNumber),
      tmpNumber,
      invoiceId,
      invoiceNumber: invoice.number,
      customerId: invoice.customerId,
      repId: context.actor.id,
      warehouseId,
      reason,
      lines,
      taxRate: order.taxRate,
      subtotal,
      tax,
      total,
      approvedBy,
      signatureUrl: context.actor.signatureUrl,
      position,
    });
    moveStock(context, { warehouseId, kind: 'return', document: creditNote, lines });
    flagIfLate(context);
    return creditNote;
  },
};
