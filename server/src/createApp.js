import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import { rejectUnknownPath, sendError } from './middlewares/errors.js';
import { createPortalHandler } from './middlewares/portal.js';
import { logRequest } from './middlewares/requestLog.js';
import { setCommonHeaders } from './middlewares/securityHeaders.js';
import { createApiRouter } from './routes/index.js';

// Pulls are mostly UUIDs. The default levels take about twice the CPU time to make them a tenth smaller.
const COMPRESSION_OPTIONS = {
  level: 3,
  chunkSize: 128 * 1024,
  brotli: { chunkSize: 128 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

export function createApp(dependencies, fallbackHandler) {
  const app = express();
  Object.assign(app.locals, dependencies);
  app.set('trust proxy', dependencies.config.trustProxy ?? 0);
  // API responses are never cached, so hashing them would be wasted work.
  app.set('etag', false);

  app.use(logRequest, setCommonHeaders, compression(COMPRESSION_OPTIONS));
  app.use(createApiRouter());
  app.use(fallbackHandler ?? createPortalHandler(dependencies.config));
  app.use(rejectUnknownPath, sendError);
  return app;
}
