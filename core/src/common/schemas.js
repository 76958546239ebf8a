import { z } from 'zod';
import { hasMaxDecimals } from './decimal.js';
import { LIMITS, MAX_CURRENCY_DECIMALS, PRICE_DECIMALS, QUANTITY_DECIMALS } from './limits.js';
import { RuleError } from './RuleError.js';

// Control characters other than tab and line breaks, and unpaired surrogates. PostgreSQL cannot store some of them.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;
// Embedding and override marks would reorder the text printed after a name, such as its amount.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;

const formatLimit = (limit) => limit.toLocaleString('en-US');

export const idSchema = z.guid('An id must be a UUID.').toLowerCase();

export const dateSchema = z.iso
  .date('Use a date in the form YYYY-MM-DD.')
  .refine((date) => date >= '1900' && date < '2200', 'Use a date between 1900 and 2199.');

const INVALID_TIME = 'Use an ISO 8601 time with its zone, such as 2027-01-31T09:30:00Z.';

// ISO 8601 also allows a time without seconds, and the offsets +0400 and +04.
const toRfc3339 = (time) =>
  time
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)?$/, (_offset, hours, minutes = '00') => `${hours}:${minutes}`);

export const timeSchema = z
  .string(INVALID_TIME)
  .overwrite(toRfc3339)
  .pipe(z.iso.datetime({ offset: true, error: INVALID_TIME }))
  .refine((time) => time >= '1900' && time < '9000', 'That time is out of range.')
  .transform((time) => new Date(time).toISOString());

/** Builds a schema for trimmed text. `label` starts each message, for example "Name". */
export function createTextSchema(label, { min = 0, max = 200 } = {}) {
  return z
    .string(min > 0 ? `${label} is required.` : `${label} must be text.`)
    .overwrite((text) => text.replace(DIRECTION_OVERRIDES, '').trim())
    .min(min, min === 1 ? `${label} is required.` : `${label} needs at least ${min} characters.`)
    .max(max, `${label} can have at most ${formatLimit(max)} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTERS.test(text), `${label} contains a character that cannot be stored.`);
}

/** Like `createTextSchema`, but null clears the text and undefined leaves it out. */
export function createOptionalTextSchema(label, options) {
  return createTextSchema(label, options)
    .nullable()
    .transform((text) => text ?? '')
    .optional();
}

function createDecimalSchema(label, { decimals, allowZero = false }) {
  const numberSchema = z.number({
    error: ({ input }) =>
      input === null || input === undefined ? `${label} is required.` : `${label} must be a number.`,
  });
  const signedSchema = allowZero
    ? numberSchema.min(0, `${label} cannot be negative.`)
    : numberSchema.gt(0, `${label} must be more than 0.`);
  return signedSchema.refine(
    (value) => hasMaxDecimals(value, decimals),
    `${label} can have at most ${decimals} decimals.`,
  );
}

export function createAmountSchema(label, { decimals = MAX_CURRENCY_DECIMALS, allowZero } = {}) {
  const message = `${label} must be below ${formatLimit(LIMITS.amount)}.`;
  return createDecimalSchema(label, { decimals, allowZero }).lt(LIMITS.amount, message);
}

export function createQuantitySchema(label, { allowZero } = {}) {
  const message = `${label} can be at most ${formatLimit(LIMITS.quantity)}.`;
  return createDecimalSchema(label, { decimals: QUANTITY_DECIMALS, allowZero }).max(LIMITS.quantity, message);
}

/** Builds an array schema that checks the length first, so an oversized list is refused without being parsed. */
export function createListSchema(itemSchema, { noun, min = 0, max = LIMITS.documentLines }) {
  return z
    .custom(Array.isArray, `Expected a list of ${noun}s.`)
    .refine((items) => items.length >= min, `Add at least ${min === 1 ? 'one' : min} ${noun}.`)
    .refine((items) => items.length <= max, `At most ${formatLimit(max)} ${noun}s are allowed.`)
    .pipe(z.array(itemSchema));
}

/** Like `createListSchema` for strings, dropping repeated values. */
export function createSetSchema(itemSchema, options) {
  return createListSchema(itemSchema, options).transform((items) => [...new Set(items)]);
}

export function hasUniqueValues(items, getValue) {
  return new Set(items.map(getValue)).size === items.length;
}

export const quantitySchema = createQuantitySchema('Quantity');
export const priceSchema = createAmountSchema('Price', { decimals: PRICE_DECIMALS, allowZero: true });
export const taxRateSchema = createDecimalSchema('Tax rate', { decimals: 6, allowZero: true }).max(
  1,
  'Tax rate can be at most 100%.',
);
export const reasonSchema = createTextSchema('Reason', { min: 5, max: 500 });
export const tmpNumberSchema = createTextSchema('Temporary number', { min: 1, max: 80 }).nullish();

export const latitudeSchema = z.number('Latitude must be a number from -90 to 90.').min(-90).max(90);
export const longitudeSchema = z.number('Longitude must be a number from -180 to 180.').min(-180).max(180);
export const positionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0).nullish(),
});

/** Parses `input`, or throws a RuleError with code "invalid" that names the first invalid field. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const [{ message, path }] = error.issues;
  const field = path.join('.');
  throw new RuleError('invalid', field ? `${message} (${field})` : message, { field, reason: message });
}
