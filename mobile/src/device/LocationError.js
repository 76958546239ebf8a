/** The rejection of `location.getPosition`. `code` is 'permission_denied' or 'unavailable'. */
export class LocationError extends Error {
  constructor(code, options) {
    super(`Reading the position failed: ${code}`, options);
    this.name = 'LocationError';
    this.code = code;
  }
}
