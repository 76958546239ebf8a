export { listNearestCustomers } from './listNearestCustomers.js';
export { PinField } from './PinField.js';
export { PinPreview } from './PinPreview.js';
export { buildCustomerPin } from './pins.js';
export { RouteMap } from './RouteMap.js';
