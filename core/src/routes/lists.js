import { defineList } from '../reports/lists.js';
import { VISIT_OUTCOME_LABELS } from './visitRecord.js';

export const FAR_FROM_PIN_METERS = 200;
export const SALE_OUTCOMES = ['sold', 'ordered'];

const OTHER_OUTCOMES = Object.keys(VISIT_OUTCOME_LABELS).filter((outcome) => !SALE_OUTCOMES.includes(outcome));

const defineState = (label, ...conditions) => ({ label, getConditions: () => conditions });

export const VISIT_LIST = defineList({
  collection: 'visits',
  searchFields: ['note'],
  sortFields: ['date', 'createdAt'],
  states: {
    sale: defineState('Sale', ['outcome', 'in', SALE_OUTCOMES]),
    noSale: defineState('No sale', ['outcome', 'in', OTHER_OUTCOMES]),
    skipped: defineState('Skipped', ['state', '=', 'skipped']),
    unplanned: defineState('Unplanned', ['isUnplanned', '=', true]),
    farFromPin: defineState('Far from pin', ['distanceM', '>', FAR_FROM_PIN_METERS]),
    noPosition: defineState('No GPS', ['position', '=', null], ['state', 'in', ['in_progress', 'completed']]),
  },
});

export const ROUTE_LIST = defineList({
  collection: 'routes',
  searchFields: [],
  idFilters: { repId: ['repId'] },
  sortFields: ['date'],
});
