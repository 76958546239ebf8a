import { z } from 'zod';
import { formatCount } from '../common/format.js';
import { RuleError } from '../common/RuleError.js';
import { dateSchema, idSchema } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import {
  findStop,
  getRequiredRep,
  getRoute,
  getRouteId,
  MAX_ROUTE_STOPS,
  notifyRouteOwner,
  saveRoute,
} from './routeRecord.js';

const isPlanned = (stop) => stop?.state === 'planned';

/**
 * Takes `customer` off the route that it was handed to, so that a shop is not visited twice when a check-in arrives
 * after a hand-over. Returns `route` without that hand-over.
 */
export function recallHandedOverStop(context, route, customer) {
  const handOver = route.handedOver.find(({ customerId }) => customerId === customer.id);
  if (!handOver) return route;
  const savedRoute = saveRoute(context, {
    ...route,
    handedOver: route.handedOver.filter((entry) => entry !== handOver),
  });
  const otherRoute = getRoute(context.records, handOver.repId, route.date);
  const otherStop = findStop(otherRoute, customer.id);
  if (isPlanned(otherStop)) {
    saveRoute(context, { ...otherRoute, stops: otherRoute.stops.filter((stop) => stop !== otherStop) });
    const body = `${context.actor.displayName} has already visited ${customer.name}.`;
    notifyRouteOwner(context, otherRoute, 'Stop removed from your route', body);
  } else {
    recallHandedOverStop(context, otherRoute, customer);
  }
  return savedRoute;
}

export const handOverRouteOperation = {
  type: 'route.handOver',
  label: 'Route hand-over',
  schema: z
    .object({ repId: idSchema, date: dateSchema, toRepId: idSchema })
    .refine(({ repId, toRepId }) => repId !== toRepId, { path: ['toRepId'], error: 'Choose a different rep.' }),
  roles: MANAGER_ROLES,
  feature: 'routes',
  getDocument: ({ repId, date }) => repId && { collection: 'routes', id: getRouteId(repId, date) },
  prefetch({ repId, date, toRepId }, records) {
    getRoute(records, repId, date);
    getRoute(records, toRepId, date);
  },
  apply({ repId, date, toRepId }, context) {
    const fromRep = context.getRequired('users', repId);
    const toRep = getRequiredRep(context, toRepId, 'toRepId');
    if (date < context.date) throw new RuleError('invalid', 'That day has passed.', { field: 'date' });
    const source = getRoute(context.records, repId, date);
    const target = getRoute(context.records, toRepId, date);
    if (!source.stops.some(isPlanned))
      throw new RuleError('invalid_state', 'This route has no stops left to hand over.');

    const movedStops = source.stops.filter((stop) => isPlanned(stop) && !findStop(target, stop.customerId));
    if (target.stops.length + movedStops.length > MAX_ROUTE_STOPS) {
      throw new RuleError('limit_exceeded', `${toRep.displayName} would have more than ${MAX_ROUTE_STOPS} stops.`);
    }
    const movedIds = movedStops.map(({ customerId }) => customerId);
    saveRoute(context, {
      ...source,
      stops: source.stops.filter((stop) => !isPlanned(stop)),
      handedOver: [...source.handedOver, ...movedIds.map((customerId) => ({ customerId, repId: toRepId }))],
    });
    saveRoute(context, {
      ...target,
      stops: [...target.stops, ...movedStops],
      handedOver: target.handedOver.filter(({ customerId }) => !movedIds.includes(customerId)),
      publishedAt: context.occurredAt,
      publishedBy: context.actor.id,
    });

    const title = `Route handed over · ${context.formatters.formatWeekdayDate(date)}`;
    notifyRouteOwner(context, source, title, `${toRep.displayName} takes your remaining stops.`);
    notifyRouteOwner(
      context,
      target,
      title,
      `You take ${formatCount(movedIds.length, 'stop')} from ${fromRep.displayName}.`,
    );
  },
};
