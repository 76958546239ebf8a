/** Returns a shot of `screen` for `session`, a key of SESSIONS. */
function defineShot(session, screen, getParams, options) {
  return { session, screen, getParams, ...options };
}

const [asRep, asManager, asAdmin] = ['rep', 'manager', 'admin'].map((session) => defineShot.bind(null, session));

/** Returns a `getParams` that passes on the samples called `names`. */
function pickParams(...names) {
  return (samples) => Object.fromEntries(names.map((name) => [name, samples[name]]));
}

const getRepeatParams = ({ customerId, orderId }) => ({ customerId, repeatOrderId: orderId });

/**
 * What is captured: at least one entry for each registered screen. `getParams(samples)` returns the screen's params,
 * `variant` tells two shots of a screen apart, and `sheetButton` names a button whose sheet is to be open.
 */
export const SHOTS = [
  ...['SignIn', 'ForgotPassword', 'SetPassword'].map((screen) => defineShot('signedOut', screen)),
  defineShot('newRep', 'FirstSignature'),
  defineShot('downloading', 'FirstDownload'),
  defineShot('brokenStorage', 'StorageProblem'),

  ...['Today', 'Route', 'Customers', 'Orders', 'Invoices', 'Payments', 'Returns'].map((screen) => asRep(screen)),
  ...['Products', 'Stock', 'DayCloseEditor', 'SyncQueue', 'More'].map((screen) => asRep(screen)),
  ...['Profile', 'Signature', 'ChangePassword'].map((screen) => asRep(screen)),
  ...['Customer', 'CustomerEditor', 'Statement', 'OrderEditor', 'PaymentEditor', 'CaseEditor'].map((screen) =>
    asRep(screen, pickParams('customerId')),
  ),
  asRep('OrderEditor', undefined, { variant: 'customer' }),
  asRep('OrderEditor', getRepeatParams, { variant: 'lines' }),
  asRep('OrderEditor', getRepeatParams, { variant: 'sign', sheetButton: 'Sign and confirm' }),
  asRep('PaymentEditor', pickParams('customerId'), { variant: 'allocation', sheetButton: 'Change' }),
  asRep('Order', pickParams('orderId')),
  asRep('Sold', pickParams('orderId')),
  asRep('Invoice', pickParams('invoiceId')),
  asRep('Document', ({ invoiceId }) => ({ collection: 'invoices', id: invoiceId })),
  asRep('Payment', pickParams('paymentId')),
  asRep('Paid', pickParams('paymentId')),
  asRep('ReturnEditor', pickParams('customerId'), { variant: 'invoice' }),
  asRep('ReturnEditor', pickParams('invoiceId')),
  asRep('CreditNote', pickParams('creditNoteId')),

  ...['Overview', 'Approvals', 'Review', 'Notifications', 'Routes', 'Visits'].map((screen) => asManager(screen)),
  ...['Cases', 'DayCloses', 'Reports', 'ListedGroups', 'Promotions'].map((screen) => asManager(screen)),
  ...['StockDocuments', 'Import', 'ImportFile'].map((screen) => asManager(screen)),
  ...['Orders', 'Products', 'Stock', 'More'].map((screen) => asManager(screen, undefined, { variant: 'manager' })),
  ...['agedReceivables', 'exports'].map((report) => asManager('Reports', () => ({ report }), { variant: report })),
  asManager('ReviewItem', pickParams('itemId')),
  asManager('ReviewItem', ({ oldestItemId }) => ({ itemId: oldestItemId }), { variant: 'oldest' }),
  asManager('Case', pickParams('caseId')),
  asManager('RoutePlanner', pickParams('repId')),
  asManager('DayClose', pickParams('dayCloseId')),
  asManager('DayCloseSummary', pickParams('dayCloseId')),
  asManager('ProductEditor', pickParams('productId')),
  asManager('ListedGroupEditor', pickParams('groupId')),
  asManager('PromotionEditor', pickParams('promotionId')),
  asManager('StockEditor', () => ({ kind: 'transfer' })),
  asManager('StockMovements', pickParams('warehouseId', 'productId')),
  asManager('StockDocument', pickParams('documentId')),

  ...['Admin', 'Users', 'NewUser', 'Warehouses', 'Journals'].map((screen) => asAdmin(screen)),
  ...['Features', 'Settings', 'Activity'].map((screen) => asAdmin(screen)),
  asAdmin('Overview', undefined, { variant: 'admin' }),
  asAdmin('User', ({ repId }) => ({ userId: repId })),
  asAdmin('UserEditor', ({ repId }) => ({ userId: repId })),
  asAdmin('WarehouseEditor', pickParams('warehouseId')),
  asAdmin('JournalEditor', pickParams('journalId')),

  // Last, because its session adds to the company. It needs a customer, so the empty state leaves it out.
  defineShot('queuedWork', 'SyncQueue', pickParams('customerId'), { variant: 'queued' }),
];
