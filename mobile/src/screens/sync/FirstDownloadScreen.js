import { Button, LinkButton, Logo, ProgressBar, Screen, Stack, Text } from '../../components/index.js';
import { useClient, useFormatters, useSessionState, useSyncStatus } from '../../store/index.js';
import { SyncProblemBanner } from './SyncProblemBanner.js';

// An empty bar looks stalled while the first page is on its way.
const MIN_SHOWN_PROGRESS = 0.05;

export function FirstDownloadScreen() {
  const client = useClient();
  const { formatPercent } = useFormatters();
  const { progress } = useSessionState();
  const { isOnline, error } = useSyncStatus();

  return (
    <Screen width="narrow" hasHeader={false}>
      <Stack gap={24}>
        <Stack align="center" gap={8}>
          <Logo size={64} />
          <Text variant="title" role="heading" aria-level={1} align="center">
            Downloading your data
          </Text>
          <Text variant="small" tone="secondary" align="center">
            Customers, products and stock are saved on this device, so that you can work with no signal.
          </Text>
        </Stack>
        <Stack gap={8}>
          <ProgressBar value={Math.max(progress, MIN_SHOWN_PROGRESS)} label="Download progress" />
          <Text variant="caption" align="center">
            {progress > 0 ? `${formatPercent(Number(progress.toFixed(2)))} done` : 'Starting…'}
          </Text>
        </Stack>
        <SyncProblemBanner offlineMessage="The download carries on when you’re back online." />
        <Stack gap={8}>
          {isOnline && error ? <Button title="Try again" onPress={client.syncNow} /> : null}
          <LinkButton title="Sign out" onPress={client.signOut} />
        </Stack>
      </Stack>
    </Screen>
  );
}
