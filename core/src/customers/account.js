import { addDecimals, subtractDecimals } from '../common/decimal.js';
import { LIMITS } from '../common/limits.js';
import { RuleError } from '../common/RuleError.js';

/** Returns what `customer` can still buy on credit, which is negative over the limit and null with no limit. */
export function getAvailableCredit({ creditLimit, balance, uninvoicedTotal }) {
  return creditLimit === null ? null : subtractDecimals(creditLimit, addDecimals(balance, uninvoicedTotal));
}

// The two latest distinct users are enough to tell, for any user, when someone else last added debt.
function recordDebtIncrease({ actor, timestamp }, debtIncreases = []) {
  const latestByOther = debtIncreases.filter(({ userId }) => userId !== actor.id).slice(0, 1);
  return [{ userId: actor.id, at: timestamp }, ...latestByOther];
}

/**
 * Adds deltas to a customer's running figures.
 *
 * @param {object} deltas
 * @param {number} [deltas.balance] Invoices − credit notes − payments + reversals.
 * @param {number} [deltas.credit] The part of payments and credit notes that is allocated to no invoice.
 * @param {number} [deltas.uninvoicedTotal] Confirmed orders that have no invoice yet.
 */
export function adjustAccount(context, customerId, { balance = 0, credit = 0, uninvoicedTotal = 0 }) {
  const customer = { ...context.getRequired('customers', customerId) };
  customer.balance = addDecimals(customer.balance, balance);
  customer.credit = addDecimals(customer.credit, credit);
  customer.uninvoicedTotal = addDecimals(customer.uninvoicedTotal, uninvoicedTotal);
  const debt = addDecimals(customer.balance, customer.uninvoicedTotal);
  if (Math.max(debt, customer.credit, customer.uninvoicedTotal) >= LIMITS.amount) {
    throw new RuleError('limit_exceeded', 'A customer’s balance must stay below 1,000,000,000,000.');
  }
  if (addDecimals(balance, uninvoicedTotal) > 0)
    customer.debtIncreases = recordDebtIncrease(context, customer.debtIncreases);
  context.save('customers', customer);
}

/** Tells whether the limit changed, or someone else added debt, after the device last pulled. */
export function hasUnseenCreditChange(context, { creditLimitChangedAt, debtIncreases = [] }) {
  return (
    context.isUnseenChange(creditLimitChangedAt) ||
    debtIncreases.some(({ userId, at }) => userId !== context.actor.id && context.isUnseenChange(at))
  );
}
