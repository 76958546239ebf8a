export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the latest of some ISO 8601 times, ignoring null and undefined. */
export function getLatestTime(...times) {
  return times.filter(Boolean).sort().at(-1);
}

export function subtractDays(time, dayCount) {
  return new Date(Date.parse(time) - dayCount * MILLISECONDS_PER_DAY).toISOString();
}

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

/** Returns an exponential delay with jitter, so that devices do not all return at once after an outage. */
export function getBackoffMs(failureCount) {
  const ceilingMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.round((ceilingMs * (1 + Math.random())) / 2);
}
