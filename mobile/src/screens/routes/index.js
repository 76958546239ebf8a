export const routeScreens = [];
