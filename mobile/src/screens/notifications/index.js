export const notificationScreens = [];
