const FILE_TIMEOUT_MS = 120_000;

/** Builds the HTTP verbs over `send(request)`. `options` may hold `timeoutMs`. */
export function createApi(send) {
  return {
    get: (path, params, options) => send({ method: 'GET', path, params, ...options }),
    post: (path, body = {}, options) => send({ method: 'POST', path, body, ...options }),
    getBytes: (path, params, options) =>
      send({ method: 'GET', path, params, expectsBytes: true, timeoutMs: FILE_TIMEOUT_MS, ...options }),
    upload: (path, file, fields, options) =>
      send({ method: 'POST', path, file, fields, timeoutMs: FILE_TIMEOUT_MS, ...options }),
  };
}
