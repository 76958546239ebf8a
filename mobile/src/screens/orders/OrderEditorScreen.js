import { isAdmin } from '@roadtill/core';
import { useState } from 'react';
import { EmptyState, MissingRecordScreen, Screen, SkeletonList } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useCompany, useQueuedOperation, useRecordView, useServices, useUser } from '../../store/index.js';
import { buildInitialCart } from './editor/buildInitialCart.js';
import { CartEditor } from './editor/CartEditor.js';
import { ChooseCustomerStep } from './editor/ChooseCustomerStep.js';
import { useStoredCart } from './editor/useStoredCart.js';

function CartLoader({ params, orderId, fixOperation }) {
  const records = useRecordView();
  const company = useCompany();
  const user = useUser();
  const { createId } = useServices();
  const [{ cart: initialCart, notice }] = useState(() =>
    buildInitialCart(params, { records, company, user, createId, fixOperation }),
  );
  const editedOrder = params.orderId && records.get('orders', params.orderId);
  const storedCart = useStoredCart({ initialCart, orderId, editedOrder });
  if (!storedCart.cart)
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  return <CartEditor storedCart={storedCart} orderId={orderId} fixOperation={fixOperation} notice={notice} />;
}

function NoWarehouse({ user }) {
  const openAdmin = useScreenLink()('Admin');
  return (
    <Screen>
      <EmptyState
        icon="cube"
        title="You have no warehouse to sell from"
        message={
          isAdmin(user) ? 'Assign one to yourself under Users.' : 'Ask an Admin to assign you a van or a warehouse.'
        }
        action={openAdmin && { title: 'Open Admin', onPress: openAdmin }}
      />
    </Screen>
  );
}

/** Params: `customerId` (with `repeatOrderId`), or `orderId` (with `mode: "deliver"`), or `fixOperationId`. */
export function OrderEditorScreen({ navigation, route }) {
  const params = route.params ?? {};
  const user = useUser();
  const records = useRecordView();
  const [fixOperation] = useState(useQueuedOperation(params.fixOperationId));
  const isNewOrder = !params.orderId && !params.fixOperationId;
  const order = fixOperation?.payload ?? (params.orderId && records.get('orders', params.orderId));
  const customerId = isNewOrder ? params.customerId : order?.customerId;
  const customer = customerId && records.get('customers', customerId);

  if (isNewOrder && user.warehouseIds.length === 0) return <NoWarehouse user={user} />;
  if (isNewOrder && !customer)
    return <ChooseCustomerStep onSelect={({ id }) => navigation.setParams({ customerId: id })} />;
  if (!customer) return <MissingRecordScreen noun="order" />;
  return <CartLoader key={order?.id ?? customerId} params={params} orderId={order?.id} fixOperation={fixOperation} />;
}
