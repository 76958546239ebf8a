import { getDistanceMeters } from '@roadtill/core';
import { useMemo } from 'react';
import { useFormatters, useRecords } from '../store/index.js';
import { listNearestCustomers } from './listNearestCustomers.js';
import { buildCustomerPin } from './pins.js';

/** The sketch has no streets, so the customers nearest to `origin` serve as landmarks. */
export function useLandmarks(origin, count) {
  const customers = useRecords('customers');
  const { formatDistance } = useFormatters();
  const { lat, lng } = origin ?? {};
  const otherCustomers = useMemo(
    () => customers.filter((customer) => customer.lat !== lat || customer.lng !== lng),
    [customers, lat, lng],
  );
  const landmarkPins = useMemo(() => {
    const center = lat === undefined ? undefined : { lat, lng };
    return listNearestCustomers(otherCustomers, center, count).map((customer) => buildCustomerPin(customer));
  }, [otherCustomers, lat, lng, count]);

  /** Returns text such as "120 m from Corner Pantry", which exposes swapped or mistyped coordinates. */
  function describeLocation(point) {
    const [nearest] = listNearestCustomers(landmarkPins, point, 1);
    return nearest && `${formatDistance(getDistanceMeters(point, nearest))} from ${nearest.title}`;
  }

  return { landmarkPins, describeLocation };
}
