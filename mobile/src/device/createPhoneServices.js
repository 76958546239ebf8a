import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker.js';
import { DocumentPreview } from './DocumentPreview.js';
import { files, share } from './files.js';
import { createInstances } from './instances.js';
import { links } from './links.js';
import { location } from './location.js';
import { MapView } from './MapView.js';
import { createNetwork, http, lifecycle } from './network.js';
import { deleteOutgoingFiles } from './outgoingFiles.js';
import { print } from './print.js';
import { secrets, storage } from './storage.js';

/** Returns the `services` for `<App>`, on the phone's native modules. docs/phone-app.md describes the contract. */
export function createPhoneServices() {
  const { scheme, extra } = Constants.expoConfig;
  deleteOutgoingFiles();
  return {
    defaultServerUrl: extra.defaultServerUrl,
    isServerUrlEditable: true,
    deviceName: modelName ?? 'Phone',
    linking: { prefixes: [`${scheme}://`], basePath: '' },
    createId: randomUUID,
    clock: { now: () => new Date() },
    storage,
    secrets,
    http,
    network: createNetwork(),
    lifecycle,
    instances: createInstances(),
    location,
    files,
    share,
    print,
    links,
    // Google's native map crashes the app when it is mounted without a key.
    components: { DatePicker, DocumentPreview, MapView: extra.hasGoogleMapsKey[Platform.OS] ? MapView : null },
  };
}
