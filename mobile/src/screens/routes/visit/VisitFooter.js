import { findStop, getRouteId, VISIT_OUTCOME_LABELS } from '@roadtill/core';
import { StyleSheet } from 'react-native';
import { Button, joinDetails, Row, Stack, Text } from '../../../components/index.js';
import { useFormatters, useRecord, useToday, useUser } from '../../../store/index.js';
import { useVisitActions } from './useVisitActions.js';

function describeStop(route, stop, { formatTime }) {
  if (!stop) return ['Not on today’s route', 'An unplanned visit'];
  if (stop.state === 'planned') return [`Stop ${stop.seq} of ${route.stops.length}`, 'On today’s route'];
  if (stop.state === 'skipped') return ['Skipped today', 'You can still visit'];
  return ['Visited today', joinDetails(formatTime(stop.checkInAt), VISIT_OUTCOME_LABELS[stop.outcome])];
}

/** The footer of a customer's screen, for a user for whom core's `canVisitCustomers` holds. */
export function VisitFooter({ customer }) {
  const formatters = useFormatters();
  const { currentVisit, checkIn, checkOut } = useVisitActions();
  const route = useRecord('routes', getRouteId(useUser().id, useToday()));
  const stop = route && findStop(route, customer.id);
  const isCheckedIn = currentVisit?.customerId === customer.id;
  const [title, caption] = isCheckedIn
    ? ['Visit in progress', `Checked in ${formatters.formatTime(currentVisit.createdAt)}`]
    : describeStop(route, stop, formatters);

  return (
    <Row gap={12}>
      <Stack gap={0} flex={1}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </Stack>
      <Button
        kind={stop?.state === 'planned' ? 'primary' : 'secondary'}
        title={isCheckedIn ? 'Check out' : 'Check in'}
        onPress={isCheckedIn ? checkOut : () => checkIn(customer)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '42%' },
});
