import { addDaysToDate, createSetSchema, getDateInZone, idSchema, parseInput } from '@roadtill/core';
import { z } from 'zod';
import { getTable } from '../../models/index.js';
import { readSnapshot, selectRows } from '../database/queries.js';
import { selectRecords } from '../records/selectRecords.js';
import { selectPullState } from './pullState.js';

const HISTORY_DAYS = 400;
const MAX_CUSTOMERS = 200;
/** A reply holds more documents than this only when its single customer has more. */
export const MAX_HISTORY_DOCUMENTS = 3000;

const historySchema = z.object({
  customerIds: createSetSchema(idSchema, { noun: 'customer', min: 1, max: MAX_CUSTOMERS }),
});

const DATED_SQL = 'customer_id = ANY($customerIds) AND date >= $from';
// Ageing as of a past date needs the older invoices that were settled since. The extra day covers any time zone.
const INVOICES_SQL = `customer_id = ANY($customerIds)
  AND (date >= $from OR residual > 0 OR updated_at >= $from::date - 1)`;

const CONDITIONS_BY_COLLECTION = {
  orders: `customer_id = ANY($customerIds)
    AND (date >= $from OR id IN (SELECT order_id FROM invoices WHERE company_id = $companyId AND ${INVOICES_SQL}))`,
  invoices: INVOICES_SQL,
  creditNotes: DATED_SQL,
  payments: DATED_SQL,
  paymentReversals: DATED_SQL,
};

const BALANCE_EFFECTS_BY_COLLECTION = {
  invoices: 'total',
  creditNotes: '-total',
  payments: '-amount',
  paymentReversals: 'amount',
};

/** Sums `value` by customer over `sources`, each `{ collection, value, where }`. Returns a Map by customer id. */
async function sumByCustomer({ database, transaction }, sources, bind) {
  const selects = sources.map(
    ({ collection, value, where }) =>
      `SELECT customer_id, ${value} AS value FROM ${getTable(collection).name} WHERE company_id = $companyId AND ${where}`,
  );
  const sql = `SELECT customer_id, sum(value) FROM (${selects.join(' UNION ALL ')}) entries GROUP BY customer_id`;
  const rows = await selectRows(database, sql, bind, transaction);
  return new Map(rows.map((row) => [row.customer_id, Number(row.sum)]));
}

/** Returns the longest prefix of `bind.customerIds` that fits in one reply, which has at least one id. */
async function selectFittingCustomerIds(state, bind) {
  const sources = Object.entries(CONDITIONS_BY_COLLECTION).map(([collection, where]) => ({
    collection,
    value: 1,
    where,
  }));
  const countsByCustomer = await sumByCustomer(state, sources, bind);
  const fittingIds = [];
  let documentCount = 0;
  for (const customerId of bind.customerIds) {
    documentCount += countsByCustomer.get(customerId) ?? 0;
    if (fittingIds.length > 0 && documentCount > MAX_HISTORY_DOCUMENTS) break;
    fittingIds.push(customerId);
  }
  return fittingIds;
}

async function selectHistories(state, bind) {
  const where = 'customer_id = ANY($customerIds) AND date < $from';
  const sources = Object.entries(BALANCE_EFFECTS_BY_COLLECTION).map(([collection, value]) => ({
    collection,
    value,
    where,
  }));
  const balancesByCustomer = await sumByCustomer(state, sources, bind);
  return bind.customerIds.map((customerId) => ({
    customerId,
    from: bind.from,
    broughtForward: balancesByCustomer.get(customerId) ?? 0,
  }));
}

/** Returns the recent documents of a prefix of `body.customerIds`, and each one's balance before them. */
export function readCustomerHistories({ database, clock }, user, body) {
  const { customerIds } = parseInput(historySchema, body);
  return readSnapshot(database, async (transaction) => {
    const state = await selectPullState(database, user, transaction);
    const from = addDaysToDate(getDateInZone(clock.now(), state.timeZone), -HISTORY_DAYS);
    const requested = { companyId: user.companyId, customerIds, from };
    const bind = { ...requested, customerIds: await selectFittingCustomerIds(state, requested) };
    const changes = {};
    for (const [collection, where] of Object.entries(CONDITIONS_BY_COLLECTION)) {
      changes[collection] = await selectRecords(database, { user, collection, where, bind, transaction });
    }
    return { timestamp: state.lastCommitAt, histories: await selectHistories(state, bind), changes };
  });
}
