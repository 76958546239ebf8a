import { requestPinOperation } from './requestPin.js';

export { OPEN_PIN_REQUESTS_BY_CUSTOMER } from './requestPin.js';

export const routeOperations = [requestPinOperation];
