import { LIMITS } from '../common/limits.js';

const CURRENCY_FIELD = {
  name: 'currency',
  label: 'Currency',
  type: 'currency',
  hint: 'Amounts are in the company’s currency.',
};

/**
 * What can be imported. `batchSize` is the most rows in one transaction, which bounds how long other writers wait.
 * A field's `type` selects its cell reader, and its `hint` says what happens when it has no column.
 */
export const IMPORT_KINDS = {
  customers: {
    label: 'Customers',
    batchSize: 500,
    fields: [
      { name: 'code', label: 'Code', type: 'text', isRequired: true },
      { name: 'name', label: 'Name', type: 'text', hint: 'Needed for new customers.' },
      { name: 'phone', label: 'Phone', type: 'text' },
      { name: 'address', label: 'Address', type: 'text', isMultiple: true },
      { name: 'creditLimit', label: 'Credit limit', type: 'limit', hint: 'New customers get no limit.' },
      { name: 'termsDays', label: 'Terms (days)', type: 'terms', hint: 'New customers pay on delivery.' },
      { name: 'lat', label: 'Latitude', type: 'coordinate' },
      { name: 'lng', label: 'Longitude', type: 'coordinate' },
      CURRENCY_FIELD,
    ],
  },
  products: {
    label: 'Products',
    batchSize: 500,
    fields: [
      { name: 'sku', label: 'SKU', type: 'text', isRequired: true },
      { name: 'name', label: 'Name', type: 'text', hint: 'Needed for new products.' },
      { name: 'uom', label: 'Unit', type: 'text', hint: 'New products are sold by the unit.' },
      { name: 'price', label: 'Price', type: 'money', hint: 'Needed for new products, before tax.' },
      { name: 'taxable', label: 'Taxable', type: 'boolean', hint: 'New products are taxable.' },
      { name: 'active', label: 'Active', type: 'boolean', hint: 'New products are active.' },
      CURRENCY_FIELD,
    ],
  },
  stock: {
    label: 'Stock count',
    batchSize: LIMITS.documentLines,
    fields: [
      { name: 'sku', label: 'SKU', type: 'productReference', isRequired: true },
      { name: 'qty', label: 'Quantity', type: 'quantity', isRequired: true },
      { name: 'warehouse', label: 'Warehouse', type: 'text', hint: 'Every row is for the warehouse you chose.' },
    ],
  },
  invoices: {
    label: 'Opening balances',
    batchSize: 250,
    fields: [
      { name: 'customer', label: 'Customer', type: 'text', isRequired: true },
      { name: 'number', label: 'Number', type: 'text', isRequired: true },
      { name: 'date', label: 'Date', type: 'date', isRequired: true },
      { name: 'dueDate', label: 'Due date', type: 'date', hint: 'Follows each customer’s terms.' },
      { name: 'amount', label: 'Amount due', type: 'money', isRequired: true },
      { name: 'type', label: 'Type', type: 'documentType', hint: 'A negative amount is a credit.' },
      { name: 'status', label: 'Status', type: 'text', hint: 'Without it, every row counts as unpaid.' },
      CURRENCY_FIELD,
    ],
  },
};

export function isImportKind(kind) {
  return Object.keys(IMPORT_KINDS).includes(kind);
}
