import { z } from 'zod';
import { assertCurrencyPrecision } from '../common/currency.js';
import { negateDecimal, subtractDecimals, sumDecimals } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import {
  createAmountSchema,
  createOptionalTextSchema,
  idSchema,
  positionSchema,
  tmpNumberSchema,
} from '../common/schemas.js';
import { assertJournalAssigned, ROLES } from '../company/permissions.js';
import { lockCurrency } from '../company/settings.js';
import { adjustAccount } from '../customers/account.js';
import { checkGeofence } from '../customers/geofence.js';
import { flagIfLate } from '../engine/lateArrival.js';
import { assignNumber } from '../engine/numbering.js';
import { findOpenInvoices, OPEN_INVOICES_BY_CUSTOMER, settleInvoice } from '../invoices/invoiceRecord.js';
import { allocateInOrder, allocationsSchema, assertInvoiceOfCustomer } from './allocations.js';

const sumAllocations = (allocations) => sumDecimals(allocations, ({ amount }) => amount);

function checkResidual(context, invoice, amount) {
  if (amount <= invoice.residual) return;
  const { formatMoney } = context.formatters;
  const openAmount = formatMoney(invoice.residual);
  if (context.isUnseenChange(invoice.updatedAt)) {
    const excess = formatMoney(subtractDecimals(amount, invoice.residual));
    context.addFlag('allocation', `${invoice.number} had only ${openAmount} open, so ${excess} stays on account.`);
  } else {
    context.refuseUnlessOverridden('invalid_allocation', `${invoice.number} has only ${openAmount} open.`);
  }
}

/** Settles the invoices that exist. Allocations to the others wait on account until their invoice arrives. */
function settleAllocations(context, customerId, requestedAllocations) {
  const allocations = [];
  const pendingAllocations = [];
  for (const { invoiceId, amount } of requestedAllocations) {
    assertCurrencyPrecision(amount, context.company.currency);
    const invoice = context.records.get('invoices', invoiceId);
    if (!invoice) {
      pendingAllocations.push({ invoiceId, amount });
      continue;
    }
    assertInvoiceOfCustomer(invoice, customerId);
    checkResidual(context, invoice, amount);
    if (invoice.residual > 0) allocations.push({ invoiceId, amount: settleInvoice(context, invoiceId, amount) });
  }
  return { allocations, pendingAllocations };
}

export const recordPaymentOperation = {
  type: 'payment.record',
  label: 'Payment',
  collection: 'payments',
  isImmutable: true,
  hasTmpNumber: true,
  isReviewedOnFailure: true,
  schema: z.object({
    id: idSchema,
    customerId: idSchema,
    journalId: idSchema,
    amount: createAmountSchema('Amount'),
    reference: createOptionalTextSchema('Reference'),
    allocations: allocationsSchema.nullish(),
    tmpNumber: tmpNumberSchema,
    position: positionSchema.nullish(),
  }),
  roles: ROLES,
  feature: 'payments',
  getDependencies: ({ customerId }) => [{ collection: 'customers', id: customerId }],
  describe: ({ customerId, amount }) => ({ customerId, amount }),
  prefetch({ customerId, journalId, allocations }, records) {
    records.get('customers', customerId);
    records.get('journals', journalId);
    if (!allocations) records.find(OPEN_INVOICES_BY_CUSTOMER, customerId);
    for (const { invoiceId } of allocations ?? []) records.get('invoices', invoiceId);
  },
  apply(payload, context) {
    const { id, customerId, journalId, amount, reference = '', tmpNumber = null, position = null } = payload;
    assertCurrencyPrecision(amount, context.company.currency);
    assertJournalAssigned(context, journalId);
    checkGeofence(context, context.getRequired('customers', customerId), position);

    const requestedAllocations =
      payload.allocations ?? allocateInOrder(findOpenInvoices(context.records, customerId), amount);
    if (sumAllocations(requestedAllocations) > amount) {
      throw new RuleError('invalid_allocation', 'The amounts put against invoices add up to more than the payment.');
    }
    const { allocations, pendingAllocations } = settleAllocations(context, customerId, requestedAllocations);
    const unallocated = subtractDecimals(amount, sumAllocations(allocations));
    adjustAccount(context, customerId, { balance: negateDecimal(amount), credit: unallocated });
    lockCurrency(context);
    flagIfLate(context);
    return context.save('payments', {
      id,
      number: assignNumber(context, 'payment', tmpNumber),
      tmpNumber,
      customerId,
      journalId,
      repId: context.actor.id,
      amount,
      reference,
      allocations,
      pendingAllocations,
      unallocated,
      state: 'posted',
      reversalId: null,
      position,
      flags: [],
      date: context.date,
      createdAt: context.occurredAt,
      operationId: context.operation.id,
    });
  },
};
