import { canDriveRoute, formatCount, isManager } from '@roadtill/core';
import {
  Banner,
  Button,
  ButtonRow,
  Columns,
  EmptyState,
  ErrorState,
  ListCard,
  Screen,
  Section,
  SkeletonList,
  StatusPill,
  Text,
} from '../../components/index.js';
import { useDialogs, useNameLookup } from '../../hooks/index.js';
import { usePosition } from '../../location/index.js';
import { useDocument, useFormatters, useToday, useUser } from '../../store/index.js';
import { DateStepper, useDateParam } from './DateStepper.js';
import { HandOverSheet } from './HandOverSheet.js';
import { RouteOverview } from './RouteOverview.js';
import { describeProgress } from './RouteProgress.js';
import { StopButtons } from './StopButtons.js';
import { StopMenu } from './StopMenu.js';
import { StopRow } from './StopRow.js';
import { UnplannedVisitButton } from './UnplannedVisitButton.js';
import { useReps } from './useReps.js';
import { useRouteStops } from './useRouteStops.js';

function HandOverBanner({ handedOver }) {
  const getUserName = useNameLookup('users');
  const names = [...new Set(handedOver.map(({ repId }) => getUserName(repId)))].join(', ');
  return (
    <Banner icon="swap-horizontal" message={`${formatCount(handedOver.length, 'stop')} handed over to ${names}`} />
  );
}

function ManagerButtons({ route, onEdit }) {
  const { showDialog } = useDialogs();
  const canHandOver = route.stops.some(({ state }) => state === 'planned');
  return (
    <ButtonRow>
      {canHandOver && (
        <Button
          kind="secondary"
          icon="swap-horizontal"
          title="Hand over"
          onPress={() => showDialog(HandOverSheet, { route })}
        />
      )}
      <Button title="Edit route" disabled={!onEdit} onPress={onEdit} />
    </ButtonRow>
  );
}

/** One rep's day: the rep drives it here, and a Manager follows it. */
export function RouteScreen({ navigation, route: { params } }) {
  const user = useUser();
  const today = useToday();
  const { formatWeekdayDate } = useFormatters();
  const getUserName = useNameLookup('users');
  const linkedRoute = useDocument('routes', params?.routeId).record;
  const [dateParam, setDateParam] = useDateParam();
  const date = linkedRoute?.date ?? dateParam;
  const repId = (isManager(user) && (linkedRoute?.repId ?? params?.repId)) || user.id;
  const { route, stops, isLoading, error, refetch } = useRouteStops(repId, date);
  const isDriving = canDriveRoute(user) && date === today;
  const { position, locate } = usePosition({ isEnabled: isDriving });
  const canChangeRoute = isManager(user) && date >= today;
  const isRepActive = useReps().some(({ id }) => id === repId);
  const planRoute = canChangeRoute && isRepActive && (() => navigation.navigate('RoutePlanner', { repId, date }));

  function changeDate(newDate) {
    if (linkedRoute) navigation.setParams({ routeId: undefined, repId });
    setDateParam(newDate);
  }

  function getRowProps({ state, customer }) {
    if (state !== 'planned') return {};
    if (isDriving) return { position, trailing: <StopMenu customer={customer} /> };
    return date < today ? { status: <StatusPill tone="danger" label="Missed" /> } : {};
  }

  function renderContent() {
    if (isLoading) return <SkeletonList rowCount={5} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (stops.length === 0) {
      return (
        <>
          <EmptyState
            icon="map"
            title="No route on this day"
            message={!isManager(user) && date >= today && 'It appears here once a Manager publishes it.'}
            action={planRoute && { title: 'Plan route', icon: 'add', onPress: planRoute }}
          />
          {isDriving && <UnplannedVisitButton />}
        </>
      );
    }
    return (
      <Columns>
        <RouteOverview key={route.id} route={route} stops={stops} position={position} onLocate={locate} />
        <Section title={describeProgress(route, today)}>
          <ListCard>
            {stops.map((stop) => (
              <StopRow key={stop.customerId} stop={stop} {...getRowProps(stop)} />
            ))}
          </ListCard>
          {isDriving && <UnplannedVisitButton />}
        </Section>
      </Columns>
    );
  }

  function renderFooter() {
    const currentStop = stops.find(({ isCurrent }) => isCurrent);
    if (isDriving && currentStop) {
      return (
        <>
          <Text variant="label" numberOfLines={1}>{`Stop ${currentStop.seq} · ${currentStop.customer.name}`}</Text>
          <StopButtons customer={currentStop.customer} />
        </>
      );
    }
    return canChangeRoute && stops.length > 0 && <ManagerButtons route={route} onEdit={planRoute} />;
  }

  return (
    <Screen width="full" title={repId === user.id ? 'Route' : getUserName(repId)} footer={renderFooter()}>
      <DateStepper unit="day" value={date} onChange={changeDate} format={formatWeekdayDate} />
      {route?.handedOver.length > 0 && <HandOverBanner handedOver={route.handedOver} />}
      {renderContent()}
    </Screen>
  );
}
