import { useIsFocused } from '@react-navigation/native';
import { formatCount } from '@roadtill/core';
import { differenceInHours } from 'date-fns/differenceInHours';
import {
  Avatar,
  Banner,
  getErrorMessage,
  joinDetails,
  ListCard,
  ListRow,
  Section,
  SkeletonList,
  StatusPill,
} from '../../components/index.js';
import { useScreenLink, useSortedRecords } from '../../hooks/index.js';
import { useFormatters, useServerQuery, useServices, useSyncStatus } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';

const UNSYNCED_AFTER_HOURS = 4;
const HOURS_PER_DAY = 24;
// A phone that stays silent causes no sync, so nothing else would refresh the list.
const REFETCH_INTERVAL_MS = 60_000;

function formatDuration(hours) {
  return hours < HOURS_PER_DAY ? formatCount(hours, 'hour') : formatCount(Math.floor(hours / HOURS_PER_DAY), 'day');
}

function PhoneList({ reps, sessions }) {
  const { clock } = useServices();
  const { isNarrow } = useTheme();
  const { formatDateTime } = useFormatters();
  const linkTo = useScreenLink();

  const phones = reps.flatMap((rep) => {
    const repSessions = sessions.filter(({ userId }) => userId === rep.id);
    if (repSessions.length === 0) return { id: rep.id, rep, details: 'Not signed in on any phone', hours: 0 };
    return repSessions.flatMap(({ id, deviceName, createdAt, lastSyncAt }) => {
      const hours = differenceInHours(clock.now(), lastSyncAt ?? createdAt);
      const details = joinDetails(deviceName, lastSyncAt ? `Last sync ${formatDateTime(lastSyncAt)}` : 'Never synced');
      return hours >= UNSYNCED_AFTER_HOURS ? { id, rep, details, hours } : [];
    });
  });
  phones.sort((left, right) => right.hours - left.hours);

  return (
    <ListCard>
      {phones.length === 0 && (
        <ListRow
          icon="checkmark-circle"
          title="Every phone has synced"
          subtitle={`In the last ${UNSYNCED_AFTER_HOURS} hours`}
        />
      )}
      {phones.map(({ id, rep, details, hours }) => (
        <ListRow
          key={id}
          leading={!isNarrow && <Avatar icon="phone-portrait" tone={hours ? 'attention' : 'neutral'} />}
          title={rep.displayName}
          subtitle={details}
          status={hours > 0 && <StatusPill tone="attention" label={formatDuration(hours)} />}
          onPress={linkTo('User', { userId: rep.id })}
        />
      ))}
    </ListCard>
  );
}

export function UnsyncedPhonesSection() {
  const reps = useSortedRecords('users').filter(({ role, active }) => role === 'rep' && active);
  const { isOnline } = useSyncStatus();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useServerQuery('/sessions', undefined, {
    enabled: isOnline && isFocused,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  if (reps.length === 0) return null;

  function renderContent() {
    if (!isOnline)
      return <Banner tone="neutral" icon="cloud-offline" message="Connect to see when each phone last synced." />;
    if (error)
      return (
        <Banner tone="attention" message={getErrorMessage(error)} action={{ title: 'Try again', onPress: refetch }} />
      );
    return data ? <PhoneList reps={reps} sessions={data.sessions} /> : <SkeletonList rowCount={2} />;
  }

  return <Section title="Phones not synced">{renderContent()}</Section>;
}
