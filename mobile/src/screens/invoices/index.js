export const invoiceScreens = [];
