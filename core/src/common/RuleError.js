/** A refusal by a business rule. `message` is shown to the user; `code` and `details` are for programs. */
export class RuleError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...(this.details && { details: this.details }) };
  }
}
