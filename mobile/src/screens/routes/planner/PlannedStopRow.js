import { hasPin } from '@roadtill/core';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Divider, Icon, IconButton, joinDetails, ListRow } from '../../../components/index.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { StopNumber } from '../StopRow.js';

const STATE_LABELS = { visited: 'Visited', skipped: 'Skipped' };

/** Returns the edits of one stop that need no dragging, for keyboards and screen readers. */
export function listStopActions({ stops, moveCustomer, toggleCustomer }, { customerId, seq, state }) {
  return [
    { icon: 'arrow-up', title: 'Move up', disabled: seq === 1, onPress: () => moveCustomer(customerId, seq - 1) },
    {
      icon: 'arrow-down',
      title: 'Move down',
      disabled: seq === stops.length,
      onPress: () => moveCustomer(customerId, seq + 1),
    },
    {
      icon: 'close',
      title: 'Remove',
      isDestructive: true,
      disabled: state === 'visited',
      onPress: () => toggleCustomer(customerId),
    },
  ];
}

/** The wide layout shows the stop's `actions` as buttons. On a phone a tap calls `onOpenMenu` instead. */
export function PlannedStopRow({ stop, actions, onOpenMenu }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const { customer, seq, state } = stop;
  const details = joinDetails(STATE_LABELS[state], !hasPin(customer) && 'No pin', customer.address);
  const controls = (
    <>
      {isWide &&
        actions.map(({ icon, title, disabled, onPress }) => (
          <IconButton
            key={title}
            icon={icon}
            size={18}
            tone="secondary"
            label={`${title}: ${customer.name}`}
            disabled={disabled}
            onPress={onPress}
          />
        ))}
      <Sortable.Handle>
        <View testID={`drag-handle-${customer.id}`} style={styles.handle}>
          <Icon name="reorder-three" tone="secondary" size={26} />
        </View>
      </Sortable.Handle>
    </>
  );

  return (
    <View style={styles.row}>
      <ListRow
        leading={<StopNumber stop={stop} />}
        title={customer.name}
        subtitle={details}
        subtitleLineCount={1}
        accessibilityHint={`Stop ${seq}. Opens its move and remove actions.`}
        onPress={isWide ? undefined : onOpenMenu}
        trailing={controls}
      />
      <Divider isInset />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  row: { backgroundColor: colors.card },
  handle: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
}));
