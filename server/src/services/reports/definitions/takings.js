import { buildCashEntriesSql } from '../cashEntriesSql.js';

export const definition = {
  name: 'takings',
  buildFactsSql: (context) => `
    SELECT date, rep_id, journal_id, greatest(amount, 0) AS received, least(amount, 0) AS reversed, amount AS net
    FROM (${buildCashEntriesSql(context)}) entry`,
};
