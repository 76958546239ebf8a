import { Banner, SkeletonList } from '../../components/index.js';
import { useSyncStatus } from '../../store/index.js';

/** Stands in for the lines of an invoice whose order is still on the server only. */
export function UnloadedLines() {
  const { isOnline, error } = useSyncStatus();
  if (isOnline && !error) return <SkeletonList rowCount={3} />;
  return (
    <Banner
      tone="attention"
      icon="cloud-offline"
      message="This invoice’s lines are not on this device. Connect to load them."
    />
  );
}
