import { compareStrings, LIMITS } from '@roadtill/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  DataList,
  EmptyState,
  HeaderAction,
  ListRow,
  Row,
  Screen,
  StatusPill,
  Text,
} from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useClient, useFormatters, useRecords } from '../../store/index.js';
import { useRecordLink } from '../review/index.js';

const DEFAULT_APPEARANCE = { icon: 'notifications', tone: 'info' };
const APPEARANCES_BY_COLLECTION = {
  reviewItems: { icon: 'flag', tone: 'attention' },
  otpRequests: { icon: 'shield-checkmark', tone: 'attention' },
  routes: { icon: 'map', tone: 'success' },
  cases: { icon: 'chatbubble-ellipses', tone: 'info' },
  dayCloses: { icon: 'moon', tone: 'info' },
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

  function renderRow({ title, body, readAt, createdAt, targetCollection }) {
    const { icon, tone } = APPEARANCES_BY_COLLECTION[targetCollection] ?? DEFAULT_APPEARANCE;
    return (
      <ListRow leading={<Avatar icon={icon} tone={readAt ? 'neutral' : tone} />} title={title} subtitle={body}>
        <Row wrap justify="space-between" style={styles.footer}>
          <Text variant="caption">{formatDateTime(createdAt)}</Text>
          {!readAt && <StatusPill label="New" tone="success" />}
        </Row>
      </ListRow>
    );
  }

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

const styles = StyleSheet.create({ footer: { marginTop: 4 } });
