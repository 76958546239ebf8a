import { setImmediate } from 'node:timers/promises';

/** Resolves once `condition()` is true. It uses no `setTimeout`, so it works while that is mocked. */
export async function waitUntil(condition, timeoutMs = 10_000) {
  const deadline = performance.now() + timeoutMs;
  while (!condition()) {
    if (performance.now() > deadline) throw new Error(`Condition not met within ${timeoutMs} ms: ${condition}`);
    await setImmediate();
  }
}
