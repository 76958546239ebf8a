import { compareDocumentsByAge, findLastSale, formatCount, ORDERS_BY_CUSTOMER } from '@roadtill/core';
import { useMemo } from 'react';
import { Card, joinDetails, ListRow, OrderStatusPill, Section, SkeletonList, Text } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useCustomerHistory, useDocumentSyncState, useFormatters, useIndexedRecords } from '../../store/index.js';
import { ExpandableSection } from './ExpandableSection.js';

const TITLE = 'Recent orders';

export function RecentOrdersSection({ customerId }) {
  const linkTo = useScreenLink();
  const { formatMoney, formatShortDate } = useFormatters();
  const { history, isLoading } = useCustomerHistory(customerId);
  const isSynced = useDocumentSyncState('customers', customerId) === 'synced';
  const orders = useIndexedRecords(ORDERS_BY_CUSTOMER, customerId);
  const newestFirst = useMemo(() => [...orders].sort(compareDocumentsByAge).reverse(), [orders]);

  if (orders.length === 0) {
    const message =
      history || !isSynced ? 'No orders yet.' : 'None on this device. Earlier orders load when you are online.';
    return (
      <Section title={TITLE}>
        {isLoading ? (
          <SkeletonList rowCount={2} />
        ) : (
          <Card>
            <Text variant="small" tone="secondary">
              {message}
            </Text>
          </Card>
        )}
      </Section>
    );
  }

  const lastSale = findLastSale(orders);
  const repeatLastSale = lastSale && linkTo('OrderEditor', { customerId, repeatOrderId: lastSale.id });
  const renderRow = (order) => (
    <ListRow
      key={order.id}
      title={order.number}
      subtitle={joinDetails(formatShortDate(order.date), formatCount(order.lines.length, 'line'))}
      status={<OrderStatusPill order={order} />}
      value={formatMoney(order.total)}
      onPress={linkTo('Order', { orderId: order.id })}
    />
  );

  return (
    <ExpandableSection
      title={TITLE}
      action={repeatLastSale && { title: 'Repeat last', onPress: repeatLastSale }}
      items={newestFirst}
      initialCount={3}
      renderRow={renderRow}
    />
  );
}
