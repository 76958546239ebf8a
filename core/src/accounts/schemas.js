import { z } from 'zod';
import { createTextSchema } from '../common/schemas.js';
import { normalizeDigits, toLookupKey } from '../common/text.js';
import { companySettingsSchema } from '../company/settings.js';
import { userFieldsSchema } from '../company/users.js';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 256;
export const PASSWORD_CODE_LENGTH = 12;
/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const PASSWORD_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const PASSWORD_TOO_LONG = `A password can have at most ${PASSWORD_MAX_LENGTH} characters.`;

const emailSchema = createTextSchema('E-mail', { min: 1, max: 254 })
  .overwrite(toLookupKey)
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.');

const existingPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(PASSWORD_MAX_LENGTH, PASSWORD_TOO_LONG);

export const newPasswordSchema = z
  .string('Enter a password.')
  .min(PASSWORD_MIN_LENGTH, `A password needs at least ${PASSWORD_MIN_LENGTH} characters.`)
  .max(PASSWORD_MAX_LENGTH, PASSWORD_TOO_LONG);

const normalizePasswordCode = (text) =>
  normalizeDigits(text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

const passwordCodeSchema = z
  .string('Enter the code from the e-mail.')
  .overwrite(normalizePasswordCode)
  .length(PASSWORD_CODE_LENGTH, `Enter the ${PASSWORD_CODE_LENGTH} letters and digits from the e-mail.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
  deviceId: createTextSchema('Device id', { max: 100 }).nullish(),
  deviceName: createTextSchema('Device name').nullish(),
});

export const changePasswordSchema = z.object({ currentPassword: existingPasswordSchema, password: newPasswordSchema });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const setPasswordSchema = z.object({
  email: emailSchema,
  code: passwordCodeSchema,
  password: newPasswordSchema,
});

export const assignPasswordSchema = z.object({ password: newPasswordSchema });

export const newUserSchema = userFieldsSchema.extend({ email: emailSchema, password: newPasswordSchema.nullish() });

export const newCompanySchema = companySettingsSchema.pick({ name: true, currency: true, timeZone: true }).extend({
  adminEmail: emailSchema,
  adminName: userFieldsSchema.shape.displayName.default('Admin'),
  password: newPasswordSchema.optional(),
});
