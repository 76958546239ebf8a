import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectDatabase, parseDatabaseUrl } from '../src/config/database.js';
import { migrateDatabase } from '../src/migrations/index.js';

const MAINTENANCE_URL = process.env.DATABASE_URL || 'postgresql:///postgres';

/** Runs `sql` outside the throw-away databases. */
export async function executeMaintenanceSql(sql) {
  const client = new pg.Client(parseDatabaseUrl(MAINTENANCE_URL));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error('Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to a user with CREATEDB.', { cause });
  }
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates a database without tables, on the server of DATABASE_URL or else the local one. */
export async function createEmptyDatabase() {
  const name = `roadtill_test_${randomBytes(8).toString('hex')}`;
  await executeMaintenanceSql(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    name,
    url: MAINTENANCE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: () => executeMaintenanceSql(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Creates, connects and migrates a throw-away database. */
export async function createTestDatabase() {
  const emptyDatabase = await createEmptyDatabase();
  const database = await connectDatabase(emptyDatabase.url);
  await migrateDatabase(database);
  async function drop() {
    await database.close();
    await emptyDatabase.drop();
  }
  return { url: emptyDatabase.url, database, drop };
}
