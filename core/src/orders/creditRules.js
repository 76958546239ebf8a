import { needsApproval, requireApproval } from '../approvals/requireApproval.js';
import { subtractDecimals } from '../common/decimal.js';
import { isManager } from '../company/permissions.js';
import { getAvailableCredit, hasUnseenCreditChange } from '../customers/account.js';

/**
 * Returns by how much an order of `total` would put `customer` over the credit limit, or 0.
 * `confirmedOrder` is the stored order when it is being edited; an edit is checked only if it raises the total.
 */
export function getCreditExcess(customer, total, confirmedOrder) {
  const availableCredit = getAvailableCredit(customer);
  if (availableCredit === null || (confirmedOrder && total <= confirmedOrder.total)) return 0;
  const increase = subtractDecimals(total, confirmedOrder?.total ?? 0);
  return Math.max(0, subtractDecimals(increase, availableCredit));
}

/** Returns the total of `customer`'s confirmed orders, other than the `confirmedOrder` being edited. */
export function getOtherUninvoicedTotal(customer, confirmedOrder) {
  return subtractDecimals(customer.uninvoicedTotal, confirmedOrder?.total ?? 0);
}

// Delivering the signed lines raises the total again when the office has lowered it meanwhile.
function hasUnseenEdit(context, confirmedOrder) {
  return (
    Boolean(confirmedOrder) &&
    confirmedOrder.events.at(-1).userId !== context.actor.id &&
    context.isUnseenChange(confirmedOrder.updatedAt)
  );
}

/** Enforces the credit limit. Returns the id of the user who approved passing it, or null. */
export function checkCreditLimit(context, { customer, order, confirmedOrder, otpRequestId }) {
  const excess = getCreditExcess(customer, order.total, confirmedOrder);
  if (excess === 0) return null;
  const { actor, company } = context;
  if (isManager(actor)) return actor.id;

  const overLimit = `${customer.name} ${context.formatters.formatMoney(excess)} over the credit limit`;
  const wasUnforeseeable =
    !otpRequestId && (hasUnseenCreditChange(context, customer) || hasUnseenEdit(context, confirmedOrder));
  if (wasUnforeseeable || !needsApproval(company, actor, 'creditLimit')) {
    context.addFlag('credit', `This order puts ${overLimit}.`);
    return null;
  }
  const approval = { action: 'creditLimit', targetId: order.id, customerId: customer.id, amount: order.total };
  return requireApproval(context, approval, { otpRequestId, reason: `Putting ${overLimit}` });
}
