export const paymentScreens = [];
