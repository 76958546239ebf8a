/** Leaves time to show the result within the 15 seconds that a rep may be kept waiting. */
const FIX_TIMEOUT_MS = 14_000;
const MAX_FIX_AGE_MS = 30_000;
const STALE_RETRY_DELAY_MS = 1000;

/**
 * Asks the `location` service for a current fix. Resolves with `{ position }`, or with `{ failure }`, one of
 * "permission_denied", "unavailable", "mocked", "stale" and "timeout". A refused fix is never returned.
 */
export function getFreshFix({ location, clock }, timeoutMs = FIX_TIMEOUT_MS) {
  return new Promise((resolve) => {
    let isSettled = false;
    let retryTimer;
    const timeoutTimer = setTimeout(() => settle({ failure: retryTimer ? 'stale' : 'timeout' }), timeoutMs);

    function settle(result) {
      isSettled = true;
      clearTimeout(timeoutTimer);
      clearTimeout(retryTimer);
      resolve(result);
    }

    async function requestFix() {
      try {
        const { lat, lng, accuracyM, timestamp, isMocked } = await location.getPosition();
        if (isSettled) return;
        if (isMocked) settle({ failure: 'mocked' });
        else if (clock.now().getTime() - timestamp <= MAX_FIX_AGE_MS) settle({ position: { lat, lng, accuracyM } });
        // A receiver that is still starting up answers with its last known fix.
        else retryTimer = setTimeout(requestFix, STALE_RETRY_DELAY_MS);
      } catch (error) {
        settle({ failure: error.code === 'permission_denied' ? 'permission_denied' : 'unavailable' });
      }
    }

    requestFix();
  });
}
