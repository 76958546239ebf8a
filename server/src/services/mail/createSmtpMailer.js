import nodemailer from 'nodemailer';

// A Manager waits for the result of mailing a code, so nodemailer's defaults of 30 seconds to 10 minutes are too long.
const TIMEOUT_MS = 5000;
const DEFAULT_SENDER = 'Roadtill <roadtill@localhost>';

/** Returns a mailer whose `send({ to, subject, text })` rejects unless the SMTP server accepts the message. */
export function createSmtpMailer({ smtpUrl, mailFrom, timeoutMs = TIMEOUT_MS }) {
  if (!smtpUrl) return { send: () => Promise.reject(new Error('Mail cannot be sent because SMTP_URL is not set')) };
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom || DEFAULT_SENDER, to: { address: to }, subject, text });
    },
  };
}
