/** Adds `listener` to `target` for each of `eventTypes`, and returns the function that removes it. */
export function subscribeToEvents(target, eventTypes, listener) {
  const controller = new AbortController();
  for (const eventType of eventTypes) target.addEventListener(eventType, listener, { signal: controller.signal });
  return () => controller.abort();
}
