import { shortenRoute } from '@roadtill/core';

/** Returns the customers of `stops`: those already dealt with, then the others in a short order from the last visit. */
export function shortenRemainingStops(stops, options) {
  const listCustomers = (isIncluded) => stops.filter(({ state }) => isIncluded(state)).map(({ customer }) => customer);
  const lastVisited = listCustomers((state) => state === 'visited').slice(-1);
  const remaining = shortenRoute([...lastVisited, ...listCustomers((state) => state === 'planned')], options);
  return [...listCustomers((state) => state !== 'planned'), ...remaining.slice(lastVisited.length)];
}
