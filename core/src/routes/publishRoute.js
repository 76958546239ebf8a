import { z } from 'zod';
import { addDaysToDate } from '../common/dates.js';
import { formatCount } from '../common/format.js';
import { createDefaultedSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import { createSetSchema, dateSchema, idSchema } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import {
  buildStop,
  findStop,
  getRequiredRep,
  getRoute,
  getRouteId,
  MAX_PLANNING_DAYS,
  MAX_ROUTE_STOPS,
  notifyRouteOwner,
  saveRoute,
} from './routeRecord.js';

const MAX_REPEAT_DATES = 52;

/** Returns the dates after `date`, `intervalDays` apart, up to and including `untilDate`. */
export function listRepeatDates(date, { intervalDays, untilDate }) {
  const dates = [];
  for (let next = addDaysToDate(date, intervalDays); next <= untilDate; next = addDaysToDate(next, intervalDays)) {
    dates.push(next);
  }
  return dates;
}

function assertPlannable(context, date) {
  if (date < context.date) throw new RuleError('invalid', 'That day has passed. Choose another.', { field: 'date' });
  if (date > addDaysToDate(context.date, MAX_PLANNING_DAYS)) {
    throw new RuleError('invalid', `A route can be planned at most ${MAX_PLANNING_DAYS} days ahead.`, {
      field: 'date',
    });
  }
}

// A visited stop that the plan leaves out ends up exactly as if its check-in had arrived after the plan.
function replacePlan(context, route, customerIds) {
  const isLeftOut = ({ customerId }) => !customerIds.includes(customerId);
  const plannedStops = customerIds.map((id) => ({ ...(findStop(route, id) ?? buildStop(id)), isUnplanned: false }));
  const unplannedStops = route.stops
    .filter((stop) => stop.state === 'visited' && isLeftOut(stop))
    .map((stop) => ({ ...stop, isUnplanned: true }));
  saveRoute(context, {
    ...route,
    stops: [...plannedStops, ...unplannedStops],
    handedOver: route.handedOver.filter(isLeftOut),
    publishedAt: context.occurredAt,
    publishedBy: context.actor.id,
  });
}

function notifyOfPlan(context, previousRoute, { date, customerIds, repeatDates }) {
  const day = context.formatters.formatWeekdayDate(date);
  const { displayName } = context.actor;
  if (customerIds.length === 0) {
    notifyRouteOwner(context, previousRoute, `Route withdrawn · ${day}`, `${displayName} removed its stops.`);
    return;
  }
  const title = `${previousRoute.publishedAt ? 'Route changed' : 'New route'} · ${day}`;
  const repeats = repeatDates.length > 0 ? `, repeated on ${formatCount(repeatDates.length, 'more day')}` : '';
  const body = `${displayName} planned ${formatCount(customerIds.length, 'stop')}${repeats}.`;
  notifyRouteOwner(context, previousRoute, title, body);
}

export const publishRouteOperation = {
  type: 'route.publish',
  label: 'Route',
  schema: z.object({
    repId: idSchema,
    date: dateSchema,
    customerIds: createSetSchema(idSchema, { noun: 'stop', max: MAX_ROUTE_STOPS }),
    repeatDates: createDefaultedSchema(createSetSchema(dateSchema, { noun: 'repeat', max: MAX_REPEAT_DATES }), []),
  }),
  roles: MANAGER_ROLES,
  feature: 'routes',
  getDocument: ({ repId, date }) => repId && { collection: 'routes', id: getRouteId(repId, date) },
  getDependencies: ({ customerIds }) => customerIds.map((id) => ({ collection: 'customers', id })),
  prefetch({ repId, date, customerIds, repeatDates }, records) {
    for (const customerId of customerIds) records.get('customers', customerId);
    for (const routeDate of [date, ...repeatDates]) getRoute(records, repId, routeDate);
  },
  apply(payload, context) {
    const { repId, date, customerIds, repeatDates } = payload;
    // The route of a rep who has left can still be withdrawn.
    if (customerIds.length > 0) getRequiredRep(context, repId, 'repId');
    else context.getRequired('users', repId);
    for (const customerId of customerIds) context.getRequired('customers', customerId);
    const previousRoute = getRoute(context.records, repId, date);
    for (const routeDate of [date, ...repeatDates]) {
      assertPlannable(context, routeDate);
      replacePlan(context, getRoute(context.records, repId, routeDate), customerIds);
    }
    notifyOfPlan(context, previousRoute, payload);
  },
};
