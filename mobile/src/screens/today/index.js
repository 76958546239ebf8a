import { isManager } from '@roadtill/core';
import { TodayScreen } from './TodayScreen.js';

export const todayScreens = [
  { name: 'Today', component: TodayScreen, title: 'Today', path: 'today', isAllowed: ({ user }) => !isManager(user) },
];
