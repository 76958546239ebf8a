import { getDistanceMeters, hasPin } from '@roadtill/core';

/** Returns up to `maxCount` of the `customers` with a pin, the nearest to `origin` first. `origin` is optional. */
export function listNearestCustomers(customers, origin, maxCount) {
  const pinnedCustomers = customers.filter(hasPin);
  return pinnedCustomers
    .map((customer) => ({ customer, meters: getDistanceMeters(origin ?? pinnedCustomers[0], customer) }))
    .sort((left, right) => left.meters - right.meters)
    .slice(0, maxCount)
    .map(({ customer }) => customer);
}
