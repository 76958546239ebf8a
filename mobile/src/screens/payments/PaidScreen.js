import { formatCount } from '@roadtill/core';
import { Button, ButtonRow, Card, KeyValueList, MissingRecordScreen, Screen } from '../../components/index.js';
import { useName, useScreenLink } from '../../hooks/index.js';
import { useFormatters, useRecord } from '../../store/index.js';
import { ConfirmationCard } from '../documents/ConfirmationCard.js';
import { SyncFailureBanner } from '../documents/SyncFailureBanner.js';

/** Follows a recorded payment, and offers its receipt. */
export function PaidScreen({ navigation, route }) {
  const { paymentId } = route.params;
  const linkTo = useScreenLink();
  const { formatMoney } = useFormatters();
  const payment = useRecord('payments', paymentId);
  const customer = useRecord('customers', payment?.customerId);
  const firstInvoice = useRecord('invoices', payment?.allocations[0]?.invoiceId);
  const journalName = useName('journals', payment?.journalId);
  if (!payment) return <MissingRecordScreen noun="payment" />;

  const invoiceCount = payment.allocations.length;
  const rows = [
    { label: 'Payment', value: payment.number },
    { label: 'Paid into', value: journalName },
    firstInvoice && {
      label: 'Applied to',
      value: invoiceCount === 1 ? firstInvoice.number : formatCount(invoiceCount, 'invoice'),
    },
    payment.unallocated > 0 && { label: 'On account', value: formatMoney(payment.unallocated) },
    { label: 'Customer’s balance', value: formatMoney(customer.balance) },
  ];
  const footer = (
    <ButtonRow>
      <Button
        kind="secondary"
        icon="receipt"
        title="Receipt"
        onPress={linkTo('Document', { collection: 'payments', id: paymentId })}
      />
      <Button title="Done" onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <SyncFailureBanner collection="payments" id={paymentId} />
      <ConfirmationCard
        collection="payments"
        id={paymentId}
        amount={formatMoney(payment.amount)}
        message={`Received from ${customer.name}`}
      />
      <Card>
        <KeyValueList rows={rows} />
      </Card>
    </Screen>
  );
}
