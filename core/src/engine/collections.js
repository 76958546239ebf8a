/**
 * Every collection of records. docs/data-model.md lists their fields.
 *
 * - `label` names a record in messages.
 * - `isServerOnly` collections never reach a device.
 */
export const COLLECTIONS = {
  companies: { label: 'company' },
  users: { label: 'user' },
  warehouses: { label: 'warehouse' },
  journals: { label: 'journal' },
  customers: { label: 'customer' },
  products: { label: 'product' },
  listedGroups: { label: 'listed group' },
  promotions: { label: 'promotion' },
  stockLevels: { label: 'stock level' },
  stockDocuments: { label: 'stock document' },
  orders: { label: 'order' },
  invoices: { label: 'invoice' },
  creditNotes: { label: 'credit note' },
  payments: { label: 'payment' },
  paymentReversals: { label: 'payment reversal' },
  routes: { label: 'route' },
  visits: { label: 'visit' },
  cases: { label: 'case' },
  dayCloses: { label: 'day close' },
  otpRequests: { label: 'code request' },
  reviewItems: { label: 'review item' },
  notifications: { label: 'notification' },
  stockMovements: { label: 'stock movement', isServerOnly: true },
  counters: { label: 'counter', isServerOnly: true },
  operations: { label: 'operation', isServerOnly: true },
};
