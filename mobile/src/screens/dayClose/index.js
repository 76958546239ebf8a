export const dayCloseScreens = [];
