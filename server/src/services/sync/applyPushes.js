import { randomUUID } from 'node:crypto';
import { prefetchOperation, PushProcessor, RecordsNotLoadedError, RuleError } from '@roadtill/core';
import { isDataError } from '../database/errors.js';
import { mapInTimeSlices } from '../records/timeSlices.js';

/** After this many operations, PostgreSQL writes the pushes applied so far while the next one is computed. */
const MIN_OPERATIONS_PER_FLUSH = 250;

function logOperationError(logger, error, { id, type }) {
  logger.error({ err: error, operationId: id, type }, 'Operation failed unexpectedly');
}

function prefetchPushes({ session, logger }, pushes) {
  const entries = pushes.flatMap(({ actorId, operations }) => operations.map((operation) => ({ actorId, operation })));
  return session.prefetchEach(entries, ({ actorId, operation }, records) => {
    try {
      prefetchOperation(operation, actorId, records);
    } catch (error) {
      // Prefetching only saves queries, so an error in it must not fail the other operations.
      logOperationError(logger, error, operation);
    }
  });
}

async function processOperation(context, operation) {
  for (;;) {
    try {
      return context.processor.process(operation);
    } catch (error) {
      if (!(error instanceof RecordsNotLoadedError)) throw error;
      // Besides the missing record, this follows references through records that earlier operations created.
      await prefetchPushes(context, [{ actorId: context.actorId, operations: [operation] }]);
    }
  }
}

/** Flushes inside a savepoint. Returns false, with the changes discarded, if the database rejects their values. */
async function tryFlush({ session, logger }, operation) {
  const execute = (sql) => session.database.query(sql, { transaction: session.transaction });
  await execute('SAVEPOINT operation');
  try {
    await session.flush();
  } catch (error) {
    if (!isDataError(error)) throw error;
    logOperationError(logger, error, operation);
    await execute('ROLLBACK TO SAVEPOINT operation; RELEASE SAVEPOINT operation');
    return false;
  }
  await execute('RELEASE SAVEPOINT operation');
  return true;
}

async function processAndFlushOperation(context, operation) {
  const result = await processOperation(context, operation);
  if (await tryFlush(context, operation)) return result;
  // Processing it again as a failure holds up its dependents and puts it on the review list.
  const error = new RuleError('not_stored', 'The server could not store this. Tell your Admin.');
  const failedResult = await processOperation(context, { error, ...operation });
  await tryFlush(context, operation);
  return failedResult;
}

async function applyPush({ session, logger, isolatesOperations }, { actorId, deviceId, operations }) {
  const processor = new PushProcessor({
    records: session.records,
    timestamp: session.timestamp,
    actorId,
    deviceId,
    createId: randomUUID,
    onUnexpectedError: (error, operation) => logOperationError(logger, error, operation),
  });
  const context = { session, logger, processor, actorId };
  const applyOne = isolatesOperations ? processAndFlushOperation : processOperation;
  const sortedOperations = operations.toSorted((left, right) => left.sequence - right.sequence);
  const results = await mapInTimeSlices(sortedOperations, (operation) => applyOne(context, operation));
  const resultsByOperation = new Map(sortedOperations.map((operation, index) => [operation, results[index]]));
  return operations.map((operation) => resultsByOperation.get(operation));
}

/**
 * Applies parsed `pushes` in one WriteSession, and returns `{ timestamp, results }` for each.
 *
 * @param {object} context `{ session, logger, isolatesOperations }`. With `isolatesOperations` each operation is
 *   written separately, and fails alone if the database rejects it.
 */
export async function applyPushes(context, pushes) {
  const { session } = context;
  await prefetchPushes(context, pushes);
  const resultLists = [];
  let unflushedCount = 0;
  for (const push of pushes) {
    if (unflushedCount >= MIN_OPERATIONS_PER_FLUSH) {
      await session.startFlush();
      unflushedCount = 0;
    }
    resultLists.push(await applyPush(context, push));
    unflushedCount += push.operations.length;
  }
  await session.flush();
  const timestamp = session.hasFlushedChanges ? session.timestamp : session.lastCommitAt;
  return resultLists.map((results) => ({ timestamp, results }));
}
