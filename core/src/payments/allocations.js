import { z } from 'zod';
import { addDecimals, subtractDecimals } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { createAmountSchema, createListSchema, idSchema } from '../common/schemas.js';

const allocationSchema = z.object({
  invoiceId: idSchema,
  amount: createAmountSchema('Allocation', { allowZero: true }),
});

/** Returns one allocation per invoice, leaving out amounts of 0. */
export function mergeAllocations(allocations) {
  const amountsByInvoice = new Map();
  for (const { invoiceId, amount } of allocations) {
    if (amount > 0) amountsByInvoice.set(invoiceId, addDecimals(amountsByInvoice.get(invoiceId) ?? 0, amount));
  }
  return [...amountsByInvoice].map(([invoiceId, amount]) => ({ invoiceId, amount }));
}

export const allocationsSchema = createListSchema(allocationSchema, { noun: 'allocation' }).transform(mergeAllocations);

/** Spreads `amount` over `invoices` in their order. Returns `[{ invoiceId, amount }]`. */
export function allocateInOrder(invoices, amount) {
  const allocations = [];
  let remaining = amount;
  for (const invoice of invoices) {
    if (remaining === 0) break;
    const allocatedAmount = Math.min(remaining, invoice.residual);
    allocations.push({ invoiceId: invoice.id, amount: allocatedAmount });
    remaining = subtractDecimals(remaining, allocatedAmount);
  }
  return allocations;
}

export function assertInvoiceOfCustomer(invoice, customerId) {
  if (invoice.customerId !== customerId) {
    throw new RuleError('invalid_allocation', `${invoice.number} belongs to another customer.`);
  }
}
