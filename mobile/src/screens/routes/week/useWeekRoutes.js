import { addDaysToDate, canDriveRoute, DEVICE_ROUTE_DAYS, getRouteId, ROUTE_LIST } from '@roadtill/core';
import { useEffect, useMemo } from 'react';
import { useSortedRecords } from '../../../hooks/index.js';
import { useDocumentList } from '../../../lists/index.js';
import { useToday } from '../../../store/index.js';

/** `reps` are the active ones and any other user with a route in `dates`. `findRoute` ignores empty routes. */
export function useWeekRoutes(dates) {
  const [from, to] = [dates[0], dates.at(-1)];
  const query = useMemo(() => ({ from, to }), [from, to]);
  const { records, isOffline, isLoading, isLoadingMore, error, loadMore, refetch } = useDocumentList(ROUTE_LIST, query);
  const isOnDevice = from >= addDaysToDate(useToday(), -DEVICE_ROUTE_DAYS);
  const users = useSortedRecords('users');

  useEffect(() => {
    if (!isOnDevice && !isLoadingMore && !error) loadMore?.();
  }, [isOnDevice, isLoadingMore, error, loadMore]);

  const routes = records.filter(({ stops }) => stops.length > 0);
  const routesById = new Map(routes.map((route) => [route.id, route]));
  return {
    reps: users.filter((user) => canDriveRoute(user) || routes.some(({ repId }) => repId === user.id)),
    findRoute: (repId, date) => routesById.get(getRouteId(repId, date)),
    isUnavailable: !isOnDevice && (isOffline || Boolean(error)),
    isLoading: !isOnDevice && (isLoading || Boolean(loadMore)),
    refetch,
  };
}
