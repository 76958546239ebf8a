import { DAY_CLOSE_LIST, DAY_CLOSE_STATE_LABELS } from '@roadtill/core';
import { DATE_COLUMN, REP_COLUMN, TMP_NUMBER_COLUMN } from '../../exports/commonColumns.js';

const BANK_TAKINGS_SQL = `(
  SELECT coalesce(sum(amount), 0) FROM json_to_recordset(takings) AS taking (kind text, amount numeric)
  WHERE kind = 'bank')`;

export const definition = {
  list: DAY_CLOSE_LIST,
  columns: [
    { title: 'Day close', sql: 'number' },
    DATE_COLUMN,
    REP_COLUMN,
    { title: 'State', sql: 'state', labels: DAY_CLOSE_STATE_LABELS },
    { title: 'Sales', sql: 'sold', type: 'amount' },
    { title: 'Given free', sql: 'free_value', type: 'amount' },
    { title: 'Returns', sql: 'returned', type: 'amount' },
    { title: 'Bank takings', sql: BANK_TAKINGS_SQL, type: 'amount' },
    { title: 'Cash expected', sql: 'expected_cash', type: 'amount' },
    { title: 'Cash counted', sql: 'counted_cash', type: 'amount' },
    { title: 'Difference', sql: 'counted_cash - expected_cash', type: 'amount' },
    { title: 'Note', sql: 'note' },
    { title: 'Accepted by', sql: 'accepted_by', lookup: 'userName' },
    { title: 'Manager’s note', sql: 'acceptance_note' },
    TMP_NUMBER_COLUMN,
    { title: 'Since', sql: 'period_start', type: 'time' },
    { title: 'Closed', sql: 'created_at', type: 'time' },
  ],
};
