import { z } from 'zod';
import { mergeChanges } from '../common/mergeChanges.js';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import {
  createAmountSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  parseInput,
} from '../common/schemas.js';
import { toLookupKey } from '../common/text.js';
import { isManager, ROLES } from '../company/permissions.js';
import { defineIndex } from '../engine/indexes.js';
import { openReviewItem } from '../review/reviewItems.js';

export const CUSTOMERS_BY_CODE_KEY = defineIndex({ collection: 'customers', fields: ['codeKey'] });

export const customerFieldsSchema = z.object({
  code: createTextSchema('Code', { min: 1, max: 64 }),
  name: createTextSchema('Name', { min: 1 }),
  phone: createOptionalTextSchema('Phone', { max: 50 }),
  address: createOptionalTextSchema('Address', { max: 500 }),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  creditLimit: createAmountSchema('Credit limit', { allowZero: true }).nullish(),
  termsDays: createOptionalSchema(
    z.int('Payment terms must be a whole number of days from 0 to 3,650.').min(0).max(3650),
    0,
  ),
});

/** Returns the fields of an existing customer that `user` may not change. */
export function getLockedCustomerFields(company, user) {
  if (isManager(user)) return [];
  return company.geofenceEnabled ? ['creditLimit', 'termsDays', 'lat', 'lng'] : ['creditLimit', 'termsDays'];
}

function reviewNewCustomer(context, customer) {
  const { newCustomerCreditLimit } = context.company;
  const { formatMoney } = context.formatters;
  if (customer.creditLimit === null || customer.creditLimit > newCustomerCreditLimit) {
    const message = `A new customer’s credit limit can be at most ${formatMoney(newCustomerCreditLimit)}. A Manager can raise it.`;
    context.refuseUnlessOverridden('forbidden', message, { field: 'creditLimit' });
  }
  openReviewItem(context, `New customer · ${customer.name}`, {
    kind: 'newCustomer',
    documentCollection: 'customers',
    documentId: customer.id,
    customerId: customer.id,
    number: customer.code,
    message: `Added in the field with a credit limit of ${formatMoney(customer.creditLimit)}.`,
  });
}

function createCustomer(context, fields) {
  parseInput(customerFieldsSchema, fields);
  const isByManager = isManager(context.actor);
  const defaults = {
    phone: '',
    address: '',
    lat: null,
    lng: null,
    creditLimit: isByManager ? null : context.company.newCustomerCreditLimit,
    termsDays: 0,
    balance: 0,
    credit: 0,
    uninvoicedTotal: 0,
    creditLimitChangedAt: null,
    pinChangedAt: null,
    debtIncreases: [],
    createdAt: context.occurredAt,
  };
  const customer = mergeChanges(defaults, fields);
  if (!isByManager) reviewNewCustomer(context, customer);
  return customer;
}

function updateCustomer(context, existing, changes) {
  const customer = mergeChanges(existing, changes);
  const hasChanged = (field) => customer[field] !== existing[field];
  const lockedField = getLockedCustomerFields(context.company, context.actor).find(hasChanged);
  if (lockedField) {
    const subject = ['lat', 'lng'].includes(lockedField) ? 'pin while the geofence is on' : 'credit limit and terms';
    context.refuseUnlessOverridden('forbidden', `Only a Manager can change the ${subject}.`, { field: lockedField });
  }
  if (hasChanged('creditLimit')) customer.creditLimitChangedAt = context.timestamp;
  if (hasChanged('lat') || hasChanged('lng')) customer.pinChangedAt = context.timestamp;
  return customer;
}

export const saveCustomerOperation = {
  type: 'customer.save',
  label: 'Customer',
  collection: 'customers',
  schema: customerFieldsSchema.partial().extend({ id: idSchema }),
  roles: ROLES,
  feature: 'customerEdit',
  describe: ({ id }) => ({ customerId: id }),
  prefetch: ({ code }, records) => code && records.find(CUSTOMERS_BY_CODE_KEY, toLookupKey(code)),
  apply(changes, context) {
    const existing = context.records.get('customers', changes.id);
    const customer = existing ? updateCustomer(context, existing, changes) : createCustomer(context, changes);
    if ((customer.lat === null) !== (customer.lng === null)) {
      throw new RuleError('invalid', 'A pin needs both a latitude and a longitude.', { field: 'lat' });
    }
    customer.codeKey = toLookupKey(customer.code);
    const [other] =
      customer.codeKey === existing?.codeKey ? [] : context.records.find(CUSTOMERS_BY_CODE_KEY, customer.codeKey);
    if (other) {
      // Overridable so that queue replay keeps showing a refused customer, and the sales made to it.
      const message = `The code ${other.code} already belongs to ${other.name}.`;
      context.refuseUnlessOverridden('code_taken', message, { field: 'code' });
    }
    context.save('customers', customer);
  },
};
