import { formatCount, getRouteProgress } from '@roadtill/core';
import { joinDetails, ProgressBar } from '../../components/index.js';

export function describeProgress(route, today) {
  const { stopCount, visitedCount, skippedCount } = getRouteProgress(route);
  if (route.date > today) return formatCount(stopCount, 'stop');
  return joinDetails(`${visitedCount} of ${stopCount} visited`, skippedCount > 0 && `${skippedCount} skipped`);
}

export function RouteProgressBar({ route }) {
  const { stopCount, remainingCount } = getRouteProgress(route);
  return <ProgressBar label="Stops done" value={1 - remainingCount / stopCount} />;
}
