import { isManager } from '@roadtill/core';
import { ReportsScreen } from './ReportsScreen.js';

export const reportScreens = [
  {
    name: 'Reports',
    component: ReportsScreen,
    title: 'Reports',
    path: 'reports',
    isAllowed: ({ user }) => isManager(user),
  },
];
