export { FIX_FAILURE_MESSAGES } from './fixFailures.js';
export { getFreshFix } from './getFreshFix.js';
export { PinRequestNotice } from './PinRequestNotice.js';
export { useGeofence } from './useGeofence.js';
export { useLocate, usePosition } from './usePosition.js';
