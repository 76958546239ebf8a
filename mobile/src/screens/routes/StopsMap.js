import { hasPin } from '@roadtill/core';
import { buildCustomerPin, RouteMap } from '../../maps/index.js';

const buildStopPin = ({ customer, seq, state, isCurrent }) =>
  buildCustomerPin(customer, isCurrent ? 'next' : state, seq);

/** A RouteMap of `stops`, joined in their planned order, among optional `otherCustomers`. */
export function StopsMap({ stops, otherCustomers = [], ...mapProps }) {
  const pinnedStops = stops.filter(({ customer }) => hasPin(customer));
  return (
    <RouteMap
      pins={[...otherCustomers.map((customer) => buildCustomerPin(customer)), ...pinnedStops.map(buildStopPin)]}
      path={pinnedStops.filter(({ state, isUnplanned }) => state !== 'skipped' && !isUnplanned).map(buildStopPin)}
      emptyMessage="None of these customers has a pin yet."
      {...mapProps}
    />
  );
}
