import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import promptPassword from '@inquirer/password';
import { newCompanySchema, newPasswordSchema, parseInput } from '@roadtill/core';
import { systemClock } from '../config/clock.js';
import { connectDatabase } from '../config/database.js';
import { loadDatabaseUrl } from '../config/settings.js';
import { migrateDatabase } from '../migrations/index.js';
import { createCompany } from '../services/accounts/createCompany.js';

const USAGE =
  'Usage: npm run create-company -- --name N --currency USD --time-zone UTC --admin-email E [--admin-name N]';
const REQUIRED_OPTIONS = ['name', 'currency', 'time-zone', 'admin-email'];

function parseOptions() {
  const options = Object.fromEntries([...REQUIRED_OPTIONS, 'admin-name'].map((name) => [name, { type: 'string' }]));
  const { values } = parseArgs({ options });
  const missingOption = REQUIRED_OPTIONS.find((name) => !values[name]);
  if (missingOption) throw new Error(`--${missingOption} is missing.\n${USAGE}`);
  return parseInput(newCompanySchema, {
    name: values.name,
    currency: values.currency,
    timeZone: values['time-zone'],
    adminEmail: values['admin-email'],
    adminName: values['admin-name'],
  });
}

async function readFirstLine(input) {
  const { value = '' } = await createInterface({ input })[Symbol.asyncIterator]().next();
  input.destroy();
  return value;
}

async function readPassword() {
  if (!process.stdin.isTTY) return readFirstLine(process.stdin);
  const password = await promptPassword({
    message: 'Admin’s password:',
    validate: (text) => newPasswordSchema.safeParse(text).error?.issues[0].message ?? true,
  });
  return promptPassword({ message: 'Repeat it:', validate: (text) => text === password || 'The passwords differ.' });
}

async function runCommand() {
  const options = parseOptions();
  const database = await connectDatabase(loadDatabaseUrl());
  try {
    const password = await readPassword();
    await migrateDatabase(database);
    const { company, user } = await createCompany({ database, clock: systemClock }, { ...options, password });
    console.log(`Created ${company.name}. Sign in as ${user.email}.`);
  } finally {
    await database.close();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(`No company was created. ${error.details?.reason ?? error.message}`);
  process.exitCode = 1;
}
