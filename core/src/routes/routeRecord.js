import { RuleError } from '../common/RuleError.js';
import { hasFeature } from '../company/permissions.js';
import { notifyUser } from '../notifications/notify.js';

export const MAX_ROUTE_STOPS = 200;
export const MAX_PLANNING_DAYS = 366;
/** A device holds the routes and visits of this many past days. Older ones are read from the server. */
export const DEVICE_ROUTE_DAYS = 12;

/**
 * A rep has one route a day, which an offline check-in and a Manager's plan may both create. So its id is derived:
 * the rep's id with the last 8 digits replaced by the date.
 */
export function getRouteId(repId, date) {
  return repId.slice(0, -8) + date.replaceAll('-', '');
}

/** Returns the stored route, or an empty one. */
export function getRoute(records, repId, date) {
  const id = getRouteId(repId, date);
  const storedRoute = records.get('routes', id);
  return storedRoute ?? { id, repId, date, stops: [], handedOver: [], publishedAt: null, publishedBy: null };
}

export function buildStop(customerId) {
  return { customerId, state: 'planned', checkInAt: null, lat: null, lng: null, outcome: null, isUnplanned: false };
}

export function findStop(route, customerId) {
  return route.stops.find((stop) => stop.customerId === customerId);
}

export function saveRoute(context, route) {
  return context.save('routes', { ...route, stops: route.stops.map((stop, index) => ({ ...stop, seq: index + 1 })) });
}

export function updateStop(context, route, customerId, changes) {
  const stops = route.stops.map((stop) => (stop.customerId === customerId ? { ...stop, ...changes } : stop));
  return saveRoute(context, { ...route, stops });
}

export function getRouteProgress({ stops }) {
  const countStops = (state) => stops.filter((stop) => stop.state === state).length;
  return {
    stopCount: stops.length,
    visitedCount: countStops('visited'),
    skippedCount: countStops('skipped'),
    remainingCount: countStops('planned'),
  };
}

export function canDriveRoute({ role, active }) {
  return role === 'rep' && active;
}

export function canVisitCustomers(company, user) {
  return canDriveRoute(user) && hasFeature(company, user, 'routes');
}

/** Returns the customers that a Manager put on `route`, in order. */
export function listPlannedCustomerIds({ stops }) {
  return stops.filter(({ isUnplanned }) => !isUnplanned).map(({ customerId }) => customerId);
}

export function getRequiredRep(context, repId, field) {
  const rep = context.getRequired('users', repId);
  if (!canDriveRoute(rep)) throw new RuleError('invalid', `${rep.displayName} is not an active Sales Rep.`, { field });
  return rep;
}

export function notifyRouteOwner(context, route, title, body) {
  notifyUser(context, route.repId, { kind: 'route', title, body, targetCollection: 'routes', targetId: route.id });
}
