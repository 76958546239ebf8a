export const returnScreens = [];
