import { openingCreditOperation, openingInvoiceOperation } from './openingBalances.js';

export {
  findOpenInvoices,
  INVOICES_BY_CUSTOMER,
  isInvoiceOverdue,
  OPEN_INVOICES_BY_CUSTOMER,
} from './invoiceRecord.js';

export const invoiceOperations = [openingInvoiceOperation, openingCreditOperation];
