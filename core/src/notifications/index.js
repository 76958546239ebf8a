import { readNotificationsOperation } from './readNotifications.js';

export { notifyManagers, notifyUser } from './notify.js';

export const notificationOperations = [readNotificationsOperation];
