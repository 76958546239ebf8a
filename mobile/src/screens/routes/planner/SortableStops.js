import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { ActionSheet, Card } from '../../../components/index.js';
import { listStopActions, PlannedStopRow } from './PlannedStopRow.js';

const getCustomerId = (stop) => stop.customerId;

function StopActionSheet({ plan, stop, onClose }) {
  const startHere = {
    icon: 'flag',
    title: 'Make it the first stop',
    disabled: stop.seq === 1,
    onPress: () => plan.moveCustomer(stop.customerId, 1),
  };
  const actions = [startHere, ...listStopActions(plan, stop)].filter(({ disabled }) => !disabled);
  return <ActionSheet title={stop.customer.name} actions={actions} onClose={onClose} />;
}

/** `scrollRef` is the animated ref of the surrounding scroll view, which follows a drag past its edge. */
export function SortableStops({ plan, scrollRef }) {
  const [menuCustomerId, setMenuCustomerId] = useState(null);
  const menuStop = plan.stops.find(({ customerId }) => customerId === menuCustomerId);
  return (
    <Card isPadded={false}>
      <View style={styles.list}>
        <Sortable.Grid
          customHandle
          data={plan.stops}
          keyExtractor={getCustomerId}
          renderItem={({ item }) => (
            <PlannedStopRow
              stop={item}
              actions={listStopActions(plan, item)}
              onOpenMenu={() => setMenuCustomerId(item.customerId)}
            />
          )}
          onDragEnd={({ data }) => plan.setCustomerIds(data.map(getCustomerId))}
          scrollableRef={scrollRef}
          dragActivationDelay={0}
          overDrag="none"
          activeItemScale={1}
          enableActiveItemSnap={false}
        />
      </View>
      {menuStop && <StopActionSheet plan={plan} stop={menuStop} onClose={() => setMenuCustomerId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card clips the last row's divider.
  list: { marginBottom: -1 },
});
