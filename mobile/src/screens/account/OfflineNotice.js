import { Banner } from '../../components/index.js';
import { useSyncStatus } from '../../store/index.js';

/** While offline, says that `activity`, such as "Signing in", needs a connection. */
export function OfflineNotice({ activity }) {
  if (useSyncStatus().isOnline) return null;
  return <Banner tone="attention" icon="cloud-offline" message={`You are offline. ${activity} needs a connection.`} />;
}
