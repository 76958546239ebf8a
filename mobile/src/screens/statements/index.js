import { hasFeature } from '@roadtill/core';
import { StatementScreen } from './StatementScreen.js';

export const statementScreens = [
  {
    name: 'Statement',
    component: StatementScreen,
    title: 'Statement',
    path: 'customers/:customerId/statement',
    isAllowed: ({ user, company }) => hasFeature(company, user, 'statements'),
  },
];
