const PROGRAMMING_ERRORS = [TypeError, ReferenceError, RangeError, SyntaxError];

export function isNetworkError(error) {
  return error?.name === 'NetworkError';
}

/** Returns the text to show a user for `error`, which may already be a string. */
export function getErrorMessage(error) {
  if (typeof error === 'string') return error;
  if (isNetworkError(error)) return 'Can’t reach the server. Check your connection and try again.';
  const isUserFacing = error?.message && !PROGRAMMING_ERRORS.some((ErrorType) => error instanceof ErrorType);
  return isUserFacing ? (error.details?.reason ?? error.message) : 'Something went wrong. Try again.';
}
