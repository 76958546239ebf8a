import { hasPin } from '@roadtill/core';
import { useMemo, useState } from 'react';
import { Button, Sheet, Text } from '../../../components/index.js';
import { useName } from '../../../hooks/index.js';
import { usePosition } from '../../../location/index.js';
import { listNearestCustomers } from '../../../maps/index.js';
import { useRecords } from '../../../store/index.js';
import { StopsMap } from '../StopsMap.js';

// Each pin on the street map is a view of its own.
const MAX_PIN_COUNT = 300;

export function MapPickerSheet({ plan: { stops, customerIds, toggleCustomer }, onClose }) {
  const customers = useRecords('customers');
  const { position, locate } = usePosition({ isEnabled: false });
  const [origin] = useState(() => stops.map(({ customer }) => customer).findLast(hasPin));
  const [tappedId, setTappedId] = useState(null);
  const tappedName = useName('customers', tappedId);
  const nearestCustomers = useMemo(
    () => listNearestCustomers(customers, position ?? origin, MAX_PIN_COUNT),
    [customers, position, origin],
  );

  function handlePinPress(customerId) {
    toggleCustomer(customerId);
    setTappedId(customerId);
  }

  function describeSelection() {
    if (!tappedId) return 'Tap a dot to add or remove a customer.';
    const index = customerIds.indexOf(tappedId);
    return index < 0 ? `${tappedName} is not on the route` : `${tappedName} is stop ${index + 1}`;
  }

  const footer = (
    <>
      <Text variant="caption" aria-live="polite" numberOfLines={1}>
        {describeSelection()}
      </Text>
      <Button title="Done" amount={`${stops.length} chosen`} onPress={onClose} />
    </>
  );
  const subtitle =
    nearestCustomers.length === MAX_PIN_COUNT && `The ${MAX_PIN_COUNT} customers around ${nearestCustomers[0].name}`;
  return (
    <Sheet title="Add by pin" subtitle={subtitle} scroll={false} footer={footer} onClose={onClose}>
      <StopsMap
        stops={stops}
        otherCustomers={nearestCustomers.filter(({ id }) => !customerIds.includes(id))}
        position={position}
        emptyMessage="No customer has a pin yet."
        onLocate={locate}
        onPinPress={handlePinPress}
      />
    </Sheet>
  );
}
