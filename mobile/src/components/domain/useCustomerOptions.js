import { getRouteId } from '@roadtill/core';
import { useMemo } from 'react';
import { useCurrentVisit, useSortedRecords } from '../../hooks/index.js';
import { useRecord, useToday, useUser } from '../../store/index.js';
import { Avatar } from '../base/Avatar.js';
import { joinDetails } from '../base/joinDetails.js';
import { StatusPill } from '../base/StatusPill.js';

/** Returns a Map from customer id to StatusPill props: the visited customer, then the planned stops in route order. */
function buildStopPills(route, visitedCustomerId) {
  const pills = new Map(visitedCustomerId ? [[visitedCustomerId, { label: 'Checked in', tone: 'success' }]] : []);
  for (const { customerId, seq, state } of route?.stops ?? []) {
    if (state === 'planned' && !pills.has(customerId)) pills.set(customerId, { label: `Stop ${seq}`, tone: 'neutral' });
  }
  return pills;
}

function moveToFront(records, ids) {
  const firstRecords = records.filter(({ id }) => ids.has(id));
  const idOrder = [...ids];
  firstRecords.sort((left, right) => idOrder.indexOf(left.id) - idOrder.indexOf(right.id));
  return [...firstRecords, ...records.filter(({ id }) => !ids.has(id))];
}

/**
 * Returns the `customers` to choose from, with the user's current visit and remaining stops first and the rest by
 * name, and `describeCustomer(customer)`, which returns ListRow props.
 */
export function useCustomerOptions() {
  const sortedCustomers = useSortedRecords('customers');
  const route = useRecord('routes', getRouteId(useUser().id, useToday()));
  const visitedCustomerId = useCurrentVisit()?.customerId;
  const pills = useMemo(() => buildStopPills(route, visitedCustomerId), [route, visitedCustomerId]);
  const customers = useMemo(() => moveToFront(sortedCustomers, new Set(pills.keys())), [sortedCustomers, pills]);

  const describeCustomer = ({ id, name, code, address }) => ({
    leading: <Avatar name={name} />,
    title: name,
    subtitle: joinDetails(code, address),
    status: pills.has(id) ? <StatusPill {...pills.get(id)} /> : undefined,
  });
  return { customers, describeCustomer };
}
