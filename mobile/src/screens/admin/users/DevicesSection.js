import {
  Card,
  ErrorState,
  LinkButton,
  ListCard,
  ListRow,
  Section,
  SkeletonList,
  StatusPill,
  Text,
} from '../../../components/index.js';
import { useDialogs, useToast } from '../../../hooks/index.js';
import { useClient, useFormatters, useServerQuery } from '../../../store/index.js';

function DeviceRow({ session, user, onSignedOut }) {
  const client = useClient();
  const toast = useToast();
  const { confirm } = useDialogs();
  const { formatDateTime } = useFormatters();
  const deviceName = session.deviceName || 'Unnamed device';

  async function signOutDevice() {
    const message = `It is signed out when it next connects. Its unsent work stays on it until ${user.displayName} signs in there again.`;
    if (!(await confirm({ title: `Sign out ${deviceName}?`, message, confirmTitle: 'Sign out', isDestructive: true })))
      return;
    await client.api.post(`/sessions/${session.id}/sign-out`);
    toast.showSuccess(`${deviceName} is signed out`);
    await onSignedOut();
  }

  return (
    <ListRow
      icon="phone-portrait"
      title={deviceName}
      subtitle={
        session.lastSyncAt
          ? `Last sync ${formatDateTime(session.lastSyncAt)}`
          : `Signed in ${formatDateTime(session.createdAt)}`
      }
      trailing={
        session.isCurrent ? (
          <StatusPill tone="success" label="This device" />
        ) : (
          <LinkButton tone="danger" title="Sign out" onPress={signOutDevice} />
        )
      }
    />
  );
}

export function DevicesSection({ user }) {
  const { data, error, refetch } = useServerQuery('/sessions', { userId: user.id });

  function renderDevices() {
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={1} />;
    if (data.sessions.length === 0) {
      return (
        <Card>
          <Text variant="small" tone="secondary">
            Not signed in on any device.
          </Text>
        </Card>
      );
    }
    return (
      <ListCard>
        {data.sessions.map((session) => (
          <DeviceRow key={session.id} session={session} user={user} onSignedOut={refetch} />
        ))}
      </ListCard>
    );
  }

  return <Section title="Devices">{renderDevices()}</Section>;
}
