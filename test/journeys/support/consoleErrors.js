// Chromium logs every response of 400 and above as an error. These statuses are the API's ordinary refusals.
const API_REFUSAL_PATTERN =
  /^Failed to load resource: the server responded with a status of (400|401|403|409|413|422|429)/;

/** Returns an array that collects the console errors and uncaught exceptions of every page in `context`. */
export function collectConsoleErrors(context) {
  const errors = [];
  context.on('weberror', (webError) => errors.push(webError.error().stack || webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !API_REFUSAL_PATTERN.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errors;
}
