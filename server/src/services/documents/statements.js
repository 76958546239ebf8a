import { buildStatement, idSchema, parseInput, RecordStore, RuleError, statementRangeSchema } from '@roadtill/core';
import { readSnapshot } from '../database/queries.js';
import { selectRecords } from '../records/selectRecords.js';

const statementQuerySchema = statementRangeSchema.safeExtend({ customerId: idSchema });

const DATED_SQL = 'customer_id = $customerId AND date >= $from';
const LATER_SQL = 'company_id = $companyId AND customer_id = $customerId AND date > $to';
const selectSettledIds = (table) =>
  `SELECT (json_array_elements(allocations) ->> 'invoiceId')::uuid FROM ${table} WHERE ${LATER_SQL}`;

// Ageing undoes what happened after `to`, so it also needs the older documents that those later ones refer to.
const CONDITIONS_BY_COLLECTION = {
  companies: 'TRUE',
  customers: 'id = $customerId',
  invoices: `customer_id = $customerId AND (date >= $from OR residual > 0
    OR id IN (${selectSettledIds('payments')} UNION ALL ${selectSettledIds('credit_notes')}))`,
  creditNotes: DATED_SQL,
  payments: `customer_id = $customerId
    AND (date >= $from OR id IN (SELECT payment_id FROM payment_reversals WHERE ${LATER_SQL}))`,
  paymentReversals: DATED_SQL,
};

/** Returns `{ statement, company, customer }` for `customerId`, `from` and `to` in `query`. */
export async function readStatement({ database }, user, query) {
  const bind = parseInput(statementQuerySchema, query);
  const records = new RecordStore();
  await readSnapshot(database, async (transaction) => {
    for (const [collection, where] of Object.entries(CONDITIONS_BY_COLLECTION)) {
      const selected = await selectRecords(database, { user, collection, where, bind, transaction });
      for (const record of selected) records.put(collection, record);
    }
  });
  const customer = records.get('customers', bind.customerId);
  if (!customer) throw new RuleError('not_found', 'That customer was not found.');
  const statement = buildStatement(records, { ...bind, historyFrom: bind.from });
  return { statement, company: records.get('companies', user.companyId), customer };
}
