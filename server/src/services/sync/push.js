import { createTextSchema, LIMITS, parseInput, timeSchema } from '@roadtill/core';
import { z } from 'zod';
import { HttpError } from '../../middlewares/HttpError.js';
import { assertKnownCommit } from '../records/commits.js';
import { KeyedQueue } from '../records/KeyedQueue.js';
import { mapInTimeSlices } from '../records/timeSlices.js';
import { parsePushedOperation } from './parsePushedOperation.js';
import { commitPush } from './pushBatches.js';

const pushSchema = z.object({
  deviceId: createTextSchema('Device id', { min: 1, max: 100 }),
  operations: z.custom(Array.isArray, 'Expected a list of operations.'),
  checkpoint: timeSchema.nullish(),
});

// Parsing one push at a time lets the first reach the database while the others are still being parsed.
const parseQueue = new KeyedQueue();

function parseOperations(companyId, inputs) {
  return parseQueue.add(companyId, () => mapInTimeSlices(inputs, parsePushedOperation));
}

/** Ids are stored in lower case, but a sender matches results by each id as it wrote it. */
function restoreSentIds({ timestamp, results }, sentIds) {
  return { timestamp, results: results.map((result, index) => ({ ...result, id: result.id && sentIds[index] })) };
}

/** Applies the untrusted `body` of a push as `user`. Returns `{ timestamp, results }`, with results in request order. */
export async function pushOperations(dependencies, user, body) {
  const { deviceId, operations: inputs, checkpoint } = parseInput(pushSchema, body);
  if (inputs.length > LIMITS.pushOperations) {
    const message = `A push can have at most ${LIMITS.pushOperations.toLocaleString('en-US')} operations.`;
    throw new HttpError(413, 'limit_exceeded', message);
  }
  if (checkpoint) await assertKnownCommit(dependencies.database, user.companyId, checkpoint);
  const operations = await parseOperations(user.companyId, inputs);
  const sentIds = inputs.map((input) => input?.id);
  // Not awaited, so that the unparsed `body` is released while the push waits for its commit.
  return commitPush(dependencies, user.companyId, { actorId: user.id, deviceId, operations }).then((reply) =>
    restoreSentIds(reply, sentIds),
  );
}
