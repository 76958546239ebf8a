import { fork } from 'node:child_process';
import { parseInput, RuleError } from '@roadtill/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import { HttpError } from '../../middlewares/HttpError.js';
import { selectStoredRecords } from '../records/selectRecords.js';

const READER_URL = new URL('readerProcess.js', import.meta.url);
const READER_OPTIONS = {
  execArgv: ['--max-old-space-size=768'],
  timeout: 100_000,
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
};
const EXHAUSTION_REFUSAL = {
  code: 'limit_exceeded',
  message: 'This file is too large to read. Keep only the rows and columns to import.',
};
const MAX_COLUMNS_PER_FIELD = 12;

const limitConcurrency = pLimit(2);

const choicesSchema = z.object({
  mapping: z.record(z.string(), z.array(z.string()).max(MAX_COLUMNS_PER_FIELD, 'Choose fewer columns.')).optional(),
  answers: z.record(z.string(), z.string()).optional(),
});

function runReader(request) {
  return new Promise((resolve, reject) => {
    const reader = fork(READER_URL, READER_OPTIONS);
    reader.on('message', (reply) => (reply.error ? reject(reply.error) : resolve(reply)));
    reader.on('error', reject);
    // "close" follows any reply. A signal means the timeout, or that V8 ran out of memory.
    reader.on('close', (exitCode, signal) => {
      if (signal) resolve({ refusal: EXHAUSTION_REFUSAL });
      else reject(new Error(`The import reader exited with code ${exitCode} and no reply`));
    });
    reader.send(request);
  });
}

/**
 * Runs `readImportFile` in its own process, since a failed allocation on a worker thread would abort the server.
 * Returns the result and `readAt` as JSON text: cloning and serializing 100,000 rows would block the event loop.
 */
export async function readInSubprocess({ database, clock }, { companyId }, { kind, bytes, choices }) {
  const [{ currency }] = await selectStoredRecords(database, { companyId, collection: 'companies' });
  const options = { ...parseInput(choicesSchema, choices), kind, currency };
  const readAt = clock.now().toISOString();
  const { json, refusal } = await limitConcurrency(() => runReader({ bytes, options, readAt }));
  if (refusal?.code === 'limit_exceeded') throw new HttpError(413, refusal.code, refusal.message);
  if (refusal) throw new RuleError(refusal.code, refusal.message);
  return json;
}
