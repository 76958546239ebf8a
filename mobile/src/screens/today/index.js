export const todayScreens = [];
