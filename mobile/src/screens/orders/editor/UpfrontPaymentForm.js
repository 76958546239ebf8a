import { getOperationDefinition } from '@roadtill/core';
import { Button, Form, FormMoneyField, FormTextField, useAppForm } from '../../../components/index.js';
import { useFormatters } from '../../../store/index.js';
import { FormJournalField, useOwnJournals } from '../../payments/index.js';

const paymentSchema = getOperationDefinition('payment.record').schema.pick({
  amount: true,
  journalId: true,
  reference: true,
});

/** The payment that brings a sale within the credit limit. It is saved with the sale, not here. */
export function UpfrontPaymentForm({ minimumAmount, orderTotal, onSubmit }) {
  const { formatMoney } = useFormatters();
  const { defaultJournalId } = useOwnJournals();
  const minimumMessage = `Take at least ${formatMoney(minimumAmount)} to stay within the limit.`;
  const form = useAppForm({
    schema: paymentSchema.refine(({ amount }) => amount >= minimumAmount, { path: ['amount'], error: minimumMessage }),
    defaultValues: { amount: Math.max(minimumAmount, orderTotal), journalId: defaultJournalId, reference: '' },
    onSubmit,
  });
  return (
    <Form form={form}>
      <FormMoneyField isFigure name="amount" label="Amount" hint={minimumMessage} />
      <FormJournalField name="journalId" />
      <FormTextField name="reference" label="Reference (optional)" />
      <Button title="Continue" onPress={form.submit} />
    </Form>
  );
}
