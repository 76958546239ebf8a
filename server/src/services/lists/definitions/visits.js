import { VISIT_LIST, VISIT_OUTCOME_LABELS } from '@roadtill/core';
import { CUSTOMER_COLUMNS, DATE_COLUMN, REP_COLUMN } from '../../exports/commonColumns.js';

const RESULT_LABELS = { ...VISIT_OUTCOME_LABELS, skipped: 'Skipped', in_progress: 'No check-out' };

export const definition = {
  list: VISIT_LIST,
  columns: [
    DATE_COLUMN,
    REP_COLUMN,
    ...CUSTOMER_COLUMNS,
    { title: 'Time', sql: 'created_at', type: 'time' },
    { title: 'Check-out', sql: 'check_out_at', type: 'time' },
    { title: 'Minutes', sql: 'round(extract(epoch FROM check_out_at - created_at) / 60)', type: 'number' },
    { title: 'Distance from pin (m)', sql: 'distance_m', type: 'number' },
    { title: 'Latitude', sql: `("position" ->> 'lat')::numeric`, type: 'number' },
    { title: 'Longitude', sql: `("position" ->> 'lng')::numeric`, type: 'number' },
    { title: 'Unplanned', sql: 'is_unplanned', type: 'boolean' },
    { title: 'Outcome', sql: 'coalesce(outcome, state)', labels: RESULT_LABELS },
    { title: 'Sales', sql: 'sales_total', type: 'amount' },
    { title: 'Collected', sql: 'collected_total', type: 'amount' },
    { title: 'Note', sql: 'note' },
  ],
};
