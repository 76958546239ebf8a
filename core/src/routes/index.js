import { handOverRouteOperation } from './handOverRoute.js';
import { publishRouteOperation } from './publishRoute.js';
import { requestPinOperation } from './requestPin.js';
import { checkInOperation, checkOutOperation, skipStopOperation } from './visitOperations.js';

export { getDayTrade } from './dayTrade.js';
export { formatCoordinates, parseCoordinates } from './parseCoordinates.js';
export { listRepeatDates } from './publishRoute.js';
export { OPEN_PIN_REQUESTS_BY_CUSTOMER } from './requestPin.js';
export {
  canDriveRoute,
  DEVICE_ROUTE_DAYS,
  findStop,
  getRoute,
  getRouteId,
  getRouteProgress,
  MAX_PLANNING_DAYS,
  MAX_ROUTE_STOPS,
  ROUTES_BY_DATE,
} from './routeRecord.js';
export { getRouteLengthMeters, shortenRoute } from './shortening/shortenRoute.js';
export { checkOutFieldsSchema } from './visitOperations.js';
export {
  getVisitMinutes,
  isVisitUnderWay,
  OPEN_VISITS_BY_REP,
  summarizeVisit,
  VISIT_OUTCOME_LABELS,
  VISITS_BY_ROUTE,
} from './visitRecord.js';

export const routeOperations = [
  publishRouteOperation,
  handOverRouteOperation,
  checkInOperation,
  checkOutOperation,
  skipStopOperation,
  requestPinOperation,
];
