export const orderScreens = [];
