import { compareDocumentsByAge, defineIndex } from '@roadtill/core';
import { joinDetails, ListRow } from '../../components/index.js';
import { useName, useScreenLink } from '../../hooks/index.js';
import { useFormatters, useIndexedRecords, useUser } from '../../store/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';

const UNDELIVERED_ORDERS_BY_REP = defineIndex({
  collection: 'orders',
  fields: ['repId'],
  where: { state: 'confirmed' },
});

function DeliveryRow({ order }) {
  const linkTo = useScreenLink();
  const { formatMoney, formatShortDate } = useFormatters();
  const customerName = useName('customers', order.customerId);
  return (
    <ListRow
      icon="cube"
      title={customerName}
      subtitle={joinDetails(order.number, formatShortDate(order.date))}
      value={formatMoney(order.total)}
      onPress={linkTo('Order', { orderId: order.id })}
    />
  );
}

export function DeliveriesSection() {
  const orders = useIndexedRecords(UNDELIVERED_ORDERS_BY_REP, useUser().id);
  return (
    <ExpandableSection
      title="Deliveries waiting"
      items={[...orders].sort(compareDocumentsByAge)}
      initialCount={3}
      renderRow={(order) => <DeliveryRow key={order.id} order={order} />}
    />
  );
}
