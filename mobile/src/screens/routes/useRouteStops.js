import {
  addDaysToDate,
  compareStrings,
  DEVICE_ROUTE_DAYS,
  getRouteId,
  isVisitUnderWay,
  VISITS_BY_ROUTE,
} from '@roadtill/core';
import { useDocument, useServices, useToday } from '../../store/index.js';

function listRouteStops(records, route, { today, now }) {
  if (!route) return [];
  const visits = [...records.find(VISITS_BY_ROUTE, route.id)].sort((left, right) =>
    compareStrings(left.createdAt, right.createdAt),
  );
  const current =
    visits.find((visit) => isVisitUnderWay(visit, now)) ?? route.stops.find(({ state }) => state === 'planned');
  return route.stops.map((stop) => ({
    ...stop,
    customer: records.get('customers', stop.customerId),
    visits: visits.filter(({ customerId }) => customerId === stop.customerId),
    isCurrent: route.date === today && stop.customerId === current?.customerId,
  }));
}

/**
 * Returns a rep's `route` on `date`, from the server if it is too old for the device. Each of its `stops` has its
 * `customer` and `visits`. `isCurrent` marks today's stop that is being visited, or else the next one.
 */
export function useRouteStops(repId, date) {
  const { clock } = useServices();
  const today = useToday();
  const routeId = getRouteId(repId, date);
  const isOnDevice = date >= addDaysToDate(today, -DEVICE_ROUTE_DAYS);
  const { records, isLoading, error, refetch } = useDocument('routes', isOnDevice ? undefined : routeId);
  const route = records.get('routes', routeId);
  const stops = listRouteStops(records, route, { today, now: clock.now() });
  return { route, stops, isLoading, error: error?.status === 404 ? null : error, refetch };
}
