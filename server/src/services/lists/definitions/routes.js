import { ROUTE_LIST } from '@roadtill/core';
import { DATE_COLUMN, REP_COLUMN } from '../../exports/commonColumns.js';

const buildCountSql = (state) =>
  `(SELECT count(*) FROM json_array_elements(stops) stop WHERE stop ->> 'state' = '${state}')`;

export const definition = {
  list: ROUTE_LIST,
  columns: [
    DATE_COLUMN,
    REP_COLUMN,
    { title: 'Stops', sql: 'json_array_length(stops)', type: 'number' },
    { title: 'Visited', sql: buildCountSql('visited'), type: 'number' },
    { title: 'Skipped', sql: buildCountSql('skipped'), type: 'number' },
  ],
};
