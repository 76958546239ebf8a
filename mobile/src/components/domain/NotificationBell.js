import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useRecords, useUser } from '../../store/index.js';
import { formatBadgeCount } from '../base/CountBadge.js';
import { IconButton } from '../buttons/IconButton.js';

export const NotificationBell = memo(function NotificationBell() {
  const navigation = useNavigation();
  const user = useUser();
  // Replaying the queue also creates the notifications that its operations will send to other users.
  const unreadCount = useRecords('notifications').filter(({ userId, readAt }) => userId === user.id && !readAt).length;
  return (
    <IconButton
      icon="notifications"
      label={unreadCount > 0 ? `Notifications, ${formatBadgeCount(unreadCount)} unread` : 'Notifications'}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
});
