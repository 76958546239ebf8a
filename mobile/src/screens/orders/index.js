import { hasFeature } from '@roadtill/core';
import { OrderEditorScreen } from './OrderEditorScreen.js';
import { OrderScreen } from './OrderScreen.js';
import { OrdersScreen } from './OrdersScreen.js';
import { SoldScreen } from './SoldScreen.js';

export { UnfinishedOrderBanner } from './editor/UnfinishedOrderBanner.js';

const isAllowed = ({ user, company }) => hasFeature(company, user, 'orders');

export const orderScreens = [
  { name: 'Orders', component: OrdersScreen, title: 'Orders', path: 'orders', isAllowed },
  { name: 'Order', component: OrderScreen, title: 'Order', path: 'orders/:orderId' },
  { name: 'OrderEditor', component: OrderEditorScreen, title: 'New order', path: 'orders/edit', isAllowed },
  { name: 'Sold', component: SoldScreen, title: 'Sold', path: 'orders/:orderId/sold' },
];
