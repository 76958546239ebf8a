import { useNavigation } from '@react-navigation/native';
import { getRouteLengthMeters, sumDecimals } from '@roadtill/core';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Stat } from '../../components/index.js';
import { useFormatters, useToday } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { RouteProgressBar } from './RouteProgress.js';
import { StopsMap } from './StopsMap.js';

export function RouteOverview({ route, stops, position, onLocate }) {
  const navigation = useNavigation();
  const { isWide } = useTheme();
  const { formatDistance, formatMoney } = useFormatters();
  const hasStarted = route.date <= useToday();
  const visits = stops.flatMap((stop) => stop.visits);
  const plannedCustomers = stops.filter(({ isUnplanned }) => !isUnplanned).map(({ customer }) => customer);

  return (
    <Card isPadded={false}>
      <StopsMap
        stops={stops}
        height={isWide ? 440 : 240}
        position={position}
        onLocate={onLocate}
        onPinPress={(customerId) => navigation.navigate('Customer', { customerId })}
      />
      <Stack gap={10} style={styles.summary}>
        <Row gap={12} justify="space-between" wrap>
          <Stat label="Straight line" value={formatDistance(getRouteLengthMeters(plannedCustomers))} />
          {hasStarted && (
            <Stat label="Sold on visits" value={formatMoney(sumDecimals(visits, ({ salesTotal }) => salesTotal))} />
          )}
          {hasStarted && (
            <Stat label="Collected" value={formatMoney(sumDecimals(visits, ({ collectedTotal }) => collectedTotal))} />
          )}
        </Row>
        {hasStarted && <RouteProgressBar route={route} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 16, paddingTop: 12 },
});
