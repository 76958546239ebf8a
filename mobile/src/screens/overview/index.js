import { isManager } from '@roadtill/core';
import { OverviewScreen } from './OverviewScreen.js';

export const overviewScreens = [
  {
    name: 'Overview',
    component: OverviewScreen,
    title: 'Overview',
    path: 'overview',
    isAllowed: ({ user }) => isManager(user),
  },
];
