import { createDedicatedClient } from '../../config/database.js';
import { COMMIT_CHANNEL } from '../records/commits.js';

const RECONNECT_DELAY_MS = 1000;

/** Receives the commit notifications of every server that shares the database, and reconnects when cut off. */
export class CommitListener {
  isStopped = false;

  /** `onListening` runs after each connection, because commits made while disconnected are never announced. */
  constructor({ database, logger }, { onCommit, onListening }) {
    this.database = database;
    this.logger = logger;
    this.onCommit = onCommit;
    this.onListening = onListening;
  }

  async start() {
    const client = createDedicatedClient(this.database);
    this.client = client;
    client.on('error', (error) => this.scheduleReconnect(client, error));
    client.on('notification', ({ payload }) => this.onCommit(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`LISTEN ${COMMIT_CHANNEL}`);
      await this.onListening();
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  scheduleReconnect(client, error) {
    if (this.isStopped || this.client !== client) return;
    this.logger.warn({ err: error }, 'Commit listener disconnected');
    this.client = undefined;
    client.end();
    this.reconnectTimer = setTimeout(() => this.start(), RECONNECT_DELAY_MS);
  }

  async stop() {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }
}
