import { getOperationDefinition } from '@roadtill/core';
import { z } from 'zod';

const payloadShape = getOperationDefinition('payment.record').schema.shape;

export const paymentFormSchema = z.object({
  id: payloadShape.id,
  customerId: z.string('Choose who is paying.'),
  amount: z.number('Enter the amount.').pipe(payloadShape.amount),
  journalId: z.string('Choose a journal.'),
  reference: payloadShape.reference,
});

/** `preset` and `manualAmounts` decide the allocations; see planPayment. */
export function getBlankPaymentValues({ id, customer, invoice, journalId }) {
  return {
    id,
    customerId: invoice?.customerId ?? customer?.id ?? null,
    amount: invoice?.residual > 0 ? invoice.residual : null,
    journalId,
    reference: '',
    preset: invoice ? 'invoice' : null,
    manualAmounts: null,
  };
}

export function getQueuedPaymentValues({ id, customerId, amount, journalId, reference = '', allocations }) {
  const amountEntries = allocations?.map((allocation) => [allocation.invoiceId, allocation.amount]);
  const manualAmounts = amountEntries ? Object.fromEntries(amountEntries) : null;
  return { id, customerId, amount, journalId, reference, preset: null, manualAmounts };
}
