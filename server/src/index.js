import { ConnectionError } from 'sequelize';
import { connectDatabase } from './config/database.js';
import { createLogger } from './config/logger.js';
import { ConfigError, loadServerConfig } from './config/settings.js';
import { createServer } from './createServer.js';
import { migrateDatabase } from './migrations/index.js';
import { createSmtpMailer } from './services/mail/createSmtpMailer.js';
import { PdfService } from './services/pdf/PdfService.js';

function describeStartupError(error) {
  if (error instanceof ConfigError) return error.message;
  if (error instanceof ConnectionError) {
    return `Cannot connect to the database in DATABASE_URL: ${error.message || error.parent.code}`;
  }
  if (error.syscall === 'listen') return `Cannot listen on this HOST and PORT: ${error.message}`;
  return `${error.message}\n${error.stack}`;
}

function waitForStopSignal() {
  // The listeners stay, because npm forwards a second SIGINT after the terminal's.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer() {
  const config = loadServerConfig();
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config.databaseUrl);
  const pdf = new PdfService({ chromiumPath: config.chromiumPath });
  try {
    for (const migration of await migrateDatabase(database)) logger.info({ migration }, 'Migration applied');
    const server = createServer({ database, mailer: createSmtpMailer(config), pdf, config, logger });
    const url = await server.listen(config.port, config.host);
    const stopSignal = waitForStopSignal();
    logger.info({ url }, 'Server listening');
    logger.info({ signal: await stopSignal }, 'Server stopping');
    await server.close();
  } finally {
    await Promise.all([pdf.close(), database.close()]);
  }
}

try {
  await runServer();
} catch (error) {
  console.error(describeStartupError(error));
  process.exitCode = 1;
}
