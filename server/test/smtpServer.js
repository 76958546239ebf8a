import { once } from 'node:events';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback. `messages` collects mailparser's results with the envelope's `recipients`. */
export async function startSmtpServer(options) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, callback) {
      messages.push({ ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
      callback();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address();
  return { url: `smtp://127.0.0.1:${port}`, messages, stop: promisify(smtpServer.close.bind(smtpServer)) };
}
