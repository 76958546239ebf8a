import { setTimeout } from 'node:timers/promises';
import { connectDatabase, systemClock } from '@roadtill/server';
import { CompanyFixture, createEmptyDatabase, TEST_TOKEN_SECRET } from '@roadtill/server/test';
import { startSmtpServer } from '../../server/test/smtpServer.js';
import { ServerProcess } from './ServerProcess.js';

const SERVER_CONNECTIONS_SQL =
  "pg_stat_activity WHERE datname = current_database() AND application_name LIKE 'server-_'";
const POLL_INTERVAL_MS = 20;

/** Two production servers that start together on one empty database, and their mail server. */
export class Cluster {
  async start() {
    this.emptyDatabase = await createEmptyDatabase();
    this.smtpServer = await startSmtpServer();
    this.database = await connectDatabase(this.emptyDatabase.url);
    const settings = { databaseUrl: this.emptyDatabase.url, smtpUrl: this.smtpServer.url };
    this.servers = ['server-a', 'server-b'].map((name) => new ServerProcess(name, settings));
    await Promise.all(this.servers.map((server) => server.start()));
  }

  async stop() {
    await Promise.all([...this.servers.map((server) => server.kill()), this.stopSmtpServer(), this.database.close()]);
    await this.emptyDatabase.drop();
  }

  async stopSmtpServer() {
    await this.smtpServer?.stop();
    this.smtpServer = undefined;
  }

  createCompany() {
    const { database } = this;
    const dependencies = { database, clock: systemClock, config: { tokenSecret: TEST_TOKEN_SECRET } };
    return CompanyFixture.create({ url: this.servers[0].url, database, dependencies, clock: systemClock });
  }

  /** Calls `action(server)` while that server has written the rows of a push and has not committed them. */
  interruptPush(action) {
    return this.database.transaction(async (transaction) => {
      // The last statement of every write inserts into this table.
      await this.database.query('LOCK TABLE commits IN EXCLUSIVE MODE', { transaction });
      for (;;) {
        const sql = `SELECT application_name AS name FROM ${SERVER_CONNECTIONS_SQL} AND wait_event = 'relation'`;
        const [[blocked]] = await this.database.query(sql);
        if (blocked) return action(this.servers.find(({ name }) => name === blocked.name));
        await setTimeout(POLL_INTERVAL_MS);
      }
    });
  }

  /** Ends the servers' connections to this database. */
  async cutConnections() {
    await this.database.query(`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS_SQL}`);
  }

  countResponses(status) {
    return this.servers.flatMap(({ logEntries }) => logEntries).filter((entry) => entry.status === status).length;
  }
}
