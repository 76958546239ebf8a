import { Router } from 'express';
import { importDirectory } from '../importDirectory.js';
import { rejectUnknownPath } from '../middlewares/errors.js';
import { createBodyReader, createJsonBodyParser } from '../middlewares/jsonBody.js';
import { setApiHeaders } from '../middlewares/securityHeaders.js';

// Each file in this directory exports `routes`: `[{ method, path, guard, handler, middlewares?, bodyLimit? }]`.
// With `hasRawBody`, the handler gets the body's bytes instead of parsed JSON.
const routes = (await importDirectory(new URL('.', import.meta.url))).flatMap((module) => module.routes);

// A page of the app may share its first path segment with the API, so only other requests end here.
function rejectUnlessPage(request, _response, next) {
  if (request.accepts(['json', 'html']) === 'html') next();
  else rejectUnknownPath();
}

export function createApiRouter() {
  const router = Router();
  for (const { method, path, guard, handler, middlewares = [], bodyLimit, hasRawBody } of routes) {
    if (!guard) throw new TypeError(`Route ${method} ${path} has no guard`);
    const readBody = hasRawBody ? createBodyReader(bodyLimit) : createJsonBodyParser(bodyLimit);
    // The guard runs first, so that no body is buffered for an unauthorized request.
    router[method.toLowerCase()](path, setApiHeaders, guard, readBody, middlewares, handler);
  }
  const prefixes = new Set(routes.map(({ path }) => `/${path.split('/')[1]}`));
  for (const prefix of prefixes) router.use(prefix, rejectUnlessPage);
  return router;
}
