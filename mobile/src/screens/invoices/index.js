import { InvoiceScreen } from './InvoiceScreen.js';
import { InvoicesScreen } from './InvoicesScreen.js';

export const invoiceScreens = [
  { name: 'Invoices', component: InvoicesScreen, title: 'Invoices', path: 'invoices' },
  { name: 'Invoice', component: InvoiceScreen, title: 'Invoice', path: 'invoices/:invoiceId' },
];
