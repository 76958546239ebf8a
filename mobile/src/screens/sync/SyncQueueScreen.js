import { DataList, EmptyState, Screen, Section, Text } from '../../components/index.js';
import { useClient, useFormatters, useQueue, useSyncStatus } from '../../store/index.js';
import { FailedItems } from './FailedItems.js';
import { QueueItemRow } from './QueueItemRow.js';
import { SyncProblemBanner } from './SyncProblemBanner.js';

const getItemKey = (item) => item.key;
const renderRow = (item) => <QueueItemRow item={item} />;

export function SyncQueueScreen() {
  const client = useClient();
  const { formatDateTime } = useFormatters();
  const { isOnline, lastSyncAt } = useSyncStatus();
  const items = useQueue();
  const failedItems = items.filter(({ state }) => state === 'failed');
  const waitingItems = items.filter(({ state }) => state !== 'failed');
  const syncAction = isOnline && { title: 'Sync now', onPress: client.syncNow };

  return (
    <Screen scroll={false} width="form">
      <DataList
        data={waitingItems}
        keyExtractor={getItemKey}
        renderRow={renderRow}
        header={
          <>
            <SyncProblemBanner offlineMessage="Your work is saved on this device, and syncs by itself when you’re back online." />
            {failedItems.length > 0 && <FailedItems items={failedItems} />}
            {waitingItems.length > 0 && <Section title="Waiting" action={syncAction} />}
          </>
        }
        empty={
          items.length === 0 ? (
            <EmptyState
              icon="cloud-done"
              title="Nothing is waiting"
              message="The office has everything you saved on this device."
              action={syncAction && { ...syncAction, kind: 'secondary' }}
            />
          ) : null
        }
        footer={
          <Text variant="caption" align="center">
            Last synced {formatDateTime(lastSyncAt)}
          </Text>
        }
      />
    </Screen>
  );
}
