import { z } from 'zod';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import { createOptionalTextSchema, idSchema, positionSchema, reasonSchema } from '../common/schemas.js';
import { ROLES } from '../company/permissions.js';
import { isGeofenced, LOCATION_NEEDED_MESSAGE } from '../customers/geofence.js';
import { recallHandedOverStop } from './handOverRoute.js';
import { buildStop, findStop, getRoute, saveRoute, updateStop } from './routeRecord.js';
import {
  completeVisit,
  createVisit,
  isVisitRecorded,
  OPEN_VISITS_BY_REP,
  VISIT_OUTCOME_LABELS,
} from './visitRecord.js';

export const checkOutFieldsSchema = z.object({
  outcome: createOptionalSchema(z.enum(Object.keys(VISIT_OUTCOME_LABELS), 'Choose an outcome.')),
  note: createOptionalTextSchema('Note', { max: 500 }),
});

export const skipFieldsSchema = z.object({ reason: reasonSchema });

const VISIT_DEFINITION = { label: 'Visit', collection: 'visits', roles: ROLES, feature: 'routes' };

const NEW_VISIT_DEFINITION = {
  ...VISIT_DEFINITION,
  describe: ({ customerId }) => ({ customerId }),
  getDependencies: ({ customerId }) => [{ collection: 'customers', id: customerId }],
  prefetch: ({ customerId }, records) => records.get('customers', customerId),
};

/** Marks the customer's stop as visited, adding it if the route lacks it. Returns whether the visit is unplanned. */
function recordArrival(context, customer, position) {
  const route = getRoute(context.records, context.actor.id, context.date);
  const stop = findStop(route, customer.id);
  const arrival = {
    state: 'visited',
    checkInAt: context.occurredAt,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
  if (stop) {
    // A stop keeps its first check-in; a second call at the shop is in `visits` only.
    if (stop.state !== 'visited') updateStop(context, route, customer.id, arrival);
    return stop.isUnplanned;
  }
  const isUnplanned = !route.handedOver.some(({ customerId }) => customerId === customer.id);
  const stops = [...route.stops, { ...buildStop(customer.id), ...arrival, isUnplanned }];
  saveRoute(context, { ...recallHandedOverStop(context, route, customer), stops });
  return isUnplanned;
}

export const checkInOperation = {
  ...NEW_VISIT_DEFINITION,
  type: 'visit.checkIn',
  schema: z.object({ id: idSchema, customerId: idSchema, position: positionSchema.nullish() }),
  apply(payload, context) {
    if (isVisitRecorded(context, payload)) return;
    const { id, customerId, position } = payload;
    const { actor, company, records } = context;
    const customer = context.getRequired('customers', customerId);
    if (!position && isGeofenced(company, actor) && !context.isUnseenChange(company.geofenceChangedAt)) {
      context.refuseUnlessOverridden('location_needed', LOCATION_NEEDED_MESSAGE);
    }
    for (const openVisit of records.find(OPEN_VISITS_BY_REP, actor.id)) completeVisit(context, openVisit);
    const isUnplanned = recordArrival(context, customer, position);
    createVisit(context, customer, { id, state: 'in_progress', position, isUnplanned });
  },
};

export const checkOutOperation = {
  ...VISIT_DEFINITION,
  type: 'visit.checkOut',
  schema: checkOutFieldsSchema.extend({ id: idSchema }),
  describe: ({ id }, records) => ({ customerId: records.get('visits', id)?.customerId }),
  getDependencies: ({ id }) => [{ collection: 'visits', id }],
  apply({ id, outcome, note }, context) {
    const visit = context.getRequired('visits', id);
    if (visit.repId !== context.actor.id) throw new RuleError('forbidden', 'You can only check out of your own visit.');
    if (visit.state === 'skipped' || visit.checkOutAt)
      throw new RuleError('invalid_state', 'This visit has already ended.');
    // The device's clock may have been corrected backwards since the check-in.
    const checkOutAt = context.occurredAt > visit.createdAt ? context.occurredAt : visit.createdAt;
    completeVisit(context, visit, { outcome, note, checkOutAt });
  },
};

export const skipStopOperation = {
  ...NEW_VISIT_DEFINITION,
  type: 'visit.skip',
  label: 'Skipped stop',
  schema: skipFieldsSchema.extend({ id: idSchema, customerId: idSchema }),
  apply(payload, context) {
    if (isVisitRecorded(context, payload)) return;
    const { id, customerId, reason } = payload;
    createVisit(context, context.getRequired('customers', customerId), { id, state: 'skipped', note: reason });
    const route = getRoute(context.records, context.actor.id, context.date);
    if (findStop(route, customerId)?.state === 'planned') updateStop(context, route, customerId, { state: 'skipped' });
  },
};
