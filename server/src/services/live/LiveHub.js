import { WebSocketServer } from 'ws';
import { selectLastCommitAt } from '../records/commits.js';
import { CommitListener } from './CommitListener.js';
import { LiveConnection } from './LiveConnection.js';

const COALESCE_DELAY_MS = 100;
const MAX_MESSAGE_BYTES = 4096;

/** Tells each company's connected devices when there is something to pull. No records travel through it. */
export class LiveHub {
  webSocketServer = new WebSocketServer({ noServer: true, path: '/sync/live', maxPayload: MAX_MESSAGE_BYTES });
  /** `{ connections, timestamp, nudgeTimer }` by company id. */
  channels = new Map();

  constructor(dependencies) {
    this.dependencies = dependencies;
    this.listener = new CommitListener(dependencies, {
      onCommit: (commit) => this.announceCommit(commit),
      onListening: () => this.announceLastCommits(),
    });
  }

  start() {
    return this.listener.start();
  }

  async stop() {
    this.webSocketServer.close();
    for (const socket of this.webSocketServer.clients) socket.terminate();
    await this.listener.stop();
  }

  shouldHandle(request) {
    return this.webSocketServer.shouldHandle(request);
  }

  handleUpgrade(request, tcpSocket, head) {
    this.webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
      const connection = new LiveConnection(this.dependencies, socket, (user) =>
        this.subscribe(connection, user.companyId),
      );
    });
  }

  async subscribe(connection, companyId) {
    if (!this.channels.has(companyId)) this.channels.set(companyId, { connections: new Set(), timestamp: '' });
    const channel = this.channels.get(companyId);
    channel.connections.add(connection);
    connection.socket.on('close', () => {
      channel.connections.delete(connection);
      if (channel.connections.size > 0) return;
      clearTimeout(channel.nudgeTimer);
      this.channels.delete(companyId);
    });
    // Reading after subscribing leaves no gap in which a commit could be missed.
    connection.sendNudge(await selectLastCommitAt(this.dependencies.database, companyId));
  }

  announceCommit({ companyId, timestamp, hasUserChanges }) {
    const channel = this.channels.get(companyId);
    if (!channel) return;
    if (hasUserChanges) {
      for (const connection of channel.connections) connection.authenticate();
    }
    if (timestamp > channel.timestamp) channel.timestamp = timestamp;
    channel.nudgeTimer ??= setTimeout(() => {
      channel.nudgeTimer = undefined;
      for (const connection of channel.connections) connection.sendNudge(channel.timestamp);
    }, COALESCE_DELAY_MS);
  }

  async announceLastCommits() {
    for (const companyId of this.channels.keys()) {
      const timestamp = await selectLastCommitAt(this.dependencies.database, companyId);
      this.announceCommit({ companyId, timestamp, hasUserChanges: true });
    }
  }
}
