import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Umzug } from 'umzug';
import { selectRows } from '../services/database/queries.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

// Umzug's SequelizeStorage cannot join a transaction, so a crash could leave a migration applied but unlogged.
function createStorage(database, transaction) {
  return {
    async executed() {
      const rows = await selectRows(database, 'SELECT name FROM migrations', {}, transaction);
      return rows.map(({ name }) => name);
    },
    logMigration: ({ name }) =>
      database.query('INSERT INTO migrations (name) VALUES ($name)', { bind: { name }, transaction }),
    unlogMigration: ({ name }) =>
      database.query('DELETE FROM migrations WHERE name = $name', { bind: { name }, transaction }),
  };
}

async function applyNextMigration(database, directory, transaction) {
  const execute = (sql) => database.query(sql, { transaction });
  await execute("SELECT pg_advisory_xact_lock(hashtext('roadtill.migrations'))");
  await execute(
    'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY, applied_at timestamptz NOT NULL DEFAULT now())',
  );
  const umzug = new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: directory }],
      resolve: ({ name, path }) => ({ name, up: async () => execute(await readFile(path, 'utf8')) }),
    },
    storage: createStorage(database, transaction),
  });
  const [migration] = await umzug.up({ step: 1 });
  return migration?.name;
}

/** Applies each pending migration in its own transaction and returns their names. Servers may call it concurrently. */
export async function migrateDatabase(database, directory = MIGRATIONS_DIRECTORY) {
  const appliedNames = [];
  for (;;) {
    const name = await database.transaction((transaction) => applyNextMigration(database, directory, transaction));
    if (!name) return appliedNames;
    appliedNames.push(name);
  }
}
