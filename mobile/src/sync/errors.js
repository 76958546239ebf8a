// Every `message` here is shown to the user.

/** The server answered with its own error body. */
export class ApiError extends Error {
  constructor(status, { code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No reply arrived, or the reply was not the server's. The request may or may not have been processed. */
export class NetworkError extends Error {
  constructor(cause) {
    super('The server could not be reached. Check your connection and try again.', { cause });
    this.name = 'NetworkError';
  }
}

export class StorageFullError extends Error {
  constructor(cause) {
    super('This device is out of storage, so nothing was saved. Free up some space and try again.', { cause });
    this.name = 'StorageFullError';
  }
}

export class UnreadableQueueError extends Error {
  constructor(cause) {
    super('The work saved on this device could not be read.', { cause });
    this.name = 'UnreadableQueueError';
  }
}

export class SignedOutError extends Error {
  constructor() {
    super('You are signed out. Sign in and try again.');
    this.name = 'SignedOutError';
  }
}

const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** Tells whether the server refused the request itself, so that repeating it unchanged cannot succeed. */
export function isRefusal(error) {
  return error instanceof ApiError && error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}

export function isServerRestored(error) {
  return error instanceof ApiError && error.code === 'server_restored';
}
