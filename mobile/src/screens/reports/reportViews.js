/** How each of core's REPORTS is presented. */
export const REPORT_VIEWS = {
  sales: {
    icon: 'bar-chart',
    emptyTitle: 'No sales in this period',
    note: 'Invoices less credit notes, each on its own date. Sales and returns are before tax. Opening balances are left out.',
  },
  agedReceivables: {
    icon: 'checkmark-done',
    emptyTitle: 'Nobody owes anything',
    note: 'Unpaid invoices as of today, by days past their due date. Credit on account is taken off to give the balance.',
  },
  takings: {
    icon: 'cash',
    emptyTitle: 'No payments in this period',
    note: 'A reversal counts on the day it was made, under the rep who took the payment.',
  },
  freeGoods: {
    icon: 'gift',
    emptyTitle: 'Nothing was given free in this period',
    note: 'Free-of-cost lines on invoices, at the list price when they were given, before tax.',
  },
};
