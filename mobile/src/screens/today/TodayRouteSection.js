import { isInvoiceOverdue, OPEN_INVOICES_BY_CUSTOMER } from '@roadtill/core';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, ListCard, ListRow, Section, StatusPill } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { usePosition } from '../../location/index.js';
import { useIndexedRecords, useToday } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { describeProgress } from '../routes/RouteProgress.js';
import { StopButtons } from '../routes/StopButtons.js';
import { StopRow } from '../routes/StopRow.js';
import { StopsMap } from '../routes/StopsMap.js';
import { UnplannedVisitButton } from '../routes/UnplannedVisitButton.js';

const UPCOMING_STOP_COUNT = 2;

function CurrentStop({ stop, position }) {
  const today = useToday();
  const openInvoices = useIndexedRecords(OPEN_INVOICES_BY_CUSTOMER, stop.customerId);
  const isOverdue = stop.state === 'planned' && openInvoices.some((invoice) => isInvoiceOverdue(invoice, today));
  return (
    <>
      <StopRow
        stop={stop}
        position={position}
        {...(isOverdue && { status: <StatusPill tone="danger" label="Overdue" /> })}
      />
      <View style={styles.buttons}>
        <StopButtons customer={stop.customer} size="small" />
      </View>
    </>
  );
}

function NoStopLeft({ route }) {
  const today = useToday();
  const wasPlanned = route?.stops.some(({ isUnplanned }) => !isUnplanned);
  return (
    <>
      {wasPlanned ? (
        <ListRow
          leading={<Avatar icon="checkmark-done" />}
          title="Route finished"
          subtitle={describeProgress(route, today)}
        />
      ) : (
        <ListRow
          leading={<Avatar icon="map" tone="neutral" />}
          title="No route planned for today"
          subtitle="You can still check in and sell at any customer."
        />
      )}
      <View style={styles.buttons}>
        <UnplannedVisitButton />
      </View>
    </>
  );
}

export function TodayRouteSection({ route, stops }) {
  const linkTo = useScreenLink();
  const { isWide } = useTheme();
  const hasStops = stops.length > 0;
  const { position } = usePosition({ isEnabled: hasStops });
  const openRoute = linkTo('Route');
  const currentStop = stops.find(({ isCurrent }) => isCurrent);
  const upcomingStops = stops.filter(({ state, isCurrent }) => state === 'planned' && !isCurrent);
  const linkTitle = stops.length > 1 ? `All ${stops.length} stops` : 'Open route';

  return (
    <Section title="Today’s route" action={{ title: hasStops ? linkTitle : 'Other days', onPress: openRoute }}>
      <Card isPadded={false}>
        {hasStops && (
          <StopsMap
            stops={stops}
            position={position}
            height={isWide ? 300 : 168}
            isZoomable={false}
            onMapPress={() => openRoute()}
          />
        )}
        {currentStop ? <CurrentStop stop={currentStop} position={position} /> : <NoStopLeft route={route} />}
      </Card>
      <ListCard>
        {upcomingStops.slice(0, UPCOMING_STOP_COUNT).map((stop) => (
          <StopRow key={stop.customerId} stop={stop} position={position} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: 16, paddingBottom: 16, paddingTop: 2 },
});
