import { HttpError } from '../../middlewares/HttpError.js';

const MESSAGES_BY_CODE = {
  unauthenticated: 'Sign in to continue.',
  token_expired: 'Your session has expired. Sign in again.',
  session_ended: 'This device was signed out. Sign in again.',
  account_deactivated: 'Your account has been deactivated. Ask your Admin.',
  invalid_credentials: 'The e-mail or password is not right.',
};

export function createUnauthorizedError(code) {
  return new HttpError(401, code, MESSAGES_BY_CODE[code]);
}
