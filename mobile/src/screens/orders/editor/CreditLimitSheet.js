import { getOtherUninvoicedTotal, needsApproval } from '@roadtill/core';
import { useState } from 'react';
import { Button, KeyValueList, Sheet } from '../../../components/index.js';
import { useCompany, useFeature, useFormatters, useUser } from '../../../store/index.js';
import { UpfrontPaymentForm } from './UpfrontPaymentForm.js';

/** Resolves with `{ payment }` to take payment now, `{}` to go over the limit, or null to keep editing. */
export function CreditLimitSheet({ editor: { customer, confirmedOrder, pricing, creditExcess }, onResolve }) {
  const company = useCompany();
  const user = useUser();
  const { formatMoney } = useFormatters();
  const canTakePayment = useFeature('payments') && user.journalIds.length > 0;
  const [isTakingPayment, setIsTakingPayment] = useState(false);

  const choices = (
    <>
      {canTakePayment && <Button icon="cash" title="Take payment now" onPress={() => setIsTakingPayment(true)} />}
      <Button
        kind={canTakePayment ? 'secondary' : 'primary'}
        title={needsApproval(company, user, 'creditLimit') ? 'Ask for a Manager’s code' : 'Sell over the limit'}
        onPress={() => onResolve({})}
      />
    </>
  );
  const uninvoicedTotal = getOtherUninvoicedTotal(customer, confirmedOrder);
  const rows = [
    { label: 'Credit limit', value: formatMoney(customer.creditLimit) },
    { label: 'Balance', value: formatMoney(customer.balance) },
    uninvoicedTotal > 0 && { label: 'Awaiting delivery', value: formatMoney(uninvoicedTotal) },
    { label: 'This order', value: formatMoney(pricing.total) },
    { label: 'Over by', value: formatMoney(creditExcess), tone: 'danger', isTotal: true },
  ];

  return (
    <Sheet
      title={isTakingPayment ? 'Take payment now' : 'Over the credit limit'}
      subtitle={customer.name}
      onClose={() => onResolve(null)}
      footer={!isTakingPayment && choices}
    >
      {isTakingPayment ? (
        <UpfrontPaymentForm
          minimumAmount={creditExcess}
          orderTotal={pricing.total}
          onSubmit={(payment) => onResolve({ payment })}
        />
      ) : (
        <KeyValueList rows={rows} />
      )}
    </Sheet>
  );
}
