import { hasFeature } from '@roadtill/core';
import { PaidScreen } from './PaidScreen.js';
import { PaymentEditorScreen } from './PaymentEditorScreen.js';
import { PaymentScreen } from './PaymentScreen.js';
import { PaymentsScreen } from './PaymentsScreen.js';

export { FormJournalField } from './JournalField.js';
export { useOwnJournals } from './useOwnJournals.js';

const isAllowed = ({ user, company }) => hasFeature(company, user, 'payments');

export const paymentScreens = [
  { name: 'Payments', component: PaymentsScreen, title: 'Payments', path: 'payments', isAllowed },
  { name: 'Payment', component: PaymentScreen, title: 'Payment', path: 'payments/:paymentId' },
  { name: 'PaymentEditor', component: PaymentEditorScreen, title: 'Payment', path: 'payments/edit', isAllowed },
  { name: 'Paid', component: PaidScreen, title: 'Paid', path: 'payments/:paymentId/paid' },
];
