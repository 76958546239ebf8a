/** A refusal with its HTTP `status`. `message` is shown to the user; `code` and `details` are for programs. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
