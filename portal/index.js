import { App } from '@roadtill/mobile/src/App.js';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './src/createBrowserServices.js';
import { InsecureContextNotice } from './src/InsecureContextNotice.js';

if (window.isSecureContext) {
  // The server fills this tag from GOOGLE_MAPS_WEB_KEY, so changing the key needs no rebuild.
  const googleMapsKey = document.querySelector('meta[name="google-maps-key"]').content;
  const services = createBrowserServices({ googleMapsKey });
  registerRootComponent(() => <App services={services} />);
} else {
  registerRootComponent(InsecureContextNotice);
}
