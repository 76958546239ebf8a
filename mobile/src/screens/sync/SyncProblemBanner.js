import { Banner, getErrorMessage, isNetworkError } from '../../components/index.js';
import { StorageFullError, useSyncStatus } from '../../store/index.js';
import { useRetryCountdown } from './useRetryCountdown.js';

function describeProblem(error) {
  if (isNetworkError(error)) return { icon: 'cloud-offline', title: 'Can’t reach the office' };
  if (error instanceof StorageFullError) {
    return { title: 'This device is out of storage', advice: 'Free up some space so that it can sync.' };
  }
  return { title: 'Sync didn’t finish', advice: getErrorMessage(error) };
}

/** Says why the device is not syncing. Renders nothing while it is. */
export function SyncProblemBanner({ offlineMessage }) {
  const { isOnline, error } = useSyncStatus();
  const countdown = useRetryCountdown();
  if (!isOnline)
    return <Banner tone="attention" icon="cloud-offline" title="You’re offline" message={offlineMessage} />;
  if (!error) return null;
  const { icon, title, advice } = describeProblem(error);
  return <Banner tone="attention" icon={icon} title={title} message={advice ? `${advice} ${countdown}` : countdown} />;
}
