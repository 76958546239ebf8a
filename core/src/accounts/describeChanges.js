import { OTP_ACTION_LABELS, ROLE_LABELS } from '../common/labels.js';

const joinLabels = (labels) => labels.join(', ') || 'none';

const describeText = (value) => String(value ?? '') || 'none';
const describeSwitch = (isOn) => (isOn ? 'on' : 'off');
const describeAnswer = (isYes) => (isYes ? 'yes' : 'no');
const describeMoney = (amount, { formatters }) => (amount === null ? 'none' : formatters.formatMoney(amount));
const describeDate = (date, { formatters }) => (date ? formatters.formatDate(date) : 'none');
const describeNames =
  (collection) =>
  (ids, { getName }) =>
    joinLabels(ids.map((id) => getName(collection, id)));

// `[label, describeValue]` by payload field. Fields that mean nothing to a reader, such as ids, are left out.
const FIELDS = {
  name: ['Name', describeText],
  displayName: ['Name', describeText],
  email: ['E-mail', describeText],
  role: ['Role', (role) => ROLE_LABELS[role]],
  roles: ['On for', (roles) => joinLabels(roles.map((role) => ROLE_LABELS[role]))],
  csr: ['Customer service', describeAnswer],
  active: ['Active', describeAnswer],
  warehouseIds: ['Warehouses', describeNames('warehouses')],
  journalIds: ['Journals', describeNames('journals')],
  ownerUserId: ['Driver', (id, { getName }) => (id ? getName('users', id) : 'none')],
  deviceName: ['Device', (name) => name || 'unnamed'],
  code: ['Code', describeText],
  sku: ['SKU', describeText],
  address: ['Address', describeText],
  phone: ['Phone', describeText],
  lat: ['Pin', (latitude) => (latitude === null ? 'none' : 'set')],
  creditLimit: ['Credit limit', describeMoney],
  termsDays: ['Days to pay', describeText],
  uom: ['Unit', describeText],
  price: ['Price', (price, { formatters }) => formatters.formatPrice(price)],
  taxable: ['Taxable', describeAnswer],
  productIds: ['Products', (ids) => String(ids.length)],
  startDate: ['From', describeDate],
  endDate: ['Until', describeDate],
  taxId: ['Tax ID', describeText],
  currency: ['Currency', describeText],
  timeZone: ['Time zone', describeText],
  taxRate: ['Tax rate', (rate, { formatters }) => formatters.formatPercent(rate)],
  allowNegativeStock: ['Negative stock', describeSwitch],
  geofenceEnabled: ['Geofence', describeSwitch],
  geofenceRadiusM: ['Radius', (meters, { formatters }) => formatters.formatDistance(meters)],
  otpActions: [
    'Code needed to',
    (actions) => joinLabels(actions.map((action) => OTP_ACTION_LABELS[action].toLowerCase())),
  ],
  returnThreshold: ['Large return above', describeMoney],
  newCustomerCreditLimit: ['Credit limit for new customers', describeMoney],
  invoicePrefix: ['Invoice prefix', describeText],
  firstInvoiceNumber: ['First invoice number', describeText],
};

/** Returns one "Label: value" text per field of `payload`. `context` is `{ formatters, getName(collection, id) }`. */
export function describeChanges(payload, context) {
  return Object.entries(FIELDS)
    .filter(([field]) => payload[field] !== undefined)
    .map(([field, [label, describeValue]]) => `${label}: ${describeValue(payload[field], context)}`);
}
