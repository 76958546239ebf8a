import { authenticateAccessToken } from '../sessions/authenticate.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_UNAUTHENTICATED = 4401;
const CLOSE_TRY_AGAIN_LATER = 1013;

function parseAccessToken(message) {
  try {
    return String(JSON.parse(message).accessToken);
  } catch {
    return '';
  }
}

/** One WebSocket. It is closed as soon as its access token no longer authenticates, or a ping goes unanswered. */
export class LiveConnection {
  isAwaitingPong = false;

  /** `onAuthenticated(user)` runs once, if the socket is still open after its first message is accepted. */
  constructor(dependencies, socket, onAuthenticated) {
    this.dependencies = dependencies;
    this.socket = socket;
    const authenticationTimer = setTimeout(
      () => socket.close(CLOSE_UNAUTHENTICATED, 'unauthenticated'),
      AUTHENTICATION_TIMEOUT_MS,
    );
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);

    socket.once('message', (message) => {
      clearTimeout(authenticationTimer);
      this.accessToken = parseAccessToken(message);
      this.authenticate(onAuthenticated);
    });
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
    socket.on('error', (error) => dependencies.logger.debug({ err: error }, 'WebSocket failed'));
    socket.on('close', () => {
      clearTimeout(authenticationTimer);
      clearInterval(heartbeatTimer);
    });
  }

  async authenticate(onAuthenticated) {
    const { socket } = this;
    try {
      const { user } = await authenticateAccessToken(this.dependencies, this.accessToken);
      if (socket.readyState === socket.OPEN) await onAuthenticated?.(user);
    } catch (error) {
      if (error.status === 401) {
        socket.close(CLOSE_UNAUTHENTICATED, error.code);
        return;
      }
      this.dependencies.logger.warn({ err: error }, 'WebSocket authentication failed');
      socket.close(CLOSE_TRY_AGAIN_LATER);
    }
  }

  sendHeartbeat() {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.socket.ping();
    this.authenticate();
  }

  sendNudge(timestamp) {
    this.socket.send(JSON.stringify({ timestamp }));
  }
}
