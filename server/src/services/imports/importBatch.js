import { randomUUID } from 'node:crypto';
import {
  createFormatters,
  createListSchema,
  idSchema,
  IMPORT_KINDS,
  parseInput,
  parseOperation,
  timeSchema,
} from '@roadtill/core';
import { z } from 'zod';
import { readSnapshot } from '../database/queries.js';
import { mapInTimeSlices } from '../records/timeSlices.js';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';
import { WriteSession } from '../records/WriteSession.js';
import { applyPushes } from '../sync/applyPushes.js';
import { openingBalancePlanner } from './plans/planOpeningBalances.js';
import { customerPlanner, productPlanner } from './plans/planSaves.js';
import { stockPlanner } from './plans/planStockCount.js';

// A planner has the `schema` of a row's values, and `planRows(values, context)`, which returns for each row
// `{ status, label?, message?, before?, after?, operation? }`. Several rows can share one operation.
const PLANNERS = {
  customers: customerPlanner,
  products: productPlanner,
  stock: stockPlanner,
  invoices: openingBalancePlanner,
};

/** Keeps its changes in memory, so it needs no lock and stores nothing. */
class PreviewSession extends WriteSession {
  flush = async () => {};
  startFlush = this.flush;
}

function parseBatch(kind, body) {
  const rowSchema = z.object({ rowNumber: z.int().min(1), values: z.looseObject({}) });
  const batchSchema = z.object({
    rows: createListSchema(rowSchema, { noun: 'row', max: IMPORT_KINDS[kind].batchSize }),
    warehouseId: idSchema.nullish(),
    countedAt: timeSchema.nullish(),
  });
  const { rows, ...settings } = parseInput(batchSchema, body);
  const parseRow = ({ rowNumber, values }) => {
    const { data, error } = PLANNERS[kind].schema.safeParse(values);
    return { rowNumber, values: data, message: error?.issues[0].message };
  };
  return { ...settings, kind, rows: rows.map(parseRow) };
}

/** Pushes the operations of `plans` and returns each plan's result, which is a refusal if its operation failed. */
async function pushPlans(plans, { session, logger, user }) {
  const steps = [...new Set(plans.map(({ operation }) => operation).filter(Boolean))];
  const operations = await mapInTimeSlices(steps.entries(), ([sequence, step]) =>
    parseOperation({ id: randomUUID(), sequence, createdAt: session.timestamp, ...step }),
  );
  const [{ results }] = await applyPushes({ session, logger }, [{ actorId: user.id, deviceId: 'import', operations }]);
  const errorsByStep = new Map(steps.map((step, index) => [step, results[index].error]));
  return plans.map(({ operation, ...result }) => {
    const error = errorsByStep.get(operation);
    return error ? { status: 'refused', label: result.label, message: error.details?.reason ?? error.message } : result;
  });
}

async function runBatch({ kind, rows, warehouseId, countedAt }, context) {
  const { session, user } = context;
  const company = await session.run((records) => records.get('companies', user.companyId));
  const validRows = rows.filter(({ values }) => values);
  const plans = await PLANNERS[kind].planRows(
    validRows.map(({ values }) => values),
    { session, company, formatters: createFormatters(company), warehouseId, countedAt: countedAt ?? session.timestamp },
  );
  const results = await pushPlans(plans, context);
  const resultsByRow = new Map(validRows.map((row, index) => [row, results[index]]));
  const getResult = (row) => resultsByRow.get(row) ?? { status: 'refused', message: row.message };
  return { results: rows.map((row) => ({ rowNumber: row.rowNumber, ...getResult(row) })) };
}

/** Returns the `{ results }` that `applyBatch` would give now, and writes nothing. */
export function previewBatch({ database, clock, logger }, user, kind, body) {
  const batch = parseBatch(kind, body);
  return readSnapshot(database, (transaction) => {
    const timestamp = clock.now().toISOString();
    const session = new PreviewSession({ database, companyId: user.companyId, transaction, timestamp });
    return runBatch(batch, { session, logger, user });
  });
}

/** Matches and writes the rows of `body` under the company's lock, so repeated or concurrent calls add nothing twice. */
export function applyBatch(dependencies, user, kind, body) {
  const batch = parseBatch(kind, body);
  const { logger } = dependencies;
  return writeCompanyRecords(dependencies, user.companyId, (session) => runBatch(batch, { session, logger, user }));
}
