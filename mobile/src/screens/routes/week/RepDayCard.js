import { formatCount, getRouteProgress, isVisitUnderWay, VISITS_BY_ROUTE } from '@roadtill/core';
import { Avatar, Card, Icon, Row, Stack, Text } from '../../../components/index.js';
import { useName } from '../../../hooks/index.js';
import { useFormatters, useIndexedRecords, useServices, useToday } from '../../../store/index.js';
import { describeProgress, RouteProgressBar } from '../RouteProgress.js';

function RouteStatus({ route }) {
  const { clock } = useServices();
  const { formatTime } = useFormatters();
  const today = useToday();
  const openVisit = useIndexedRecords(VISITS_BY_ROUTE, route.id).find((visit) => isVisitUnderWay(visit, clock.now()));
  const nextStop = route.stops.find(({ state }) => state === 'planned');
  const customerName = useName('customers', (openVisit ?? nextStop)?.customerId);
  const hasMissedStops = Boolean(nextStop) && route.date < today;

  function describeStatus() {
    if (hasMissedStops) return `${formatCount(getRouteProgress(route).remainingCount, 'stop')} missed`;
    if (openVisit) return `At ${customerName} since ${formatTime(openVisit.createdAt)}`;
    if (!nextStop) return 'Finished';
    return `${nextStop.seq === 1 ? 'Starts at' : 'Next:'} ${customerName}`;
  }

  return (
    <Stack gap={6}>
      {route.date <= today && <RouteProgressBar route={route} />}
      <Text variant="caption" tone={hasMissedStops ? 'danger' : undefined}>
        {describeStatus()}
      </Text>
    </Stack>
  );
}

export function RepDayCard({ rep, route, onPress, style }) {
  const today = useToday();
  return (
    <Card onPress={onPress} style={style}>
      <Row gap={12}>
        <Avatar name={rep.displayName} tone={route ? 'success' : 'neutral'} />
        <Stack gap={0} flex={1}>
          <Text variant="strong" numberOfLines={2}>
            {rep.displayName}
          </Text>
          <Text variant="caption">{route ? describeProgress(route, today) : 'No route'}</Text>
        </Stack>
        {route && <Icon name="chevron-forward" size={18} tone="secondary" />}
        {!route && onPress && (
          <Text variant="label" tone="link">
            Plan
          </Text>
        )}
      </Row>
      {route && <RouteStatus route={route} />}
    </Card>
  );
}
