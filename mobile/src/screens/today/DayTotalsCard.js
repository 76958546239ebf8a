import { computeTradeTotals, getDateInZone, getRouteProgress } from '@roadtill/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, joinDetails, Row, Stack, Stat, Text } from '../../components/index.js';
import { useCompany, useFormatters, useRecordView, useSyncStatus, useToday, useUser } from '../../store/index.js';

function LastSync() {
  const { isOnline, lastSyncAt } = useSyncStatus();
  const { timeZone } = useCompany();
  const { formatShortDate, formatTime } = useFormatters();
  const today = useToday();
  const syncDate = lastSyncAt && getDateInZone(lastSyncAt, timeZone);
  return (
    <Stack gap={0} align="flex-end" style={styles.stat}>
      {!isOnline && <Text variant="caption">Offline</Text>}
      {lastSyncAt && (
        <Text variant="caption">
          Last sync {syncDate === today ? formatTime(lastSyncAt) : formatShortDate(syncDate)}
        </Text>
      )}
    </Stack>
  );
}

/** `stops` are those of today's route, or undefined when routes are off. */
export function DayTotalsCard({ stops }) {
  const records = useRecordView();
  const { id: repId, warehouseIds } = useUser();
  const { currency } = useCompany();
  const { formatMoney } = useFormatters();
  const date = useToday();
  const { sold, collected, returned } = useMemo(
    () => computeTradeTotals(records, { date, repId, currency }),
    [records, date, repId, currency],
  );
  const vanName = warehouseIds.length === 1 && records.get('warehouses', warehouseIds[0])?.name;
  const { visitedCount, stopCount } = getRouteProgress({ stops: stops ?? [] });

  return (
    <Card>
      <Row align="flex-start" wrap>
        <Stat
          variant="figure"
          label={joinDetails('Sold today', vanName)}
          value={formatMoney(sold)}
          style={styles.figure}
        />
        <LastSync />
      </Row>
      <Row gap={12} wrap>
        <Stat label="Collected" value={formatMoney(collected)} style={styles.stat} />
        <Stat label="Returns" value={formatMoney(returned)} style={styles.stat} />
        {stops && (
          <Stat label="Visits" value={stopCount > 0 ? `${visitedCount} of ${stopCount}` : '0'} style={styles.stat} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  stat: { flexGrow: 1 },
});
