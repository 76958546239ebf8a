import {
  Button,
  ButtonRow,
  Card,
  Columns,
  HeaderAction,
  InvoiceStatusPill,
  KeyValueList,
  Screen,
  Section,
} from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useDocument, useFormatters } from '../../store/index.js';
import { AccountCreditBanner } from '../customers/AccountCreditBanner.js';
import { DocumentSummary } from '../documents/DocumentSummary.js';
import { UnloadedDocumentScreen } from '../documents/UnloadedDocumentScreen.js';
import { UnloadedLines } from '../documents/UnloadedLines.js';
import { describeTotals } from '../orders/describeTotals.js';
import { OrderLines } from '../orders/detail/OrderLines.js';
import { InvoiceTimeline } from './InvoiceTimeline.js';
import { listSettlements } from './listSettlements.js';
import { SettlementsSection } from './SettlementsSection.js';

function InvoiceDetail({ invoice, records }) {
  const linkTo = useScreenLink();
  const formatters = useFormatters();
  const { formatDate, formatMoney } = formatters;
  const { id: invoiceId, customerId, orderId, total, residual } = invoice;
  const order = records.get('orders', orderId);
  const settlements = listSettlements(invoice, records);

  const takePayment = residual > 0 && linkTo('PaymentEditor', { customerId, invoiceId });
  const returnGoods = !invoice.isFullyReturned && linkTo('ReturnEditor', { customerId, invoiceId });
  const logCase = linkTo('CaseEditor', { customerId, invoiceId });
  const openDocument = linkTo('Document', { collection: 'invoices', id: invoiceId });

  const figure =
    residual > 0
      ? { label: 'Still due', value: formatMoney(residual), caption: residual < total && `of ${formatMoney(total)}` }
      : { label: 'Total', value: formatMoney(total) };
  const rows = [
    { label: 'Date', value: formatDate(invoice.date) },
    { label: 'Due date', value: formatDate(invoice.dueDate) },
    order && { label: 'Order', value: order.number, onPress: linkTo('Order', { orderId }) },
  ];
  const footer = (
    <ButtonRow>
      <Button
        kind={takePayment ? 'secondary' : 'primary'}
        icon="share"
        title="Share"
        label="Share invoice"
        onPress={openDocument}
      />
      {takePayment && <Button title="Take payment" onPress={takePayment} />}
    </ButtonRow>
  );

  return (
    <Screen
      width="full"
      actions={logCase && <HeaderAction icon="chatbubble-ellipses" title="Log case" onPress={logCase} />}
      footer={footer}
    >
      <Columns>
        <>
          <DocumentSummary
            collection="invoices"
            record={invoice}
            figure={figure}
            status={<InvoiceStatusPill invoice={invoice} />}
            rows={rows}
          />
          {residual > 0 && (
            <AccountCreditBanner customer={records.get('customers', customerId)} openInvoices={[invoice]} />
          )}
        </>
        <>
          {order && (
            <Section title="Goods" action={returnGoods && { title: 'Return goods', onPress: returnGoods }}>
              <OrderLines lines={order.lines} />
              <Card>
                <KeyValueList rows={describeTotals(order, formatters)} />
              </Card>
            </Section>
          )}
          {orderId && !order && <UnloadedLines />}
          <SettlementsSection invoice={invoice} settlements={settlements} />
          <Section title="History">
            <InvoiceTimeline invoice={invoice} settlements={settlements} records={records} />
          </Section>
        </>
      </Columns>
    </Screen>
  );
}

export function InvoiceScreen({ route }) {
  const query = useDocument('invoices', route.params.invoiceId);
  if (!query.record) return <UnloadedDocumentScreen noun="invoice" query={query} />;
  return <InvoiceDetail invoice={query.record} records={query.records} />;
}
