import { z } from 'zod';
import { assertCurrencyPrecision } from '../common/currency.js';
import { subtractDecimals, sumDecimals } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { idSchema } from '../common/schemas.js';
import { ROLES } from '../company/permissions.js';
import { findOpenInvoices } from '../invoices/invoiceRecord.js';
import { allocateCredit, findCreditSources } from './accountCredit.js';
import { allocateInOrder, allocationsSchema, assertInvoiceOfCustomer } from './allocations.js';

function applyAllocation(context, customerId, { invoiceId, amount }) {
  const invoice = context.getRequired('invoices', invoiceId);
  assertInvoiceOfCustomer(invoice, customerId);
  assertCurrencyPrecision(amount, context.company.currency);
  if (amount > invoice.residual) {
    throw new RuleError(
      'invalid_allocation',
      `${invoice.number} has only ${context.formatters.formatMoney(invoice.residual)} open.`,
    );
  }
  let remaining = amount;
  for (const source of findCreditSources(context.records, customerId)) {
    remaining = subtractDecimals(remaining, allocateCredit(context, source, invoiceId, remaining));
    if (remaining === 0) break;
  }
}

/** Settles invoices from credit on account; oldest first without `allocations`. The balance does not change. */
export const applyCreditOperation = {
  type: 'credit.apply',
  label: 'Credit applied',
  schema: z.object({ customerId: idSchema, allocations: allocationsSchema.nullish() }),
  roles: ROLES,
  feature: 'payments',
  getDependencies: ({ customerId, allocations }) => [
    { collection: 'customers', id: customerId },
    ...(allocations ?? []).map(({ invoiceId }) => ({ collection: 'invoices', id: invoiceId })),
  ],
  describe: ({ customerId }) => ({ customerId }),
  prefetch({ customerId }, records) {
    records.get('customers', customerId);
    findOpenInvoices(records, customerId);
    findCreditSources(records, customerId);
  },
  apply(payload, context) {
    const { id, name, credit } = context.getRequired('customers', payload.customerId);
    const allocations = payload.allocations ?? allocateInOrder(findOpenInvoices(context.records, id), credit);
    if (allocations.length === 0)
      throw new RuleError('invalid_allocation', 'There is no credit to apply, or no open invoice.');
    if (sumDecimals(allocations, ({ amount }) => amount) > credit) {
      throw new RuleError(
        'invalid_allocation',
        `${name} has only ${context.formatters.formatMoney(credit)} on account.`,
      );
    }
    for (const allocation of allocations) applyAllocation(context, id, allocation);
  },
};
