import { once } from 'node:events';
import http from 'node:http';
import { isIPv6 } from 'node:net';
import { systemClock } from './config/clock.js';
import { createLogger } from './config/logger.js';
import { createApp } from './createApp.js';
import { LiveHub } from './services/live/LiveHub.js';

// Longer than the usual 60 s of a load balancer, which would otherwise reuse a socket that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function drainHttpServer(httpServer) {
  // close() alone leaves a keep-alive connection open after its current request ends.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

/**
 * Assembles the server from its dependencies. The caller owns `database`, `mailer` and `pdf`, and closes them.
 *
 * `fallbackHandler` is a middleware that replaces the built portal for requests outside the API, and
 * `fallbackUpgradeHandler(request, socket, head)` receives WebSocket upgrades outside the API.
 */
export function createServer({
  database,
  mailer,
  pdf,
  config,
  clock = systemClock,
  logger = createLogger(),
  fallbackHandler,
  fallbackUpgradeHandler,
}) {
  const dependencies = { database, mailer, pdf, clock, logger, config };
  const app = createApp(dependencies, fallbackHandler);
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const liveHub = new LiveHub(dependencies);
  const fallbackSockets = new Set();

  httpServer.on('upgrade', (request, socket, head) => {
    if (!fallbackUpgradeHandler || liveHub.shouldHandle(request)) {
      liveHub.handleUpgrade(request, socket, head);
      return;
    }
    fallbackSockets.add(socket);
    socket.on('close', () => fallbackSockets.delete(socket));
    fallbackUpgradeHandler(request, socket, head);
  });

  /** Starts serving and returns the URL. */
  async function listen(port, host = '127.0.0.1') {
    await once(httpServer.listen(port, host), 'listening');
    const url = `http://${isIPv6(host) ? `[${host}]` : host}:${httpServer.address().port}`;
    await liveHub.start();
    return url;
  }

  /** Stops accepting connections and resolves when the requests in progress have been answered. */
  async function close() {
    for (const socket of fallbackSockets) socket.destroy();
    await Promise.all([liveHub.stop(), drainHttpServer(httpServer)]);
  }

  return { app, dependencies, listen, close };
}
