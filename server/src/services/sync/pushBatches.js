import { isDataError } from '../database/errors.js';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';
import { applyPushes } from './applyPushes.js';

/** The most operations plus document lines in a batch of several pushes. It bounds memory and lock time. */
const MAX_BATCH_SIZE = 10_000;

/** For each database, the batch of each company that is still waiting for the lock. */
const openBatchesByDatabase = new WeakMap();

function getPushSize({ operations }) {
  return operations.reduce((size, { payload }) => size + 1 + (payload?.lines?.length ?? 0), 0);
}

async function commitBatch(dependencies, companyId, { pushes, close }) {
  const { logger } = dependencies;
  const commit = ({ isolatesOperations }) =>
    writeCompanyRecords(dependencies, companyId, (session) => {
      close();
      return applyPushes({ session, logger, isolatesOperations }, pushes);
    });
  try {
    return await commit({ isolatesOperations: false });
  } catch (error) {
    close();
    if (!isDataError(error)) throw error;
    return commit({ isolatesOperations: true });
  }
}

function openBatch(dependencies, companyId, openBatches) {
  const batch = {
    pushes: [],
    size: 0,
    close() {
      if (openBatches.get(companyId) === batch) openBatches.delete(companyId);
    },
  };
  openBatches.set(companyId, batch);
  batch.replies = commitBatch(dependencies, companyId, batch);
  return batch;
}

/** Commits a parsed `push` in one transaction with the company's other pushes that are waiting for the lock. */
export async function commitPush(dependencies, companyId, push) {
  const { database } = dependencies;
  if (!openBatchesByDatabase.has(database)) openBatchesByDatabase.set(database, new Map());
  const openBatches = openBatchesByDatabase.get(database);

  const size = getPushSize(push);
  let batch = openBatches.get(companyId);
  if (!batch || batch.size + size > MAX_BATCH_SIZE) batch = openBatch(dependencies, companyId, openBatches);
  const position = batch.pushes.length;
  batch.pushes.push(push);
  batch.size += size;
  return (await batch.replies)[position];
}
