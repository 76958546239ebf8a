import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { rejectUnknownPath } from './errors.js';
import { createPortalPolicy } from './securityHeaders.js';

const DEFAULT_DIRECTORY = fileURLToPath(new URL('../../../portal/dist', import.meta.url));
const NOT_BUILT_MESSAGE =
  'The Roadtill portal is not built yet. Run "npm run build" on the server, then reload this page.';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_PATHS = ['/_expo', '/assets'];

const buildKeyAttributes = (key) => `name="google-maps-key" content="${encodeURIComponent(key)}"`;

// Every path that is not a file gets index.html, so that the app's own addresses can be opened directly.
function createPortalRouter({ portalDirectory = DEFAULT_DIRECTORY, googleMapsWebKey = '' }) {
  async function sendIndexPage(_request, response) {
    const indexPath = `${portalDirectory}/index.html`;
    response.set('Cache-Control', 'no-cache');
    if (!existsSync(indexPath)) {
      response.status(404).type('text').send(NOT_BUILT_MESSAGE);
      return;
    }
    // The key is filled in here, so that changing it needs no new build.
    const html = await readFile(indexPath, 'utf8');
    response.type('html').send(html.replace(buildKeyAttributes(''), buildKeyAttributes(googleMapsWebKey)));
  }

  const router = express.Router();
  router.use(createPortalPolicy({ allowsGoogleMaps: Boolean(googleMapsWebKey) }));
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
