import { createFormatters } from '../common/format.js';
import { getDistanceMeters, hasPin } from '../common/geo.js';
import { isManager } from '../company/permissions.js';

export const LOCATION_NEEDED_MESSAGE = 'Location needed for this customer';

export function isGeofenced(company, user) {
  return company.geofenceEnabled && !isManager(user);
}

/** Returns `{ code, message, distanceM? }` when `position` does not allow trade with `customer`, or null. */
export function findGeofenceViolation(company, customer, position) {
  if (!hasPin(customer)) {
    return { code: 'pin_missing', message: `${customer.name} has no pin yet. Ask a Manager to set it.` };
  }
  if (!position) return { code: 'location_needed', message: LOCATION_NEEDED_MESSAGE };
  const distanceM = getDistanceMeters(position, customer);
  if (distanceM <= company.geofenceRadiusM) return null;
  const { formatDistance } = createFormatters(company);
  const radius = formatDistance(company.geofenceRadiusM);
  const message = `You are ${formatDistance(Math.ceil(distanceM))} from ${customer.name}. You need to be within ${radius}.`;
  return { code: 'outside_geofence', message, distanceM };
}

export function checkGeofence(context, customer, position) {
  const { company, actor } = context;
  const violation = isGeofenced(company, actor) && findGeofenceViolation(company, customer, position);
  if (!violation) return;
  if (context.isUnseenChange(customer.pinChangedAt) || context.isUnseenChange(company.geofenceChangedAt)) {
    context.addFlag('geofence', 'It was made outside the geofence, before the phone knew of the new pin or setting.');
  } else {
    context.refuseUnlessOverridden(violation.code, violation.message);
  }
}
