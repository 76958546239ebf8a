import { formatCount } from '@roadtill/core';
import { useEffect } from 'react';
import { useToast } from '../../hooks/index.js';
import { StorageFullError, useClient } from '../../store/index.js';

/** Announces what a sync did without being asked. A save that syncs at once needs no word beyond the badge. */
export function SyncToasts() {
  const client = useClient();
  const toast = useToast();

  useEffect(() => {
    let hasBacklog = false;
    return client.store.subscribe(({ session, sync }, previous) => {
      if (session.status !== 'ready' || previous.session.status !== 'ready') {
        hasBacklog = false;
        return;
      }
      hasBacklog ||= previous.sync.pendingCount > 0 && (!previous.sync.isOnline || Boolean(previous.sync.error));
      const newFailureCount = sync.failedCount - previous.sync.failedCount;
      const hasStorageFilled =
        sync.error instanceof StorageFullError && !(previous.sync.error instanceof StorageFullError);
      if (newFailureCount > 0) {
        toast.showError(`The office refused ${formatCount(newFailureCount, 'item')}. See the Sync queue.`);
      } else if (hasStorageFilled) {
        toast.showError('This device is out of storage and can’t sync. Free up some space.');
      } else if (hasBacklog && sync.pendingCount + sync.failedCount === 0) {
        toast.showSuccess('Everything has reached the office');
      }
      if (sync.pendingCount === 0) hasBacklog = false;
    });
  }, [client, toast]);

  return null;
}
