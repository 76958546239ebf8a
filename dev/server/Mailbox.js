import { EventEmitter } from 'node:events';

/** Stands in for the SMTP mailer. It keeps each message, and emits it as a `message` event. */
export class Mailbox extends EventEmitter {
  messages = [];

  async send({ to, subject, text }) {
    const message = { id: this.messages.length + 1, to, subject, text };
    this.messages.push(message);
    this.emit('message', message);
  }
}
