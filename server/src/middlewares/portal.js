import { fileURLToPath } from 'node:url';
import express from 'express';
import { rejectUnknownPath } from './errors.js';
import { createPortalPolicy } from './securityHeaders.js';

const DEFAULT_DIRECTORY = fileURLToPath(new URL('../../../portal/dist', import.meta.url));
const NOT_BUILT_MESSAGE =
  'The Roadtill portal is not built yet. Run "npm run build" on the server, then reload this page.';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_PATHS = ['/_expo', '/assets'];

// Every path that is not a file gets index.html, so that the app's own addresses can be opened directly.
function createPortalRouter({ portalDirectory = DEFAULT_DIRECTORY, googleMapsWebKey = null }) {
  function sendIndexPage(_request, response, next) {
    response.sendFile('index.html', { root: portalDirectory }, (error) => {
      if (error?.code === 'ENOENT') response.status(404).type('text').send(NOT_BUILT_MESSAGE);
      else if (error && error.code !== 'ECONNABORTED') next(error);
    });
  }

  const router = express.Router();
  router.use(createPortalPolicy({ allowsGoogleMaps: Boolean(googleMapsWebKey) }));
  router.get('/config.json', (_request, response) => response.json({ googleMapsKey: googleMapsWebKey }));
  for (const path of HASHED_PATHS) {
    router.use(path, express.static(portalDirectory + path, { immutable: true, maxAge: '1y' }), rejectUnknownPath);
  }
  router.use(express.static(portalDirectory, { index: false, redirect: false }));
  router.get('/{*path}', sendIndexPage);
  return router;
}

/** Returns a middleware that serves the built portal at /portal and redirects / to it. */
export function createPortalHandler(config = {}) {
  const router = express.Router();
  router.get('/', (_request, response) => response.redirect('/portal/'));
  router.use('/portal', createPortalRouter(config));
  return router;
}
