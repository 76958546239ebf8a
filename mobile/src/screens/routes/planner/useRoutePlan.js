import { findStop, getRoute, listPlannedCustomerIds, MAX_ROUTE_STOPS } from '@roadtill/core';
import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import { useToast } from '../../../hooks/index.js';
import { useRecordView } from '../../../store/index.js';

/** The stops being planned for `repId` on `date`. Until the first edit they follow the published route. */
export function useRoutePlan(repId, date) {
  const toast = useToast();
  const records = useRecordView();
  const [editedIds, setCustomerIds] = useState(null);
  const route = useMemo(() => getRoute(records, repId, date), [records, repId, date]);
  const publishedIds = useMemo(() => listPlannedCustomerIds(route), [route]);
  // A customer that is only in the sync queue can be discarded while the planner is open.
  const customerIds = useMemo(
    () => (editedIds ?? publishedIds).filter((id) => records.get('customers', id)),
    [editedIds, publishedIds, records],
  );
  const stops = useMemo(
    () =>
      customerIds.map((customerId, index) => ({
        customerId,
        customer: records.get('customers', customerId),
        seq: index + 1,
        state: findStop(route, customerId)?.state ?? 'planned',
      })),
    [customerIds, records, route],
  );

  function toggleCustomer(customerId) {
    const stop = stops[customerIds.indexOf(customerId)];
    if (stop?.state === 'visited') toast.showInfo(`${stop.customer.name} has been visited, so it stays on the route.`);
    else if (stop) setCustomerIds(customerIds.filter((id) => id !== customerId));
    else if (customerIds.length < MAX_ROUTE_STOPS) setCustomerIds([...customerIds, customerId]);
    else toast.showError(`A route can have at most ${MAX_ROUTE_STOPS} stops.`);
  }

  function moveCustomer(customerId, seq) {
    const otherIds = customerIds.filter((id) => id !== customerId);
    setCustomerIds([...otherIds.slice(0, seq - 1), customerId, ...otherIds.slice(seq - 1)]);
  }

  const isEdited = !dequal(customerIds, publishedIds);
  return { stops, customerIds, publishedIds, isEdited, setCustomerIds, toggleCustomer, moveCustomer };
}
