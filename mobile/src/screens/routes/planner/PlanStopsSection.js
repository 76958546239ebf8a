import { formatCount } from '@roadtill/core';
import { Button, ButtonRow, Card, CustomerPicker, EmptyState, Section } from '../../../components/index.js';
import { useDialogs, useDisclosure } from '../../../hooks/index.js';
import { CopyDaySheet } from './CopyDaySheet.js';
import { MapPickerSheet } from './MapPickerSheet.js';
import { SortableStops } from './SortableStops.js';

export function PlanStopsSection({ plan, repId, date, scrollRef }) {
  const { confirm } = useDialogs();
  const customerPicker = useDisclosure();
  const mapPicker = useDisclosure();
  const copySheet = useDisclosure();
  const hasStops = plan.stops.length > 0;
  const stopCount = formatCount(plan.stops.length, 'stop');
  const addAction = { title: 'Add customers', onPress: customerPicker.open };

  async function copyStops(customerIds) {
    const question = { title: `Replace the ${stopCount} here?`, confirmTitle: 'Replace' };
    if (!hasStops || (await confirm(question))) plan.setCustomerIds(customerIds);
  }

  return (
    <Section title={hasStops ? stopCount : 'Stops'} action={hasStops && addAction}>
      {hasStops ? (
        <SortableStops plan={plan} scrollRef={scrollRef} />
      ) : (
        <Card isPadded={false}>
          <EmptyState
            icon="map"
            title="No stops yet"
            message="Add them in any order. Shorten sorts them afterwards."
            action={{ ...addAction, icon: 'add' }}
          />
        </Card>
      )}
      <ButtonRow>
        <Button kind="secondary" size="small" icon="location" title="Add by pin" onPress={mapPicker.open} />
        <Button kind="secondary" size="small" icon="copy" title="Copy a day" onPress={copySheet.open} />
      </ButtonRow>
      <CustomerPicker
        title="Add customers"
        isOpen={customerPicker.isOpen}
        selectedIds={plan.customerIds}
        onSelect={({ id }) => plan.toggleCustomer(id)}
        onClose={customerPicker.close}
      />
      {mapPicker.isOpen && <MapPickerSheet plan={plan} onClose={mapPicker.close} />}
      {copySheet.isOpen && <CopyDaySheet repId={repId} date={date} onCopy={copyStops} onClose={copySheet.close} />}
    </Section>
  );
}
