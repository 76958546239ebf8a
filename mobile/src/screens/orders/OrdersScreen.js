import { ORDER_LIST } from '@roadtill/core';
import {
  FlagPills,
  HeaderAction,
  joinDetails,
  ListRow,
  OrderStatusPill,
  Row,
  SyncStatePill,
} from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { DocumentListScreen, useDocumentTimeFormatter, useTodayStats } from '../../lists/index.js';
import { useFormatters } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';

function OrderPills({ order, children }) {
  return (
    <Row wrap gap={4}>
      {children}
      <FlagPills flags={order.flags} />
      <SyncStatePill collection="orders" id={order.id} />
    </Row>
  );
}

export function OrdersScreen({ navigation }) {
  const { isWide } = useTheme();
  const { formatMoney } = useFormatters();
  const formatDocumentTime = useDocumentTimeFormatter();
  const getCustomerName = useNameLookup('customers');
  const getWarehouseName = useNameLookup('warehouses');
  const startOrder = useScreenLink()('OrderEditor');
  const newOrderAction = startOrder && { icon: 'add', title: 'New order', onPress: startOrder };

  const columns = [
    { title: 'Order', flex: 1.3, isStrong: true, render: ({ number }) => number },
    { title: 'Customer', flex: 2, render: ({ customerId }) => getCustomerName(customerId) },
    { title: 'Van', render: ({ warehouseId }) => getWarehouseName(warehouseId) },
    { title: 'Time', render: formatDocumentTime },
    {
      title: 'State',
      flex: 2.3,
      render: (order) => (
        <OrderPills order={order}>
          <OrderStatusPill order={order} />
        </OrderPills>
      ),
    },
    { title: 'Total', flex: 1.3, align: 'right', isStrong: true, render: ({ total }) => formatMoney(total) },
  ];
  const renderRow = (order) => (
    <ListRow
      title={getCustomerName(order.customerId)}
      subtitle={joinDetails(order.number, formatDocumentTime(order))}
      status={<OrderStatusPill order={order} />}
      value={formatMoney(order.total)}
    >
      <OrderPills order={order} />
    </ListRow>
  );

  return (
    <DocumentListScreen
      list={ORDER_LIST}
      pluralNoun="orders"
      stats={useTodayStats()}
      actions={isWide && newOrderAction && <HeaderAction kind="primary" {...newOrderAction} />}
      columns={columns}
      renderRow={renderRow}
      onRowPress={({ id }) => navigation.navigate('Order', { orderId: id })}
      empty={{ icon: 'receipt', message: 'Every sale appears here, from draft to paid.', action: newOrderAction }}
    />
  );
}
