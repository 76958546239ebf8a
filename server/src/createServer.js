import { once } from 'node:events';
import http from 'node:http';
import { isIPv6 } from 'node:net';
import { systemClock } from './config/clock.js';
import { createLogger } from './config/logger.js';
import { createApp } from './createApp.js';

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
  const dependencies = { database, mailer, pdf, clock, logger, config: { ...config } };
  const app = createApp(dependencies, fallbackHandler);
  const httpServer = http.createServer(app);
  if (fallbackUpgradeHandler) httpServer.on('upgrade', fallbackUpgradeHandler);

  async function listen(port, host = '127.0.0.1') {
    await once(httpServer.listen(port, host), 'listening');
    const url = `http://${isIPv6(host) ? `[${host}]` : host}:${httpServer.address().port}`;
    dependencies.config.publicUrl ??= url;
    return url;
  }

  async function close() {
    await once(httpServer.close(), 'close');
  }

  return { app, dependencies, listen, close };
}
