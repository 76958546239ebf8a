import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createPhoneServices } from './src/device/createPhoneServices.js';

const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);
