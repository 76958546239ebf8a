import { readFile } from 'node:fs/promises';
import { createEmptyDatabase } from '@roadtill/server/test';
import { execa } from 'execa';

const manual = await readFile(new URL('../../docs/server.md', import.meta.url), 'utf8');

/** Runs the block of commands in docs/server.md that starts with `program`. */
function runDocumentedCommands(program, databaseUrl, directory) {
  const [, commands] = manual.match(new RegExp(`\`\`\`sh\\s+(${program} [^\`]+)`));
  return execa('sh', ['-ec', commands], { cwd: directory, env: { DATABASE_URL: databaseUrl } });
}

/** Writes roadtill.dump into `directory`. */
export async function createBackup(databaseUrl, directory) {
  await runDocumentedCommands('pg_dump', databaseUrl, directory);
}

/** Restores the roadtill.dump in `directory` into a throw-away database. Returns its `{ url, drop }`. */
export async function restoreBackup(directory) {
  const database = await createEmptyDatabase();
  try {
    await runDocumentedCommands('pg_restore', database.url, directory);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
