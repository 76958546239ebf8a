import pino from 'pino';

// An allowlist, because database and SMTP errors carry query parameters, rows and credentials in other properties.
function serializeError(error) {
  const { code, constraint } = error.parent ?? error;
  return { type: error.name, message: error.message, code, constraint, stack: error.stack };
}

/** Returns a logger that writes one JSON object per line to `destination`, by default standard output. */
export function createLogger(level = 'info', destination) {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } }, destination);
}
