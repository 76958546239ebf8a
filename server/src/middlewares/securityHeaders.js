import helmet from 'helmet';

const PORTAL_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  manifestSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web and the document templates write their styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  frameSrc: ["'self'", 'blob:'],
  workerSrc: ["'self'"],
};

// Google's Content Security Policy guide for the Maps JavaScript API lists 'unsafe-eval' and blob: for scripts.
const GOOGLE_MAPS_SOURCES = {
  scriptSrc: ['https://maps.googleapis.com', 'https://maps.gstatic.com', "'unsafe-eval'", 'blob:'],
  styleSrc: ['https://fonts.googleapis.com'],
  imgSrc: [
    'https://*.googleapis.com',
    'https://*.gstatic.com',
    'https://*.google.com',
    'https://*.googleusercontent.com',
  ],
  fontSrc: ['https://fonts.gstatic.com'],
  connectSrc: ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'],
  frameSrc: ['https://*.google.com'],
  workerSrc: ['blob:'],
};

// Google checks the restrictions of a Maps key against the referrer's origin.
export const setCommonHeaders = helmet({ contentSecurityPolicy: false, referrerPolicy: { policy: 'strict-origin' } });

export function setApiHeaders(_request, response, next) {
  response.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  });
  next();
}

export function createPortalPolicy({ allowsGoogleMaps }) {
  const extraSources = allowsGoogleMaps ? GOOGLE_MAPS_SOURCES : {};
  const entries = Object.entries(PORTAL_DIRECTIVES).map(([name, sources]) => [
    name,
    sources.concat(extraSources[name] ?? []),
  ]);
  return helmet.contentSecurityPolicy({ useDefaults: false, directives: Object.fromEntries(entries) });
}
