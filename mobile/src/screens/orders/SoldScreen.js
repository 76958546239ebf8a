import { formatCount } from '@roadtill/core';
import { Button, ButtonRow, Card, KeyValueList, MissingRecordScreen, Screen } from '../../components/index.js';
import { useCanOpen } from '../../hooks/index.js';
import { useFormatters, useRecord } from '../../store/index.js';
import { ConfirmationCard } from '../documents/ConfirmationCard.js';

/** Follows a confirmed order, and leads straight to its payment. */
export function SoldScreen({ navigation, route }) {
  const { formatDate, formatMoney } = useFormatters();
  const order = useRecord('orders', route.params.orderId);
  const invoice = useRecord('invoices', order?.invoiceId);
  const customer = useRecord('customers', order?.customerId);
  const canTakePayment = useCanOpen('PaymentEditor') && invoice?.residual > 0;
  if (!order) return <MissingRecordScreen noun="order" />;

  const takePayment = () => navigation.replace('PaymentEditor', { customerId: customer.id, invoiceId: invoice.id });
  const shareInvoice = () => navigation.navigate('Document', { collection: 'invoices', id: invoice.id });
  const footer = (
    <>
      {canTakePayment && <Button title="Take payment" amount={formatMoney(invoice.residual)} onPress={takePayment} />}
      <ButtonRow>
        {invoice ? (
          <Button kind="secondary" icon="share" title="Share invoice" onPress={shareInvoice} />
        ) : (
          <Button
            kind="secondary"
            title="View order"
            onPress={() => navigation.replace('Order', { orderId: order.id })}
          />
        )}
        <Button kind={canTakePayment ? 'secondary' : 'primary'} title="Done" onPress={() => navigation.goBack()} />
      </ButtonRow>
    </>
  );
  const rows = [
    invoice ? { label: 'Invoice', value: invoice.number } : { label: 'Order', value: order.number },
    { label: 'Goods', value: formatCount(order.lines.length, 'line') },
    invoice?.residual > 0 && { label: 'Due', value: formatDate(invoice.dueDate) },
    invoice?.residual === 0 && { label: 'Payment', value: 'Paid in full', tone: 'success' },
    !invoice && { label: 'Invoice', value: 'On delivery' },
    { label: 'Customer’s balance', value: formatMoney(customer.balance) },
  ];

  return (
    <Screen title={invoice ? 'Sold' : 'Order confirmed'} footer={footer}>
      <ConfirmationCard
        collection="orders"
        id={order.id}
        amount={formatMoney(order.total)}
        message={`${invoice ? 'Sold to' : 'Stock held for'} ${customer.name}`}
      />
      <Card>
        <KeyValueList rows={rows} />
      </Card>
    </Screen>
  );
}
