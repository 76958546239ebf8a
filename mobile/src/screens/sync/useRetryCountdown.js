import { useEffect, useReducer } from 'react';
import { useServices, useSyncStatus } from '../../store/index.js';

const MILLISECONDS_PER_SECOND = 1000;

/** Returns a sentence that counts down to the next attempt after a failed sync. */
export function useRetryCountdown() {
  const { clock } = useServices();
  const { nextRetryAt, isSyncing } = useSyncStatus();
  const [, rerender] = useReducer((tickCount) => tickCount + 1, 0);

  useEffect(() => {
    if (!nextRetryAt) return undefined;
    const timer = setInterval(rerender, MILLISECONDS_PER_SECOND);
    return () => clearInterval(timer);
  }, [nextRetryAt]);

  const seconds = Math.ceil((Date.parse(nextRetryAt) - clock.now().getTime()) / MILLISECONDS_PER_SECOND);
  return seconds > 0 && !isSyncing ? `Next try in ${seconds} s.` : 'Trying again…';
}
