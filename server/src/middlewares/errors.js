import { RuleError } from '@roadtill/core';
import { isUnavailableError } from '../services/database/errors.js';
import { HttpError } from './HttpError.js';

const STATUSES_BY_RULE_CODE = { invalid: 400, forbidden: 403, feature_disabled: 403, not_found: 404 };

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleError) {
    return new HttpError(STATUSES_BY_RULE_CODE[error.code] ?? 422, error.code, error.message, error.details);
  }
  if (isUnavailableError(error)) {
    return new HttpError(503, 'unavailable', 'The server cannot reach its database. Try again in a moment.');
  }
  // Express and its middlewares set `status` for a malformed URL, encoding or range.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'bad_request', 'The server could not read this request.');
  }
  return new HttpError(500, 'internal', 'Something went wrong on the server. Try again, or tell your Admin.');
}

export function rejectUnknownPath() {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
}

export function sendError(error, request, response, _next) {
  const { status, code, message, details } = toHttpError(error);
  if (status >= 500) request.app.locals.logger.error({ err: error, route: request.route?.path }, 'Request failed');
  // Closing the socket is the only way to tell the client that a started response is incomplete.
  if (response.headersSent) response.destroy();
  else response.status(status).type('json').json({ error: { code, message, details } });
}
