/**
 * Returns a TanStack Query `staleTime` under which a sync does not refetch a query that is running, or that succeeded
 * less than `intervalMs` ago. In a busy company, syncs would otherwise restart a slow query before it ever finishes.
 */
export function throttleRefetch(intervalMs) {
  return ({ state: { fetchStatus, status, dataUpdatedAt } }) => {
    const isRecent = status === 'success' && Date.now() - dataUpdatedAt < intervalMs;
    return fetchStatus === 'fetching' || isRecent ? 'static' : 0;
  };
}
