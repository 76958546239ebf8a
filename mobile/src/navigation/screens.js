import { accountScreens } from '../screens/account/index.js';
import { adminScreens } from '../screens/admin/index.js';
import { approvalScreens } from '../screens/approvals/index.js';
import { caseScreens } from '../screens/cases/index.js';
import { customerScreens } from '../screens/customers/index.js';
import { dayCloseScreens } from '../screens/dayClose/index.js';
import { documentScreens } from '../screens/documents/index.js';
import { importScreens } from '../screens/imports/index.js';
import { invoiceScreens } from '../screens/invoices/index.js';
import { moreScreens } from '../screens/more/index.js';
import { notificationScreens } from '../screens/notifications/index.js';
import { orderScreens } from '../screens/orders/index.js';
import { overviewScreens } from '../screens/overview/index.js';
import { paymentScreens } from '../screens/payments/index.js';
import { productScreens } from '../screens/products/index.js';
import { reportScreens } from '../screens/reports/index.js';
import { returnScreens } from '../screens/returns/index.js';
import { reviewScreens } from '../screens/review/index.js';
import { routeScreens } from '../screens/routes/index.js';
import { statementScreens } from '../screens/statements/index.js';
import { stockScreens } from '../screens/stock/index.js';
import { syncScreens } from '../screens/sync/index.js';
import { todayScreens } from '../screens/today/index.js';

/**
 * Every screen, as `{ name, component, title, path, isAllowed?({ user, company }), gates? }`.
 * `gates` defaults to `['ready']`; the first screen of any other gate is where that gate starts.
 */
export const SCREENS = [
  ...accountScreens,
  ...adminScreens,
  ...approvalScreens,
  ...caseScreens,
  ...customerScreens,
  ...dayCloseScreens,
  ...documentScreens,
  ...importScreens,
  ...invoiceScreens,
  ...moreScreens,
  ...notificationScreens,
  ...orderScreens,
  ...overviewScreens,
  ...paymentScreens,
  ...productScreens,
  ...reportScreens,
  ...returnScreens,
  ...reviewScreens,
  ...routeScreens,
  ...statementScreens,
  ...stockScreens,
  ...syncScreens,
  ...todayScreens,
];
