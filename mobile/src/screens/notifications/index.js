import { NotificationsScreen } from './NotificationsScreen.js';

export const notificationScreens = [
  { name: 'Notifications', component: NotificationsScreen, title: 'Notifications', path: 'notifications' },
];
