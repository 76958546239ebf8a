import { subtractDecimals } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { isManager } from '../company/permissions.js';
import { adjustAccount } from '../customers/account.js';
import { checkGeofence } from '../customers/geofence.js';
import { flagIfLate } from '../engine/lateArrival.js';
import { moveStock, negateLines } from '../stock/movements.js';
import { checkCreditLimit } from './creditRules.js';
import { checkFocLines, flagExcessiveFoc } from './focRules.js';
import {
  appendEvent,
  assertCanChangeOrder,
  assertOrderWarehouse,
  buildOrder,
  orderContentDefinition,
} from './orderRecord.js';
import { checkLinePrices, checkTaxRate } from './priceRules.js';

function hasSameContent(order, payload) {
  const hasSameFields = (left, right, fields) => fields.every((field) => left[field] === right[field]);
  const isSameLine = (line, other) =>
    hasSameFields(line, other, ['id', 'productId', 'qty', 'foc']) &&
    (line.foc || hasSameFields(line, other, ['unitPrice', 'taxable']));
  return (
    hasSameFields(order, payload, ['customerId', 'warehouseId', 'taxRate']) &&
    order.lines.length === payload.lines.length &&
    order.lines.every((line, index) => isSameLine(line, payload.lines[index]))
  );
}

function assertEditable(context, existing, payload) {
  if (existing.state === 'invoiced') {
    throw new RuleError(
      'invalid_state',
      `${existing.number} is invoiced and cannot be changed. Make a return instead.`,
    );
  }
  if (existing.state === 'cancelled') {
    context.refuseUnlessOverridden('order_cancelled', `${existing.number} was cancelled: “${existing.cancelReason}”.`);
  }
  if (existing.signedAt && existing.customerId !== payload.customerId) {
    throw new RuleError(
      'invalid_state',
      'A confirmed order cannot move to another customer. Cancel it and make a new one.',
    );
  }
}

function buildCheckedOrder(context, existing, payload) {
  const signedOrder = existing?.signedAt ? existing : undefined;
  // Lines that an edit removed stay on record: a rep who has not synced may still deliver them at their signed price.
  const signedLines = signedOrder ? [...(signedOrder.removedLines ?? []), ...signedOrder.lines] : [];
  const signedLinesById = new Map(signedLines.map((line) => [line.id, line]));

  checkTaxRate(context, payload.taxRate, signedOrder);
  const pricedLines = checkLinePrices(context, payload.lines, signedLinesById);
  const lines = checkFocLines(context, pricedLines, signedLinesById);
  const order = buildOrder(context, existing, { ...payload, lines });
  for (const line of lines) signedLinesById.delete(line.id);
  order.removedLines = [...signedLinesById.values()];
  return order;
}

function signOrder(context, order) {
  const { id, signatureUrl } = context.actor;
  if (!signatureUrl)
    context.refuseUnlessOverridden('signature_required', 'Add your signature before confirming an order.');
  Object.assign(order, { signedAt: context.occurredAt, signedBy: id, signatureUrl, date: context.date });
}

/** Returns the stock that `confirmedOrder` holds, if any, and takes the stock of `order`. */
function takeStock(context, order, confirmedOrder) {
  const kind = confirmedOrder ? 'saleEdit' : 'sale';
  const lines = negateLines(order.lines);
  if (confirmedOrder?.warehouseId === order.warehouseId) {
    lines.push(...confirmedOrder.lines);
  } else if (confirmedOrder) {
    moveStock(context, { warehouseId: confirmedOrder.warehouseId, kind, document: order, lines: confirmedOrder.lines });
  }
  moveStock(context, { warehouseId: order.warehouseId, kind, document: order, lines });
}

function flagIfReduced(context, order, confirmedOrder) {
  if (!confirmedOrder || order.total >= confirmedOrder.total || isManager(context.actor)) return;
  const { formatMoney } = context.formatters;
  context.addFlag(
    'reduced',
    `Its total was lowered from ${formatMoney(confirmedOrder.total)} to ${formatMoney(order.total)}.`,
  );
}

/** Creates a confirmed order, confirms a draft, or replaces the lines of a confirmed order. */
export const confirmOrderOperation = {
  ...orderContentDefinition,
  type: 'order.confirm',
  label: 'Order',
  isReviewedOnFailure: true,
  apply(payload, context) {
    const existing = context.records.get('orders', payload.id);
    const isUnchanged = Boolean(existing?.signedAt) && hasSameContent(existing, payload);
    if (existing) {
      assertCanChangeOrder(context, existing);
      if (existing.state === 'invoiced' && isUnchanged) return existing;
      assertEditable(context, existing, payload);
    }
    const confirmedOrder = existing?.state === 'confirmed' ? existing : undefined;
    const customer = context.getRequired('customers', payload.customerId);
    assertOrderWarehouse(context, existing, payload.warehouseId);
    checkGeofence(context, customer, payload.position);

    const order = buildCheckedOrder(context, existing, payload);
    if (!order.signedAt) signOrder(context, order);
    takeStock(context, order, confirmedOrder);
    const approvedBy = checkCreditLimit(context, {
      customer,
      order,
      confirmedOrder,
      otpRequestId: payload.otpRequestId,
    });
    adjustAccount(context, customer.id, { uninvoicedTotal: subtractDecimals(order.total, confirmedOrder?.total ?? 0) });

    flagIfLate(context);
    flagIfReduced(context, order, confirmedOrder);
    if (!isUnchanged) flagExcessiveFoc(context, order);
    if (!confirmedOrder || !isUnchanged) {
      const details = { total: order.total, ...(approvedBy && { approvedBy }) };
      order.events = appendEvent(context, order, confirmedOrder ? 'edited' : 'confirmed', details);
    }
    Object.assign(order, { state: 'confirmed', cancelReason: null, position: payload.position ?? order.position });
    return context.save('orders', order);
  },
};
