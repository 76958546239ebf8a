import { isManager } from '@roadtill/core';
import { useDialogs, useName, useToast } from '../../hooks/index.js';
import { useClient, useFeature, useFormatters, useServices, useUser } from '../../store/index.js';

/** Returns the action that asks for a reason and reverses `payment`, or undefined when the user cannot. */
export function useReversePayment(payment) {
  const client = useClient();
  const toast = useToast();
  const user = useUser();
  const { createId } = useServices();
  const { askReason } = useDialogs();
  const { formatMoney } = useFormatters();
  const customerName = useName('customers', payment.customerId);
  if (!useFeature('payments') || !isManager(user) || payment.state === 'reversed') return undefined;

  return async function reversePayment() {
    const payload = { id: createId(), paymentId: payment.id };
    const savedReason = await askReason({
      title: `Reverse ${payment.number}?`,
      message: `${formatMoney(payment.amount)} goes back on the balance of ${customerName}, and the invoices it settled reopen. This cannot be undone.`,
      confirmTitle: 'Reverse payment',
      isDestructive: true,
      onSubmit: (reason) => client.commit([{ type: 'payment.reverse', payload: { ...payload, reason } }]),
    });
    if (savedReason) toast.showSuccess('Payment reversed');
  };
}
