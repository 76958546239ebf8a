import { getLatestTime } from '../time.js';

// A previous operation that is further ahead than this was made on a wrong clock, which must not date later ones.
const MAX_CLOCK_STEP_MS = 3_600_000;

function getCreatedAt({ services, cache, queue }) {
  const time = getLatestTime(services.clock.now().toISOString(), cache.timestamp);
  const previousMs = Date.parse(queue.listEntries().at(-1)?.operation.createdAt);
  const leadMs = previousMs - Date.parse(time);
  // Stock counts and day closes tell what came before them by time, so commits must not tie.
  return leadMs >= 0 && leadMs <= MAX_CLOCK_STEP_MS ? new Date(previousMs + 1).toISOString() : time;
}

/**
 * Returns `{ createdAt, seenAt }` for a commit's step. A correction keeps the times of what it corrects, so a Monday
 * sale that is fixed on Tuesday stays Monday's.
 */
export function getOperationTimes(replica, { type, predecessor, positionId }) {
  if (positionId && predecessor?.operation.type === type) {
    return { createdAt: predecessor.operation.createdAt, seenAt: predecessor.operation.seenAt };
  }
  return { createdAt: getCreatedAt(replica), seenAt: replica.cache.timestamp };
}
