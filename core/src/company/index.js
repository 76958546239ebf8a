import { saveJournalOperation } from './journals.js';
import { setFeatureOperation, updateCompanyOperation } from './settings.js';
import { updateUserOperation } from './users.js';
import { saveWarehouseOperation } from './warehouses.js';

export { journalFieldsSchema } from './journals.js';
export { FEATURES, hasFeature, isAdmin, isManager, ROLES } from './permissions.js';
export { buildCompany, companySettingsSchema, OTP_ACTIONS } from './settings.js';
export { assertAssignmentsExist, buildUser, userFieldsSchema } from './users.js';
export { warehouseFieldsSchema } from './warehouses.js';

export const companyOperations = [
  updateCompanyOperation,
  setFeatureOperation,
  updateUserOperation,
  saveWarehouseOperation,
  saveJournalOperation,
];
