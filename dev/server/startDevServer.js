import { randomBytes } from 'node:crypto';
import { createLogger, createServer, PdfService } from '@roadtill/server';
import express from 'express';
import { MAILBOX_PATH } from '../browser/constants.js';
import { Mailbox } from './Mailbox.js';

/**
 * Starts the real server with a mailbox in place of SMTP. `npm run dev` and the browser journeys both use it.
 * `appHandler` serves the app, and `appHandler.upgrade`, if set, takes the bundler's WebSockets.
 */
export async function startDevServer({ database, appHandler, clock, port = 0, host = '127.0.0.1', config }) {
  const mailbox = new Mailbox();
  const pdf = new PdfService({ chromiumPath: process.env.CHROMIUM_PATH });
  const fallbackHandler = express
    .Router()
    .get('/', (_request, response) => response.redirect('/portal/'))
    .get(MAILBOX_PATH, (_request, response) => response.json(mailbox.messages))
    .use(appHandler);

  const server = createServer({
    database,
    mailer: mailbox,
    pdf,
    clock,
    config: { tokenSecret: randomBytes(32).toString('hex'), ...config },
    logger: createLogger('error'),
    fallbackHandler,
    fallbackUpgradeHandler: appHandler.upgrade,
  });
  const url = await server.listen(port, host);
  // Mail links need the address, and with port 0 it is known only now.
  server.dependencies.config.publicUrl ??= url;

  async function close() {
    await server.close();
    await pdf.close();
  }

  return { url, mailbox, dependencies: server.dependencies, close };
}
