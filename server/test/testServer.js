import { connectDatabase } from '../src/config/database.js';
import { createLogger } from '../src/config/logger.js';
import { createServer } from '../src/createServer.js';
import { ApiClient } from './ApiClient.js';
import { TestClock } from './TestClock.js';
import { createTestDatabase } from './testDatabase.js';

export const TEST_TOKEN_SECRET = 'a-token-secret-that-only-tests-use';

async function openDatabase(url) {
  if (!url) return createTestDatabase();
  const database = await connectDatabase(url);
  return { url, database, drop: () => database.close() };
}

/**
 * Starts the real server on a free loopback port. It gets a throw-away database, unless `databaseUrl` names another
 * server's. The other options replace those of `createServer`.
 */
export async function startTestServer({ databaseUrl, clock = new TestClock(), config, ...options } = {}) {
  const testDatabase = await openDatabase(databaseUrl);
  const { database } = testDatabase;
  const sentMails = [];
  const logEntries = [];
  const server = createServer({
    database,
    clock,
    mailer: { send: async (mail) => void sentMails.push(mail) },
    logger: createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) }),
    config: { tokenSecret: TEST_TOKEN_SECRET, ...config },
    ...options,
  });
  const url = await server.listen(0);
  return {
    url,
    databaseUrl: testDatabase.url,
    database,
    dependencies: server.dependencies,
    clock,
    sentMails,
    logEntries,
    api: new ApiClient(url),
    async stop() {
      await server.close();
      await testDatabase.drop();
    },
  };
}
