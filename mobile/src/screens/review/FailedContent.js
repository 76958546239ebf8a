import { computeTotals } from '@roadtill/core';
import { Card, KeyValueList, Section } from '../../components/index.js';
import { useName } from '../../hooks/index.js';
import { useCompany, useDocument, useFormatters, useRecordView } from '../../store/index.js';
import { OrderLines } from '../orders/detail/OrderLines.js';

function FailedOrder({ payload: { lines, taxRate } }) {
  const records = useRecordView();
  const { lineTotals } = computeTotals(lines, taxRate, useCompany().currency);
  const namedLines = lines.map((line, index) => {
    const { name = 'Unknown product', uom = '' } = records.get('products', line.productId) ?? {};
    return { ...line, name, uom, lineTotal: lineTotals[index] };
  });
  return <OrderLines lines={namedLines} />;
}

function FailedPayment({ payload: { journalId, reference } }) {
  const rows = [
    { label: 'Paid into', value: useName('journals', journalId) },
    reference && { label: 'Reference', value: reference },
  ];
  return (
    <Card>
      <KeyValueList rows={rows} />
    </Card>
  );
}

function FailedReturn({ payload: { invoiceId, reason, lines } }) {
  const { formatQuantity } = useFormatters();
  const { record: invoice, records } = useDocument('invoices', invoiceId);
  const orderLines = (invoice && records.get('orders', invoice.orderId)?.lines) ?? [];
  const namesByLineId = new Map(orderLines.map(({ id, name }) => [id, name]));
  const rows = [
    invoice && { label: 'Against', value: invoice.number },
    { label: 'Reason', value: reason },
    ...lines.map(({ orderLineId, qty }, index) => ({
      label: `${index + 1}. ${namesByLineId.get(orderLineId) ?? 'Unknown product'}`,
      value: formatQuantity(qty),
    })),
  ];
  return (
    <Card>
      <KeyValueList rows={rows} />
    </Card>
  );
}

const COMPONENTS_BY_TYPE = {
  'order.confirm': FailedOrder,
  'payment.record': FailedPayment,
  'return.record': FailedReturn,
};

/** Shows what posting a failed item would post. */
export function FailedContent({ item }) {
  const operation = item.operations.find(({ type, payload }) => payload && COMPONENTS_BY_TYPE[type]);
  if (!operation) return null;
  const Content = COMPONENTS_BY_TYPE[operation.type];
  return (
    <Section title="As entered on the phone">
      <Content payload={operation.payload} />
    </Section>
  );
}
