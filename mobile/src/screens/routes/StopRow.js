import { getDistanceMeters, hasPin, sumDecimals } from '@roadtill/core';
import { StyleSheet } from 'react-native';
import { Avatar, joinDetails, ListRow, Row, Text } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { VisitDetails } from './visit/VisitDetails.js';
import { VisitStatusPill } from './visit/VisitStatusPill.js';

export function StopNumber({ stop: { seq, state, isCurrent } }) {
  const restingTone = state === 'visited' ? 'success' : 'neutral';
  return <Avatar text={seq} size={32} tone={isCurrent ? 'attention' : restingTone} />;
}

/** A row for a stop from listRouteStops, which opens the customer. With `position` it shows the distance there. */
export function StopRow({ stop, position, ...rowProps }) {
  const { isNarrow } = useTheme();
  const linkTo = useScreenLink();
  const { formatDistance, formatMoney } = useFormatters();
  const { customer, customerId, state } = stop;
  const visits = state === 'planned' ? [] : stop.visits;
  const salesTotal = sumDecimals(visits, (visit) => visit.salesTotal);
  const distance = hasPin(customer) ? position && formatDistance(getDistanceMeters(position, customer)) : 'No pin';
  const status = visits.length > 0 && <VisitStatusPill visit={visits.at(-1)} />;
  const value = salesTotal > 0 ? formatMoney(salesTotal) : undefined;

  return (
    <ListRow
      leading={<StopNumber stop={stop} />}
      title={customer.name}
      subtitle={visits.length === 0 && joinDetails(customer.address, distance)}
      {...(!isNarrow && { status, value })}
      onPress={linkTo('Customer', { customerId })}
      {...rowProps}
    >
      {visits.map((visit) => (
        <VisitDetails key={visit.id} visit={visit} />
      ))}
      {isNarrow && status && (
        <Row justify="space-between" wrap style={styles.result}>
          {status}
          <Text variant="amount">{value}</Text>
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  result: { marginTop: 4 },
});
