import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSyncStatus } from '../../store/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { Avatar } from '../base/Avatar.js';
import { StatusPill } from '../base/StatusPill.js';
import { Touchable } from '../base/Touchable.js';

function describeSyncStatus({ isOnline, pendingCount, failedCount }) {
  if (failedCount > 0)
    return { tone: 'danger', icon: 'alert-circle', count: failedCount, label: `${failedCount} failed` };
  const icon = isOnline ? 'cloud-upload' : 'cloud-offline';
  if (pendingCount > 0) return { tone: 'attention', icon, count: pendingCount, label: `${pendingCount} pending` };
  if (!isOnline) return { tone: 'neutral', icon, label: 'Offline' };
  return { tone: 'success', icon: 'cloud-done', label: 'Synced' };
}

/** On a narrow screen it drops its word, which leaves room for the title. */
export const SyncBadge = memo(function SyncBadge() {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const navigation = useNavigation();
  const { tone, icon, count, label } = describeSyncStatus(useSyncStatus());
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('SyncQueue')}
      style={styles.target}
    >
      {isNarrow && !count ? (
        <Avatar icon={icon} tone={tone} size={32} />
      ) : (
        <StatusPill tone={tone} icon={icon} label={isNarrow ? count : label} />
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ sizes }) => ({
  target: { minHeight: sizes.target, minWidth: sizes.target, alignItems: 'flex-end', justifyContent: 'center' },
}));
