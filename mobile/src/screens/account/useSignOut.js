import { formatCount } from '@roadtill/core';
import { useDialogs } from '../../hooks/index.js';
import { useClient, useSyncStatus } from '../../store/index.js';

/** Returns a function that signs out after saying what that means for offline and unsent work. */
export function useSignOut() {
  const client = useClient();
  const { confirm } = useDialogs();
  const { pendingCount, failedCount } = useSyncStatus();
  const unsentCount = pendingCount + failedCount;

  return async function signOut() {
    const unsentNotice =
      unsentCount > 0 ? `This device keeps your ${formatCount(unsentCount, 'unsent item')} until you are back. ` : '';
    const message = `${unsentNotice}You need a connection to sign in again.`;
    if (await confirm({ title: 'Sign out?', message, confirmTitle: 'Sign out', isDestructive: true }))
      await client.signOut();
  };
}
