import { z } from 'zod';
import { negateDecimal } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { idSchema, reasonSchema, tmpNumberSchema } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import { adjustAccount } from '../customers/account.js';
import { assignNumber } from '../engine/numbering.js';
import { adjustResidual } from '../invoices/invoiceRecord.js';
import { UNALLOCATED_CREDIT_NOTES_BY_CUSTOMER } from '../returns/creditNoteRecord.js';
import { allocateCredit } from './accountCredit.js';

function reopenInvoices(context, { customerId, allocations }) {
  for (const { invoiceId, amount } of allocations) adjustResidual(context, invoiceId, amount);
  // A return against a paid invoice went on account. Without it the invoice would reopen for goods that came back.
  const reopenedIds = new Set(allocations.map(({ invoiceId }) => invoiceId));
  for (const record of context.records.find(UNALLOCATED_CREDIT_NOTES_BY_CUSTOMER, customerId)) {
    if (reopenedIds.has(record.invoiceId)) {
      allocateCredit(context, { collection: 'creditNotes', record }, record.invoiceId, record.unallocated);
    }
  }
}

export const reversePaymentOperation = {
  type: 'payment.reverse',
  label: 'Payment reversal',
  collection: 'paymentReversals',
  isImmutable: true,
  hasTmpNumber: true,
  schema: z.object({ id: idSchema, paymentId: idSchema, reason: reasonSchema, tmpNumber: tmpNumberSchema }),
  roles: MANAGER_ROLES,
  feature: 'payments',
  getDependencies: ({ paymentId }) => [{ collection: 'payments', id: paymentId }],
  describe({ paymentId }, records) {
    const payment = records.get('payments', paymentId);
    return { customerId: payment?.customerId, amount: payment?.amount };
  },
  prefetch({ paymentId }, records) {
    const payment = records.get('payments', paymentId);
    if (!payment) return;
    records.get('customers', payment.customerId);
    records.find(UNALLOCATED_CREDIT_NOTES_BY_CUSTOMER, payment.customerId);
    for (const { invoiceId } of payment.allocations) records.get('invoices', invoiceId);
  },
  apply({ id, paymentId, reason, tmpNumber = null }, context) {
    const payment = context.getRequired('payments', paymentId);
    if (payment.state === 'reversed')
      throw new RuleError('invalid_state', `${payment.number} has already been reversed.`);
    const { customerId, journalId, amount } = payment;
    context.save('payments', { ...payment, state: 'reversed', reversalId: id, unallocated: 0, pendingAllocations: [] });
    adjustAccount(context, customerId, { balance: amount, credit: negateDecimal(payment.unallocated) });
    reopenInvoices(context, payment);
    return context.save('paymentReversals', {
      id,
      number: assignNumber(context, 'paymentReversal', tmpNumber),
      tmpNumber,
      paymentId,
      paymentNumber: payment.number,
      customerId,
      journalId,
      userId: context.actor.id,
      amount,
      reason,
      date: context.date,
      createdAt: context.occurredAt,
      operationId: context.operation.id,
    });
  },
};
