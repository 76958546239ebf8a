import dotenv from 'dotenv';
import { parse as parseConnectionString } from 'pg-connection-string';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const DATABASE_URL_HINT =
  'Set it to the address of a PostgreSQL database, such as postgresql://user:password@host/roadtill.';
const TOKEN_SECRET_HINT = `Set it to ${MIN_SECRET_LENGTH} or more random characters, such as the output of "openssl rand -hex 32".`;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

/** A missing or invalid setting. Commands print `message` without a stack trace. */
export class ConfigError extends Error {
  name = 'ConfigError';
}

function isParsableDatabaseUrl(url) {
  try {
    parseConnectionString(url);
    return true;
  } catch (error) {
    if (error.code === 'ERR_INVALID_URL' || error instanceof URIError) return false;
    throw error;
  }
}

const databaseSchema = z.object({
  DATABASE_URL: z
    .string(`DATABASE_URL is missing. ${DATABASE_URL_HINT}`)
    .regex(/^postgres(ql)?:\/\//, `DATABASE_URL is not a PostgreSQL URL. ${DATABASE_URL_HINT}`)
    .refine(
      isParsableDatabaseUrl,
      'DATABASE_URL cannot be read. In its password, percent-encode signs such as / # ? and %.',
    ),
});

const serverSchema = databaseSchema.extend({
  TOKEN_SECRET: z
    .string(`TOKEN_SECRET is missing. ${TOKEN_SECRET_HINT}`)
    .min(MIN_SECRET_LENGTH, `TOKEN_SECRET is too short. ${TOKEN_SECRET_HINT}`),
  PORT: z.coerce.number('PORT must be a whole number from 0 to 65535.').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'PUBLIC_URL must start with https:// or http://.' }).optional(),
  TRUST_PROXY: z.coerce
    .number('TRUST_PROXY must be the number of proxies in front of the server.')
    .int()
    .min(0)
    .default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'SMTP_URL must start with smtp:// or smtps://.' }).optional(),
  MAIL_FROM: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
  GOOGLE_MAPS_WEB_KEY: z
    .string()
    .regex(/^[\w-]+$/, 'GOOGLE_MAPS_WEB_KEY can hold only letters, digits, - and _.')
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`).default('info'),
});

function loadEnvironment() {
  dotenv.config({ quiet: true });
  return process.env;
}

function parseSettings(schema, environment) {
  // "NAME=" in a .env file means that the setting is unset.
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { success, data, error } = schema.safeParse(Object.fromEntries(entries));
  if (!success) throw new ConfigError(error.issues.map(({ message }) => message).join('\n'));
  return data;
}

export function loadDatabaseUrl(environment = loadEnvironment()) {
  return parseSettings(databaseSchema, environment).DATABASE_URL;
}

export function loadServerConfig(environment = loadEnvironment()) {
  const settings = parseSettings(serverSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    tokenSecret: settings.TOKEN_SECRET,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: settings.TRUST_PROXY,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    chromiumPath: settings.CHROMIUM_PATH,
    googleMapsWebKey: settings.GOOGLE_MAPS_WEB_KEY,
    logLevel: settings.LOG_LEVEL,
  };
}
