import { compareStrings, LIMITS } from '@roadtill/core';
import { useMemo } from 'react';
import {
  Avatar,
  DataList,
  EmptyState,
  HeaderAction,
  ListRow,
  Screen,
  StatusPill,
  Text,
} from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useClient, useFormatters, useRecords } from '../../store/index.js';
import { useRecordLink } from '../review/index.js';

const ICONS_BY_COLLECTION = {
  reviewItems: 'flag',
  otpRequests: 'shield-checkmark',
  routes: 'map',
  cases: 'chatbubble-ellipses',
  dayCloses: 'moon',
};

export function NotificationsScreen() {
  const client = useClient();
  const toast = useToast();
  const linkToRecord = useRecordLink();
  const { formatDateTime } = useFormatters();
  const records = useRecords('notifications');
  const notifications = useMemo(
    () => [...records].sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
    [records],
  );
  const unreadIds = notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);

  const markRead = (ids) => client.commit([{ type: 'notification.read', payload: { ids } }]);

  async function markAllRead() {
    for (let offset = 0; offset < unreadIds.length; offset += LIMITS.documentLines) {
      await markRead(unreadIds.slice(offset, offset + LIMITS.documentLines));
    }
  }

  function openNotification({ id, readAt, targetCollection, targetId }) {
    if (!readAt) markRead([id]).catch(toast.showError);
    linkToRecord(targetCollection, targetId)?.();
  }

  const renderRow = ({ title, body, readAt, createdAt, targetCollection }) => (
    <ListRow
      leading={
        <Avatar icon={ICONS_BY_COLLECTION[targetCollection] ?? 'notifications'} tone={readAt ? 'neutral' : 'success'} />
      }
      title={title}
      subtitle={body}
      status={!readAt && <StatusPill label="New" tone="success" />}
    >
      <Text variant="caption">{formatDateTime(createdAt)}</Text>
    </ListRow>
  );

  return (
    <Screen
      scroll={false}
      width="form"
      actions={
        unreadIds.length > 0 && <HeaderAction icon="checkmark-done" title="Mark all as read" onPress={markAllRead} />
      }
    >
      <DataList
        data={notifications}
        renderRow={renderRow}
        onRowPress={openNotification}
        empty={
          <EmptyState
            icon="notifications"
            title="No notifications"
            message="News about routes, codes, cases and documents appears here."
          />
        }
      />
    </Screen>
  );
}
