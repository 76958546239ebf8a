import { setImmediate } from 'node:timers/promises';

// A large statement takes several turns of the event loop to send, and PostgreSQL waits through each slice between.
const TIME_SLICE_MS = 0.5;

/** Maps `items` one at a time, yielding to the event loop regularly so that a long push does not delay other requests. */
export async function mapInTimeSlices(items, transform) {
  const results = [];
  let deadline = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    results.push(await transform(item));
    if (performance.now() > deadline) {
      await setImmediate();
      deadline = performance.now() + TIME_SLICE_MS;
    }
  }
  return results;
}
