// The words users see for stored enum values.

export const ROLE_LABELS = { admin: 'Admin', manager: 'Manager', rep: 'Sales Rep' };

export const FEATURE_LABELS = {
  orders: 'Orders',
  returns: 'Returns',
  payments: 'Payments',
  statements: 'Statements',
  foc: 'Free-of-cost lines',
  routes: 'Routes',
  cases: 'Cases',
  customerEdit: 'Editing customers',
};

export const OTP_ACTION_LABELS = {
  orderCancel: 'Cancel an order',
  creditLimit: 'Sell over the credit limit',
  largeReturn: 'Take a large return',
};

export const ORDER_STATE_LABELS = {
  draft: 'Draft',
  confirmed: 'Confirmed',
  invoiced: 'Invoiced',
  cancelled: 'Cancelled',
};

export const INVOICE_STATE_LABELS = { open: 'Open', partial: 'Partial', paid: 'Paid', reversed: 'Reversed' };

export const FLAG_LABELS = {
  stock: 'Stock conflict',
  price: 'Price changed',
  credit: 'Over credit limit',
  geofence: 'Outside geofence',
  allocation: 'Left on account',
  late: 'Arrived late',
  foc: 'Mostly free goods',
  reduced: 'Total lowered',
  renumbered: 'New number',
};
