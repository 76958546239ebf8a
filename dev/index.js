import { App } from '@roadtill/mobile/src/App.js';
import { createBrowserServices } from '@roadtill/portal/src/createBrowserServices.js';
import { registerRootComponent } from 'expo';
import { withAirplaneMode } from './browser/airplaneMode.js';
import { DevTools } from './browser/DevTools.js';
import { gps } from './browser/gps.js';
import { shareSheet, withPrintLog } from './browser/outputs.js';

const browserServices = createBrowserServices({ googleMapsKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY });

const services = {
  ...browserServices,
  ...withAirplaneMode(browserServices),
  location: gps,
  share: shareSheet,
  print: withPrintLog(browserServices.print),
};

registerRootComponent(() => (
  <App services={services}>
    <DevTools browserServices={browserServices} />
  </App>
));
