import { getDistanceMeters, hasPin } from '../common/geo.js';
import { RuleError } from '../common/RuleError.js';
import { defineIndex } from '../engine/indexes.js';
import { getRoute, getRouteId, updateStop } from './routeRecord.js';
import { summarizeVisit } from './summarizeVisit.js';

const MILLISECONDS_PER_MINUTE = 60_000;
const ABANDONED_AFTER_MINUTES = 12 * 60;

export const OPEN_VISITS_BY_REP = defineIndex({
  collection: 'visits',
  fields: ['repId'],
  where: { state: 'in_progress' },
});

export const VISIT_OUTCOME_LABELS = {
  sold: 'Sold',
  ordered: 'Order taken',
  paid: 'Payment only',
  returned: 'Return only',
  noOrder: 'No order',
  buyerAway: 'Buyer away',
  closed: 'Shop closed',
};

/** Returns the visit's length in whole minutes, or null without a check-out. */
export function getVisitMinutes({ createdAt, checkOutAt }) {
  return checkOutAt ? Math.round((new Date(checkOutAt) - new Date(createdAt)) / MILLISECONDS_PER_MINUTE) : null;
}

/** Tells a visit that is under way at the Date `now` from one whose check-out was forgotten. */
export function isVisitUnderWay({ state, createdAt }, now) {
  return state === 'in_progress' && now - new Date(createdAt) < ABANDONED_AFTER_MINUTES * MILLISECONDS_PER_MINUTE;
}

/** Tells whether this visit is stored already. Throws if its `id` belongs to a different one. */
export function isVisitRecorded({ records, actor }, { id, customerId }) {
  const visit = records.get('visits', id);
  if (visit && (visit.repId !== actor.id || visit.customerId !== customerId)) {
    throw new RuleError('duplicate', 'Another visit already has this id.');
  }
  return Boolean(visit);
}

export function createVisit(context, customer, { position = null, ...fields }) {
  const { actor, date, occurredAt } = context;
  context.save('visits', {
    routeId: getRouteId(actor.id, date),
    repId: actor.id,
    customerId: customer.id,
    date,
    createdAt: occurredAt,
    checkOutAt: null,
    position,
    distanceM: position && hasPin(customer) ? Math.round(getDistanceMeters(position, customer)) : null,
    isUnplanned: false,
    outcome: null,
    note: '',
    salesTotal: 0,
    collectedTotal: 0,
    documentIds: [],
    ...fields,
  });
}

/** Completes `visit`. Without `outcome` it takes the suggested one; without `checkOutAt` its length stays unknown. */
export function completeVisit(context, visit, { outcome, note = '', checkOutAt = null } = {}) {
  const summary = summarizeVisit(context.records, visit);
  const changes = { outcome: outcome ?? summary.outcome };
  context.save('visits', { ...visit, ...summary, ...changes, state: 'completed', note, checkOutAt });
  updateStop(context, getRoute(context.records, visit.repId, visit.date), visit.customerId, changes);
}
