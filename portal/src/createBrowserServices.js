import { DatePicker } from './DatePicker.js';
import { getDeviceName } from './deviceName.js';
import { DocumentPreview } from './DocumentPreview.js';
import { files, share } from './files.js';
import { createInstances } from './instances.js';
import { links } from './links.js';
import { location } from './location.js';
import { createMapView } from './MapView.js';
import { http, lifecycle, network } from './network.js';
import { print } from './print.js';
import { createSecrets, createStorage } from './storage.js';

/** Returns the `services` for `<App>`, on the browser's own APIs. docs/phone-app.md describes the contract. */
export function createBrowserServices({ googleMapsKey }) {
  return {
    defaultServerUrl: window.location.origin,
    isServerUrlEditable: false,
    deviceName: getDeviceName(navigator.userAgent),
    linking: { prefixes: [], basePath: '/portal' },
    createId: () => crypto.randomUUID(),
    clock: { now: () => new Date() },
    storage: createStorage(),
    secrets: createSecrets(),
    http,
    network,
    lifecycle,
    instances: createInstances(),
    location,
    files,
    share,
    print,
    links,
    components: { DatePicker, DocumentPreview, MapView: googleMapsKey ? createMapView(googleMapsKey) : null },
  };
}
