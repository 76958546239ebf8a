import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { formatCount } from '@roadtill/core';
import { useCallback, useState } from 'react';
import { Banner, joinDetails } from '../../../components/index.js';
import { useCanOpen } from '../../../hooks/index.js';
import { useClient, useRecord } from '../../../store/index.js';
import { loadLastCart } from './storedCarts.js';

/** Leads back to an order that was being typed when the app was closed. */
export function UnfinishedOrderBanner() {
  const client = useClient();
  const navigation = useNavigation();
  const canOpenEditor = useCanOpen('OrderEditor');
  const [cart, setCart] = useState();
  const customer = useRecord('customers', cart?.customerId);

  useFocusEffect(
    useCallback(() => {
      loadLastCart(client).then(setCart, () => setCart(undefined));
    }, [client]),
  );

  if (!customer || !canOpenEditor) return null;
  return (
    <Banner
      tone="info"
      icon="cart"
      title="Unfinished order"
      message={joinDetails(customer.name, formatCount(cart.lines.length, 'line'))}
      action={{ title: 'Continue', onPress: () => navigation.navigate('OrderEditor', { customerId: customer.id }) }}
    />
  );
}
