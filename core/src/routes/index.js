import { handOverRouteOperation } from './handOverRoute.js';
import { publishRouteOperation } from './publishRoute.js';
import { requestPinOperation } from './requestPin.js';
import { checkInOperation, checkOutOperation, skipStopOperation } from './visitOperations.js';

export { formatCoordinates, parseCoordinates } from './parseCoordinates.js';
export { listRepeatDates } from './publishRoute.js';
export { OPEN_PIN_REQUESTS_BY_CUSTOMER } from './requestPin.js';
export {
  canDriveRoute,
  canVisitCustomers,
  DEVICE_ROUTE_DAYS,
  findStop,
  getRoute,
  getRouteId,
  getRouteProgress,
  listPlannedCustomerIds,
  MAX_PLANNING_DAYS,
  MAX_ROUTE_STOPS,
} from './routeRecord.js';
export { getRouteLengthMeters, shortenRoute } from './shortening/shortenRoute.js';
export { summarizeVisit, VISITS_BY_ROUTE } from './summarizeVisit.js';
export { FAR_FROM_PIN_METERS, ROUTE_LIST, SALE_OUTCOMES, VISIT_LIST } from './lists.js';
export { checkOutFieldsSchema, skipFieldsSchema } from './visitOperations.js';
export { getVisitMinutes, isVisitUnderWay, OPEN_VISITS_BY_REP, VISIT_OUTCOME_LABELS } from './visitRecord.js';

export const routeOperations = [
  publishRouteOperation,
  handOverRouteOperation,
  checkInOperation,
  checkOutOperation,
  skipStopOperation,
  requestPinOperation,
];
