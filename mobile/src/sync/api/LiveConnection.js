import { parseJsonOrUndefined } from '../storage/json.js';
import { getBackoffMs } from '../time.js';

/** The WebSocket on which the server announces commits. Sync works without it, only later. */
export class LiveConnection {
  socket = null;
  failureCount = 0;

  /** `onNudge(timestamp)` receives the timestamp of the company's latest commit. */
  constructor({ http, session, onNudge }) {
    this.http = http;
    this.session = session;
    this.onNudge = onNudge;
  }

  /** Connects unless connected, and reconnects until `close` is called. */
  open() {
    if (this.socket) return;
    clearTimeout(this.reconnectTimer);
    const socket = this.http.createWebSocket(`${this.session.serverUrl.replace(/^http/, 'ws')}/sync/live`);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: this.session.tokens.accessToken }));
    socket.onmessage = ({ data }) => {
      this.failureCount = 0;
      const timestamp = parseJsonOrUndefined(data)?.timestamp;
      if (timestamp) this.onNudge(timestamp);
    };
    socket.onerror = () => this.scheduleReconnect(socket);
    socket.onclose = () => this.scheduleReconnect(socket);
  }

  close() {
    clearTimeout(this.reconnectTimer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }

  scheduleReconnect(failedSocket) {
    if (this.socket !== failedSocket) return;
    this.close();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.open(), getBackoffMs(this.failureCount));
  }
}
