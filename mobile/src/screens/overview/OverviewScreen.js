import { Banner, Columns, Screen, StatTiles } from '../../components/index.js';
import { useTodayStats } from '../../lists/index.js';
import { useFormatters, useSyncStatus } from '../../store/index.js';
import { SetupChecklist } from '../admin/index.js';
import { DecisionsSection } from './DecisionsSection.js';
import { OverdueSection } from './OverdueSection.js';
import { RepsSection } from './RepsSection.js';
import { UnsyncedPhonesSection } from './UnsyncedPhonesSection.js';

function LastSyncBanner() {
  const { isOnline, error, lastSyncAt } = useSyncStatus();
  const { formatDateTime } = useFormatters();
  if ((isOnline && !error) || !lastSyncAt) return null;
  return <Banner tone="attention" icon="cloud-offline" message={`As of last sync, ${formatDateTime(lastSyncAt)}.`} />;
}

export function OverviewScreen() {
  const stats = useTodayStats();
  return (
    <Screen width="full">
      <LastSyncBanner />
      <SetupChecklist />
      <StatTiles stats={stats} />
      <DecisionsSection />
      <RepsSection />
      <Columns>
        <OverdueSection />
        <UnsyncedPhonesSection />
      </Columns>
    </Screen>
  );
}
