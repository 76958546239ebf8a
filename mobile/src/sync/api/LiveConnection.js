import { parseJsonOrUndefined } from '../storage/json.js';
import { getBackoffMs } from '../time.js';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** The WebSocket on which the server announces commits. Sync works without it, only later. */
export class LiveConnection {
  socket = null;
  reconnectTimer = null;
  failureCount = 0;

  /** `onNudge(timestamp)` receives the timestamp of the company's latest commit. */
  constructor({ http, session, onNudge, onTokenRefused }) {
    Object.assign(this, { http, session, onNudge, onTokenRefused });
  }

  /** Connects unless connected, and reconnects until `close` is called. */
  open() {
    if (!this.socket && !this.reconnectTimer) this.connect();
  }

  connect() {
    this.reconnectTimer = null;
    const socket = this.http.createWebSocket(`${this.session.serverUrl.replace(/^http/, 'ws')}/sync/live`);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: this.session.tokens.accessToken }));
    socket.onmessage = ({ data }) => {
      this.failureCount = 0;
      const timestamp = parseJsonOrUndefined(data)?.timestamp;
      if (timestamp) this.onNudge(timestamp);
    };
    socket.onerror = () => this.scheduleReconnect(socket);
    socket.onclose = ({ code }) => {
      if (code === TOKEN_REFUSED_CLOSE_CODE) this.onTokenRefused();
      this.scheduleReconnect(socket);
    };
  }

  close() {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = null;
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }

  scheduleReconnect(failedSocket) {
    if (this.socket !== failedSocket) return;
    this.close();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), getBackoffMs(this.failureCount));
  }
}
