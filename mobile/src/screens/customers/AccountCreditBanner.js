import { allocateInOrder, formatCount, sumDecimals } from '@roadtill/core';
import { Banner } from '../../components/index.js';
import { useDialogs, useToast } from '../../hooks/index.js';
import { useClient, useFeature, useFormatters } from '../../store/index.js';

/** `openInvoices` are oldest first. */
export function AccountCreditBanner({ customer, openInvoices }) {
  const client = useClient();
  const toast = useToast();
  const { confirm } = useDialogs();
  const { formatMoney } = useFormatters();
  const canApply = useFeature('payments') && openInvoices.length > 0;
  if (customer.credit === 0) return null;

  async function applyCredit() {
    const allocations = allocateInOrder(openInvoices, customer.credit);
    const amount = formatMoney(sumDecimals(allocations, (allocation) => allocation.amount));
    const target =
      allocations.length === 1 ? openInvoices[0].number : `the oldest ${formatCount(allocations.length, 'invoice')}`;
    const isConfirmed = await confirm({
      title: 'Apply credit?',
      message: `${amount} goes to ${target}. The balance stays the same.`,
      confirmTitle: `Apply ${amount}`,
    });
    if (!isConfirmed) return;
    await client.commit([{ type: 'credit.apply', payload: { customerId: customer.id, allocations } }]);
    toast.showSuccess(`${amount} applied`);
  }

  return (
    <Banner
      tone="success"
      icon="wallet"
      title={`${formatMoney(customer.credit)} credit on account`}
      action={canApply && { title: 'Apply', label: 'Apply credit', onPress: applyCredit }}
    />
  );
}
