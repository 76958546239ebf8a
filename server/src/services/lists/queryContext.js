import { getCurrencyDecimals, getDateInZone } from '@roadtill/core';
import { BindParameters } from '../database/queries.js';

/** Returns what the SQL of a list, report or export is built from. `parameters` binds $companyId and $today. */
export async function createQueryContext({ database, clock }, user, query) {
  const { companyId } = user;
  const { currency, timeZone } = await database.models.Company.findOne({
    attributes: ['currency', 'timeZone'],
    where: { companyId },
  });
  const today = getDateInZone(clock.now(), timeZone);
  const parameters = new BindParameters({ companyId, today });
  return { query, user, today, timeZone, decimals: getCurrencyDecimals(currency), parameters };
}
