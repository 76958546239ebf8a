import { saveCustomerOperation } from './saveCustomer.js';

export { getAvailableCredit } from './account.js';
export { findGeofenceViolation, isGeofenced, LOCATION_NEEDED_MESSAGE } from './geofence.js';
export { customerFieldsSchema, CUSTOMERS_BY_CODE_KEY, getLockedCustomerFields } from './saveCustomer.js';

export const customerOperations = [saveCustomerOperation];
