import { getCreditExcess, getOtherUninvoicedTotal } from '@roadtill/core';
import { useNavigation } from '@react-navigation/native';
import { KeyValueList } from '../../components/index.js';
import { useCanOpen } from '../../hooks/index.js';
import { useFormatters, useRecord } from '../../store/index.js';

/** What a Manager needs to know about the customer and the order to decide on `request`. */
export function RequestFacts({ request: { action, amount, customerId, targetId } }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const customer = useRecord('customers', customerId);
  const order = useRecord('orders', targetId);
  const canOpenOrder = useCanOpen('Order');
  if (!customer) return null;

  const { name, balance, creditLimit } = customer;
  const confirmedOrder = order?.state === 'confirmed' ? order : undefined;
  const uninvoicedTotal = getOtherUninvoicedTotal(customer, confirmedOrder);
  const isCreditRequest = action === 'creditLimit';
  const excess = isCreditRequest ? getCreditExcess(customer, amount, confirmedOrder) : 0;
  const openOrder = () => navigation.navigate('Order', { orderId: targetId });
  const rows = [
    { label: 'Customer', value: name, onPress: () => navigation.navigate('Customer', { customerId }) },
    order && { label: 'Order', value: order.number, onPress: canOpenOrder ? openOrder : undefined },
    { label: 'Balance', value: formatMoney(balance) },
    isCreditRequest && uninvoicedTotal > 0 && { label: 'Awaiting delivery', value: formatMoney(uninvoicedTotal) },
    isCreditRequest && { label: 'Credit limit', value: creditLimit === null ? 'None' : formatMoney(creditLimit) },
    excess > 0 && { label: 'Over the limit by', value: formatMoney(excess), tone: 'danger' },
  ];
  return <KeyValueList rows={rows} />;
}
