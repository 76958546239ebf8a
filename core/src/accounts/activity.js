import { describeOtpRequest } from '../approvals/otpRequests.js';
import { FEATURE_LABELS } from '../common/labels.js';
import { COLLECTIONS } from '../engine/collections.js';
import { getOperationDefinition, OPERATION_DEFINITIONS } from '../engine/registry.js';
import { describeChanges } from './describeChanges.js';

/** The filters of the activity log. A family is the part of an operation's type before the dot. */
export const ACTIVITY_CATEGORIES = {
  all: { label: 'All' },
  setup: { label: 'Users and settings', families: ['company', 'feature', 'user', 'warehouse', 'journal'] },
  catalogue: { label: 'Customers and products', families: ['customer', 'product', 'listedGroup', 'promotion'] },
  sales: { label: 'Sales', families: ['order', 'payment', 'return', 'credit', 'opening', 'dayClose'] },
  stock: { label: 'Stock', families: ['stock'] },
  field: { label: 'Routes and cases', families: ['route', 'visit', 'pin', 'case'] },
  approvals: { label: 'Approvals', families: ['otp', 'review'] },
};

function describeUserUpdate({ id, active }, { getName }) {
  if (active === undefined) return `Edited the user ${getName('users', id)}`;
  return `${active ? 'Reactivated' : 'Deactivated'} ${getName('users', id)}`;
}

const describeDecision =
  (verb) =>
  (request, { getName, records, formatters }) =>
    `${verb} ${getName('users', request.requesterId)} a code to ${describeOtpRequest(request, records, formatters)}`;

// It includes the changes that only the server logs, which have no operation definition.
const TITLE_BUILDERS = {
  'company.create': () => 'Created the company',
  'company.update': () => 'Changed the settings',
  'feature.set': ({ feature }) => `Changed who can use “${FEATURE_LABELS[feature]}”`,
  'user.create': ({ id }, { getName }) => `Added the user ${getName('users', id)}`,
  'user.update': describeUserUpdate,
  'user.setPassword': ({ id }, { getName }) => `Set the password of ${getName('users', id)}`,
  'user.saveSignature': () => 'Saved a new signature',
  'user.signOutDevice': ({ id }, { getName }) => `Signed out a device of ${getName('users', id)}`,
  'warehouse.save': ({ name, type }) => `Saved the ${type === 'van' ? 'van' : 'warehouse'} ${name}`,
  'journal.save': ({ name, kind }) => `Saved the ${kind} journal ${name}`,
  'otp.issue': describeDecision('Issued'),
  'otp.deny': describeDecision('Denied'),
};

const LABEL_OVERRIDES = {
  'visit.checkIn': 'Checked in',
  'visit.checkOut': 'Checked out',
  'route.publish': 'Published a route',
};

/** Returns the operation types that the activity log shows under `category`. */
export function listActivityTypes(category) {
  const { families } = ACTIVITY_CATEGORIES[category];
  const types = new Set([...OPERATION_DEFINITIONS.map(({ type }) => type), ...Object.keys(TITLE_BUILDERS)]);
  types.delete('notification.read');
  return [...types].filter((type) => !families || families.includes(type.split('.')[0]));
}

function describeEdit(title, payload, context) {
  const { id, name, displayName, ...otherFields } = payload;
  const isNameRedundant = title.endsWith(name ?? displayName) && Object.keys(otherFields).length > 0;
  return { title, details: describeChanges(isNameRedundant ? otherFields : payload, context), amount: null };
}

function describeDocument({ payload, result }, definition, { records, company, getName }) {
  const reviewItem = definition.collection === 'reviewItems' ? records.get('reviewItems', payload.id) : undefined;
  const { customerId, amount = null } = definition.describe?.(payload, records, company) ?? reviewItem ?? {};
  const warehouseIds = customerId ? [] : [payload.warehouseId, payload.toWarehouseId].filter(Boolean);
  const details = [
    customerId && getName('customers', customerId),
    payload.repId && getName('users', payload.repId),
    warehouseIds.map((id) => getName('warehouses', id)).join(' to '),
    payload.reason ?? payload.note,
  ];
  const title = [LABEL_OVERRIDES[definition.type] ?? definition.label, result.number ?? reviewItem?.number]
    .filter(Boolean)
    .join(' ');
  // `describe` only estimates a credit note's total, which depends on earlier returns.
  const postedTotal = definition.isImmutable ? records.get(definition.collection, payload.id)?.total : undefined;
  return { title, details: details.filter(Boolean), amount: postedTotal ?? amount };
}

/** Puts an `entry` of the operation log into words: `{ title, details: string[], amount }`. */
export function describeActivity(entry, { records, company, formatters }) {
  const { type, payload } = entry;
  const getName = (collection, id) => {
    const record = records.get(collection, id);
    return record?.displayName ?? record?.name ?? payload.name ?? '(deleted)';
  };
  const context = { records, company, formatters, getName };
  if (TITLE_BUILDERS[type]) return describeEdit(TITLE_BUILDERS[type](payload, context), payload, context);

  const definition = getOperationDefinition(type);
  const [family, verb] = type.split('.');
  if (verb !== 'save' || !ACTIVITY_CATEGORIES.catalogue.families.includes(family))
    return describeDocument(entry, definition, context);
  const { collection } = definition;
  return describeEdit(
    `Saved the ${COLLECTIONS[collection].label} ${getName(collection, payload.id)}`,
    payload,
    context,
  );
}
