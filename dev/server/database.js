import { connectDatabase, parseDatabaseUrl } from '@roadtill/server';
import { DEMO_USERS } from '../demo/users.js';

const LOCAL_DATABASE_NAME = 'roadtill_dev';
const LOCAL_DATABASE_URL = `postgresql:///${LOCAL_DATABASE_NAME}`;
const MAINTENANCE_DATABASE_URL = 'postgresql:///postgres';

// PostgreSQL's error codes.
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

async function connectLocalDatabase() {
  try {
    return await connectDatabase(LOCAL_DATABASE_URL);
  } catch (error) {
    if (error.parent?.code !== UNKNOWN_DATABASE) throw error;
  }
  const maintenanceDatabase = await connectDatabase(MAINTENANCE_DATABASE_URL);
  try {
    await maintenanceDatabase.query(`CREATE DATABASE ${LOCAL_DATABASE_NAME} TEMPLATE template0 ENCODING 'UTF8'`);
  } finally {
    await maintenanceDatabase.close();
  }
  return connectDatabase(LOCAL_DATABASE_URL);
}

function getAdvice(errorCode, { user, database }) {
  const adviceByCode = {
    [INVALID_AUTHORIZATION]: `Give yourself a PostgreSQL role: sudo -u postgres createuser --createdb ${user}`,
    [INVALID_PASSWORD]: `Check the password of the role ${user}.`,
    [UNKNOWN_DATABASE]: `Create the database: createdb ${database}`,
    [INSUFFICIENT_PRIVILEGE]: `Create the database: sudo -u postgres createdb --owner ${user} ${database}`,
  };
  return (
    adviceByCode[errorCode] ??
    'Check that PostgreSQL is running: "sudo service postgresql start" on Linux, "brew services start postgresql" on macOS.'
  );
}

/** Connects to `databaseUrl`, or else to a local database that it creates. A rejection's message says what to do. */
export async function openDevDatabase(databaseUrl) {
  const options = parseDatabaseUrl(databaseUrl || LOCAL_DATABASE_URL);
  try {
    return await (databaseUrl ? connectDatabase(databaseUrl) : connectLocalDatabase());
  } catch (cause) {
    const lines = [
      `Cannot open the database ${options.database} at ${options.host}, port ${options.port}: ${cause.message || cause.parent?.code}`,
      getAdvice(cause.parent?.code, options),
      'Or name another database: DATABASE_URL=postgresql://user:password@localhost:5432/name npm run dev',
    ];
    throw new Error(lines.join('\n'), { cause });
  }
}

/** Rejects if `database` holds a company other than the demo, whose logins are public. */
export async function assertNoOtherCompany(database) {
  if (!(await database.getQueryInterface().tableExists('companies'))) return;
  const { Company, User } = database.models;
  const demoCompanyCount = await User.count({ where: { email: DEMO_USERS.admin.email } });
  if ((await Company.count()) === demoCompanyCount) return;
  throw new Error(
    'The database named in .env holds a real company, so the demo company and its test logins were not added.\n' +
      'To use a separate local database, run: DATABASE_URL= npm run dev',
  );
}
