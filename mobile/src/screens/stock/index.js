export const stockScreens = [];
