export const overviewScreens = [];
