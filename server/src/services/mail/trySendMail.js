/** Resolves with whether `message` was sent. A failure is logged without the message's text, which holds a code. */
export async function trySendMail({ mailer, logger }, message) {
  try {
    await mailer.send(message);
    return true;
  } catch (error) {
    logger.warn({ reason: error.message, subject: message.subject }, 'Mail was not sent');
    return false;
  }
}
