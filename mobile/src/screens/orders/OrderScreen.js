import {
  ActionTiles,
  Banner,
  Button,
  Card,
  Columns,
  CustomerCard,
  FlagPills,
  HeaderAction,
  InvoiceStatusPill,
  KeyValueList,
  ListCard,
  ListRow,
  OrderStatusPill,
  Row,
  Screen,
  Section,
} from '../../components/index.js';
import { useIsInvoiceQueued, useName, useScreenLink } from '../../hooks/index.js';
import { useDocument, useDocumentSyncState, useFormatters } from '../../store/index.js';
import { UnloadedDocumentScreen } from '../documents/UnloadedDocumentScreen.js';
import { describeTotals } from './describeTotals.js';
import { OrderLines } from './detail/OrderLines.js';
import { OrderTimeline } from './detail/OrderTimeline.js';
import { useOrderActions } from './detail/useOrderActions.js';

function SyncBanner({ order, isInvoiceQueued }) {
  const syncState = useDocumentSyncState('orders', order.id);
  const openQueue = useScreenLink()('SyncQueue');
  if (syncState === 'failed') {
    return (
      <Banner
        tone="danger"
        message="The office refused this order."
        action={{ title: 'See why', onPress: openQueue }}
      />
    );
  }
  if (syncState === 'synced') return null;
  return (
    <Banner
      tone="attention"
      icon="cloud-upload"
      message={isInvoiceQueued ? 'Confirmed, invoice waiting for sync' : 'Saved on this device, waiting for sync'}
    />
  );
}

function InvoiceSection({ invoice }) {
  const { formatMoney, formatShortDate } = useFormatters();
  const openInvoice = useScreenLink()('Invoice', { invoiceId: invoice.id });
  const subtitle =
    invoice.residual > 0
      ? `${formatMoney(invoice.residual)} due ${formatShortDate(invoice.dueDate)}`
      : 'Nothing to pay';
  return (
    <Section title="Invoice">
      <ListCard>
        <ListRow
          icon="document-text"
          title={invoice.number}
          subtitle={subtitle}
          status={<InvoiceStatusPill invoice={invoice} />}
          onPress={openInvoice}
          hasChevron
        />
      </ListCard>
    </Section>
  );
}

function OrderDetail({ order, records }) {
  const formatters = useFormatters();
  const linkTo = useScreenLink();
  const invoice = order.invoiceId ? records.get('invoices', order.invoiceId) : undefined;
  const isInvoiceQueued = useIsInvoiceQueued(order);
  const { mainAction, actions } = useOrderActions({ order, invoice, isInvoiceQueued });
  const logCase = linkTo('CaseEditor', { customerId: order.customerId, orderId: order.id });
  const details = [
    { label: 'Sold by', value: useName('users', order.repId) },
    { label: 'From', value: useName('warehouses', order.warehouseId) },
    order.tmpNumber && order.tmpNumber !== order.number && { label: 'Issued as', value: order.tmpNumber },
  ];

  return (
    <Screen
      title={order.number}
      width="full"
      actions={logCase && <HeaderAction icon="chatbubble-ellipses" title="Log case" onPress={logCase} />}
      footer={mainAction && <Button {...mainAction} />}
    >
      <SyncBanner order={order} isInvoiceQueued={isInvoiceQueued} />
      <Columns>
        <>
          <CustomerCard
            customer={records.get('customers', order.customerId)}
            subtitle={formatters.formatDate(order.date)}
            status={<OrderStatusPill order={order} />}
            onPress={linkTo('Customer', { customerId: order.customerId })}
          />
          {order.flags.length > 0 && (
            <Row wrap>
              <FlagPills flags={order.flags} />
            </Row>
          )}
          {actions.length > 0 && <ActionTiles actions={actions} />}
          <OrderLines lines={order.lines} />
          <Card>
            <KeyValueList rows={describeTotals(order, formatters)} />
          </Card>
        </>
        <>
          {invoice && <InvoiceSection invoice={invoice} />}
          <Section title="History">
            <OrderTimeline order={order} invoice={invoice} records={records} />
          </Section>
          <Card>
            <KeyValueList rows={details} />
          </Card>
        </>
      </Columns>
    </Screen>
  );
}

export function OrderScreen({ route }) {
  const query = useDocument('orders', route.params.orderId);
  if (!query.record) return <UnloadedDocumentScreen noun="order" query={query} />;
  return <OrderDetail order={query.record} records={query.records} />;
}
