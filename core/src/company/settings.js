import { z } from 'zod';
import { getCurrencyDecimals } from '../common/currency.js';
import { isValidTimeZone } from '../common/timeZones.js';
import { OTP_ACTION_LABELS } from '../common/labels.js';
import { mergeChanges } from '../common/mergeChanges.js';
import { RuleError } from '../common/RuleError.js';
import {
  createAmountSchema,
  createOptionalTextSchema,
  createSetSchema,
  createTextSchema,
  taxRateSchema,
} from '../common/schemas.js';
import { ADMIN_ROLES, FEATURES, ROLES } from './permissions.js';

export const OTP_ACTIONS = Object.keys(OTP_ACTION_LABELS);

export const companySettingsSchema = z.object({
  name: createTextSchema('Company name', { min: 1 }),
  address: createOptionalTextSchema('Address', { max: 500 }),
  phone: createOptionalTextSchema('Phone', { max: 50 }),
  taxId: createOptionalTextSchema('Tax ID', { max: 50 }),
  currency: z
    .string('Currency is required.')
    .trim()
    .toUpperCase()
    .refine((code) => getCurrencyDecimals(code) !== undefined, 'Use an ISO 4217 currency code, such as USD.'),
  timeZone: z
    .string('Time zone is required.')
    .trim()
    .refine(isValidTimeZone, 'Use a time zone name, such as Europe/London.'),
  taxRate: taxRateSchema,
  allowNegativeStock: z.boolean(),
  geofenceEnabled: z.boolean(),
  geofenceRadiusM: z.number('Radius must be from 1 to 100,000 metres.').min(1).max(100_000),
  otpActions: createSetSchema(z.enum(OTP_ACTIONS), { noun: 'action' }),
  returnThreshold: createAmountSchema('Return threshold', { allowZero: true }),
  newCustomerCreditLimit: createAmountSchema('Credit limit', { allowZero: true }),
  // A trailing digit would let two prefixes produce the same invoice number.
  invoicePrefix: createTextSchema('Invoice prefix', { max: 16 })
    .refine((prefix) => !/^TMP/i.test(prefix), 'TMP is kept for temporary numbers.')
    .refine((prefix) => !/\d$/.test(prefix), 'End the prefix with a letter or a sign, such as 2027-.'),
  firstInvoiceNumber: z.int('First number must be a whole number from 1 to 999,999,999.').min(1).max(999_999_999),
});

/** Returns the record of a new company with the default settings. */
export function buildCompany({ id, name, currency, timeZone }) {
  return {
    id,
    name,
    currency,
    timeZone,
    address: '',
    phone: '',
    taxId: '',
    taxRate: 0,
    taxRateHistory: [],
    allowNegativeStock: false,
    geofenceEnabled: false,
    geofenceRadiusM: 200,
    geofenceChangedAt: null,
    otpActions: OTP_ACTIONS,
    returnThreshold: 500,
    newCustomerCreditLimit: 500,
    invoicePrefix: 'INV-',
    firstInvoiceNumber: 1,
    featureRoles: Object.fromEntries(FEATURES.map((feature) => [feature, ROLES])),
    hasDocuments: false,
    hasInvoices: false,
  };
}

/** Call when saving a document that holds an amount. */
export function lockCurrency(context) {
  if (!context.company.hasDocuments) context.save('companies', { ...context.company, hasDocuments: true });
}

export function lockFirstInvoiceNumber(context) {
  if (!context.company.hasInvoices) context.save('companies', { ...context.company, hasInvoices: true });
}

export const updateCompanyOperation = {
  type: 'company.update',
  label: 'Company settings',
  schema: companySettingsSchema.partial(),
  roles: ADMIN_ROLES,
  apply(changes, context) {
    const { company, timestamp } = context;
    const updated = mergeChanges(company, changes);
    const hasChanged = (field) => updated[field] !== company[field];
    if (hasChanged('currency') && company.hasDocuments) {
      throw new RuleError('locked', 'The currency is fixed once a document exists.', { field: 'currency' });
    }
    if (hasChanged('firstInvoiceNumber') && company.hasInvoices) {
      throw new RuleError('locked', 'The first number is fixed once an invoice exists.', {
        field: 'firstInvoiceNumber',
      });
    }
    if (hasChanged('taxRate')) {
      updated.taxRateHistory = [...(company.taxRateHistory ?? []), { until: timestamp, taxRate: company.taxRate }];
    }
    if (hasChanged('geofenceEnabled') || hasChanged('geofenceRadiusM')) updated.geofenceChangedAt = timestamp;
    context.save('companies', updated);
  },
};

export const setFeatureOperation = {
  type: 'feature.set',
  label: 'Feature access',
  schema: z.object({ feature: z.enum(FEATURES), roles: createSetSchema(z.enum(ROLES), { noun: 'role' }) }),
  roles: ADMIN_ROLES,
  apply({ feature, roles }, context) {
    const { company } = context;
    context.save('companies', { ...company, featureRoles: { ...company.featureRoles, [feature]: roles } });
  },
};
