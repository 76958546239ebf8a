import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { parseInput, RuleError } from '@roadtill/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import { HttpError } from '../../middlewares/HttpError.js';
import { selectStoredRecords } from '../records/selectRecords.js';

const WORKER_URL = new URL('readerWorker.js', import.meta.url);
const WORKER_OPTIONS = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: 768 } };
const READ_TIMEOUT_MS = 100_000;
const EXHAUSTION_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];
const MAX_COLUMNS_PER_FIELD = 12;

const limitConcurrency = pLimit(2);

const choicesSchema = z.object({
  mapping: z.record(z.string(), z.array(z.string()).max(MAX_COLUMNS_PER_FIELD, 'Choose fewer columns.')).optional(),
  answers: z.record(z.string(), z.string()).optional(),
});

async function runWorker(workerData) {
  const worker = new Worker(WORKER_URL, { ...WORKER_OPTIONS, workerData });
  try {
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(READ_TIMEOUT_MS) });
    return reply;
  } catch (error) {
    if (!EXHAUSTION_ERROR_CODES.includes(error.code)) throw error;
    const message = 'This file has too many cells to read. Keep only the rows and columns to import.';
    return { refusal: { code: 'limit_exceeded', message } };
  } finally {
    await worker.terminate();
  }
}

/**
 * Runs `readImportFile` on a thread with bounded memory and time. Returns its result and `readAt` as JSON text,
 * because cloning and serializing 100,000 rows would block the event loop.
 */
export async function readInWorker({ database, clock }, { companyId }, { kind, bytes, choices }) {
  const [{ currency }] = await selectStoredRecords(database, { companyId, collection: 'companies' });
  const options = { ...parseInput(choicesSchema, choices), kind, currency };
  const readAt = clock.now().toISOString();
  const { json, refusal } = await limitConcurrency(() => runWorker({ bytes, options, readAt }));
  if (refusal?.code === 'limit_exceeded') throw new HttpError(413, refusal.code, refusal.message);
  if (refusal) throw new RuleError(refusal.code, refusal.message);
  return json;
}
