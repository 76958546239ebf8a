import { hasFeature } from '@roadtill/core';
import { CustomerEditorScreen } from './CustomerEditorScreen.js';
import { CustomerScreen } from './CustomerScreen.js';
import { CustomersScreen } from './CustomersScreen.js';

export const customerScreens = [
  { name: 'Customers', component: CustomersScreen, title: 'Customers', path: 'customers' },
  { name: 'Customer', component: CustomerScreen, title: 'Customer', path: 'customers/:customerId' },
  {
    name: 'CustomerEditor',
    component: CustomerEditorScreen,
    title: 'Edit customer',
    path: 'customers/edit',
    isAllowed: ({ user, company }) => hasFeature(company, user, 'customerEdit'),
  },
];
